import { describe, expect, it } from 'vitest';
import { tuneOf } from '@/test/support/song-text';
import { songAt120, withTune } from '@/test/support/songs';
import { deleteNote, nudgeNote } from '@domain/song/edits/melody-edits';
import { heardNotes } from '@domain/song/heard-notes';

const song = withTune(songAt120('C'), [
	[0, 1, 60],
	[0, 1, 61],
	[1, 1, 60],
	[3.75, 0.25, 127],
]);
const [first, , third, last] = song.notes.map((note) => note.id);

describe('melody edits', () => {
	it('recount a take when a note is deleted, and drop it with its last note', () => {
		expect(deleteNote(song, first).takes).toMatchObject([{ noteCount: 3 }]);
		expect(song.notes.reduce((left, { id }) => deleteNote(left, id), song).takes).toEqual([]);
	});

	it('delete the hidden doubles of a note with it', () => {
		const doubled = withTune(song, [[1, 2, 60]]);
		const heard = heardNotes(doubled).find((note) => note.startBeat === 1);
		expect(deleteNote(doubled, heard.id).notes.map((note) => note.startBeat)).toEqual([
			0, 0, 3.75,
		]);
	});

	it('let a note pass another, and leave both whole', () => {
		const passed = nudgeNote(nudgeNote(song, first, { semitones: 1 }), first, { semitones: 1 });
		expect(tuneOf(passed).slice(0, 2).join(' ')).toBe('0,1,61 0,1,62');
		const overlapped = nudgeNote(song, third, { beats: -0.25 });
		expect(tuneOf(overlapped)[0]).toEqual([0, 0.75, 60]);
		expect(nudgeNote(overlapped, third, { beats: 0.25 })).toEqual(song);
	});

	it.each([
		['before the song', first, { beats: -0.25 }],
		['past its end', last, { beats: 0.25 }],
		['above the highest pitch', last, { semitones: 1 }],
	])('do not nudge a note %s', (_, id, nudge) => {
		expect(nudgeNote(song, id, nudge)).toBe(song);
	});
});
