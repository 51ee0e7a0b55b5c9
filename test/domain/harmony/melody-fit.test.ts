import { describe, expect, it } from 'vitest';
import { Note } from 'tonal';
import { songOf, withTune } from '@/test/support/songs';
import { exposedNotes, rubbingNotes } from '@domain/harmony/melody-fit';
import { keyOf } from '@domain/song/song';

describe('in C', () => {
	it.each([
		['F', 'C', true],
		['B', 'Gm', true],
		['B', 'Gsus4', true],
		['Bb', 'Cmaj7', true],
		['Eb', 'C', true],
		['C', 'G7', true],
		['Ab', 'G', true],
		['Ab', 'G7', false],
		['Eb', 'G7', false],
		['Eb', 'C7', false],
		['Bb', 'G', false],
		['C', 'Cmaj7', false],
		['E', 'Dm', false],
		['E', 'F', false],
		['E', 'G7', false],
	])('%s over %s rubs: %s', (note, chord, rubs) => {
		const song = songOf(chord);
		expect(rubbingNotes(song.chords[0], [Note.chroma(note)], keyOf(song)).length > 0).toBe(
			rubs,
		);
	});
});

describe('a note over the second bar', () => {
	it.each([
		['that lasts a beat', '4/4', 5, 1, true],
		['on the first beat', '4/4', 4, 0.25, true],
		['on the third beat', '4/4', 6, 0.25, true],
		['played a hair before the bar', '4/4', 3.95, 0.5, true],
		['held over from the first bar', '4/4', 2, 4, true],
		['that only grazes it', '4/4', 2, 2.1, false],
		['passing on the second beat', '4/4', 5, 0.5, false],
		['on the third beat of a waltz', '3/4', 5, 0.5, false],
		['on the second pulse of 6/8', '6/8', 4.5, 0.5, true],
	])('%s (%s, from %d for %d) counts: %s', (_, timeSig, start, length, counts) => {
		const song = withTune(songOf('C G', { timeSig }), [[start, length, 71]]);
		expect(exposedNotes(song, song.chords[1])).toEqual(counts ? [11] : []);
	});
});
