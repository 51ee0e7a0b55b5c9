import { describe, expect, it } from 'vitest';
import { songAt120, withTune } from '@/test/support/songs';
import { deleteNote, nudgeNote } from '@domain/song/edits/melody-edits';

const song = withTune(songAt120('C'), [
	[0, 1, 60],
	[0, 1, 61],
	[1, 1, 60],
	[3.75, 0.25, 107],
]);
const [first, , third, last] = song.notes.map((note) => note.id);

describe('melody edits', () => {
	it('recount a take when a note is deleted, and drop it with its last note', () => {
		expect(deleteNote(song, first).takes).toMatchObject([{ noteCount: 3 }]);
		expect(song.notes.reduce((left, { id }) => deleteNote(left, id), song).takes).toEqual([]);
	});

	it('trim the note that a nudged one overlaps', () => {
		expect(nudgeNote(song, third, { beats: -0.25 }).notes).toMatchObject([
			{ id: first, lengthBeats: 0.75 },
			{},
			{ id: third, startBeat: 0.75 },
			{},
		]);
	});

	it.each([
		['onto another note', first, { semitones: 1 }],
		['before the song', first, { beats: -0.25 }],
		['past its end', last, { beats: 0.25 }],
		['above the keyboard', last, { semitones: 1 }],
	])('do not nudge a note %s', (_, id, nudge) => {
		expect(nudgeNote(song, id, nudge)).toBe(song);
	});
});
