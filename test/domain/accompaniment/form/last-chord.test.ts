import { describe, expect, it } from 'vitest';
import { formOf } from '@/test/support/song-form';
import { songOf } from '@/test/support/songs';
import { pitchClassesOf } from '@/test/support/theory';
import { arrange, arrangeTrack } from '@domain/accompaniment/arrange';
import { DRUM_NOTES } from '@domain/accompaniment/instrument';
import { defaultBand, PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import { barBeats, endOf, songBeats } from '@domain/song/song';
import { snapToTick } from '@domain/song/ticks';

const [C, D, E, G, B] = [0, 2, 4, 7, 11];

describe("an Ending's last bar", () => {
	it.each(PATTERNS)('is one stroke of $id, held', ({ id, part, timeSig, power }) => {
		const band = { ...defaultBand(timeSig), [part]: id };
		const song = songOf('G7 Cmaj9', { timeSig, band, sections: [{ name: 'Ending', bars: 2 }] });
		const bar = barBeats(song);
		const notes = arrangeTrack(song, part, 0, songBeats(song)).filter(
			(note) => snapToTick(endOf(note)) > bar,
		);
		expect(notes.filter((note) => note.startBeat !== bar)).toEqual([]);
		if (part === 'drums') {
			expect(notes.map(({ pitch }) => pitch)).toEqual([DRUM_NOTES.crash, DRUM_NOTES.kick]);
			return;
		}
		expect(notes.filter((note) => note.lengthBeats !== bar)).toEqual([]);
		const harmony = power ? [C, G] : [C, D, E, G, B];
		expect(pitchClassesOf(notes)).toEqual(part === 'bass' ? [C] : harmony);
	});

	it('strikes each of its chords, where it has several', () => {
		const notes = arrange(formOf('Outro: F | G C'), 4, 8);
		expect([...new Set(notes.map(({ startBeat }) => startBeat))]).toEqual([4, 6]);
	});

	it('is played through in a last section of another kind', () => {
		const notes = arrange(formOf('Verse: C F', 'Chorus: G C'), 15, 16);
		expect(new Set(notes.map(({ track }) => track)).size).toBe(3);
	});
});
