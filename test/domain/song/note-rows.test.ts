import { expect, it } from 'vitest';
import { songIn, songOf, withTune } from '@/test/support/songs';
import { spokenMelodyNote } from '@domain/song/describe-note';
import { pitchNameIn } from '@domain/song/note-rows';
import { spanOfBar } from '@domain/song/song';

it.each([
	['C major', 'E7 Fm', 68, ['G#4', 'Ab4']],
	['C major', 'D7 G', 66, ['F#4', 'F#4']],
	['C major', 'C G', 70, ['Bb4', 'Bb4']],
	['C# minor', 'G#7 C', 60, ['B#3', 'C4']],
])('in %s over %s, pitch %d is spelled %j', (key, chords, pitch, names) => {
	const song = songIn(key, chords);
	expect([0, 1].map((bar) => pitchNameIn(song, spanOfBar(song, bar), pitch))).toEqual(names);
});

it.each([
	['4/4', [5.5, 2, 68], 'G sharp 4, bar 2, beat 2.5, lasts 2 beats, in the chord'],
	['6/8', [4.5, 0.5, 67], 'G 4, bar 2, eighth 4, lasts 1 eighth, may clash'],
])('a note in %s is spoken with its place, length and fit', (timeSig, note, words) => {
	const song = withTune(songOf('C E7', { timeSig }), [note]);
	expect(spokenMelodyNote(song, song.notes[0])).toBe(words);
});
