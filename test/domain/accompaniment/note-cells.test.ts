import { expect, it } from 'vitest';
import { songOf, withTune } from '@/test/support/songs';
import { nudgeToward } from '@domain/accompaniment/note-cells';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { nudgeNote } from '@domain/song/edits/melody-edits';

it.each([
	['pop', '1/16', 1, 'later', 1.25],
	['pop', '1/16', 1, 'earlier', 0.75],
	['pop', '1/8', 1.25, 'earlier', 1],
	['pop', '1/8', 0, 'earlier', 0],
	['pop', 'off', 1.1, 'later', 1.35],
	['swing', '1/8', 1, 'later', 5 / 3],
	['swing', '1/8', 5 / 3, 'later', 2],
	['swing', '1/8', 5 / 3, 'earlier', 1],
])('over %s at %s, a note on %d moves %s to %d', (genre, grid, startBeat, direction, expected) => {
	const song = withTune(songOf('C', { band: genreBand(genre, '4/4') }), [[startBeat, 0.5, 60]]);
	const [note] = song.notes;
	const moved = nudgeNote(song, note.id, nudgeToward(song, note, direction, { grid, rows: [] }));
	expect(moved.notes[0].startBeat).toBeCloseTo(expected, 9);
});
