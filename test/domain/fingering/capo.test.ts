import { expect, it } from 'vitest';
import { songIn } from '@/test/support/songs';
import { symbols } from '@/test/support/theory';
import { chartUnderCapo, easiestCapo, heldShape, setCapo } from '@domain/fingering/capo';
import { FRETTED_INSTRUMENTS, soundedPitches } from '@domain/fingering/fingering';
import { range } from '@domain/numbers';
import { readSongSheet, sheetDraft } from '@domain/song/sheet/sheet-as-song';
import { keyOf, MAX_CAPO } from '@domain/song/song';
import { chordPitchClasses } from '@domain/theory/chord';

const song = songIn('Eb major', 'Eb Bb/D Cm7 Abmaj9 G7b13');

it('spells the chart in the key of the shapes', () => {
	const chart = chartUnderCapo(song, 1);
	expect(symbols(chart.chords, keyOf(chart))).toBe('D A/C# Bm7 Gmaj9 F#7b13');
});

it.each(FRETTED_INSTRUMENTS)(
	"sounds the band's chord on a %s, behind a capo at any fret",
	(name) => {
		for (const fret of range(0, MAX_CAPO + 1))
			for (const chord of song.chords) {
				const { fingering } = heldShape(setCapo(song, fret), chord, name);
				const notes = soundedPitches(fingering, name).map((pitch) => (pitch + fret) % 12);
				expect(chordPitchClasses(chord)).toEqual(expect.arrayContaining(notes));
			}
	},
);

it.each([
	['guitar', 'G major', 'G D Em C', 0],
	['guitar', 'D major', 'D G A D', 0],
	['guitar', 'A major', 'A E F#m D', 2],
	['guitar', 'Bb major', 'Bb F Gm Eb', 3],
	['ukulele', 'F major', 'F C Dm Bb', 0],
	['ukulele', 'E major', 'E B C#m A', 4],
])('finds the easiest capo for a %s in %s', (instrument, key, chords, fret) => {
	expect(easiestCapo(songIn(key, chords), instrument)).toBe(fret);
});

it('needs none for a song with no chords', () => {
	expect(easiestCapo({ chords: [] }, 'guitar')).toBe(0);
});

it("takes a pasted sheet's capo only if the song is raised by it", () => {
	const capoOf = (choices) =>
		sheetDraft(readSongSheet('Capo 2\nG D Em C', choices).sheet.value).capo;
	expect([capoOf({}), capoOf({ soundsWithCapo: true })]).toEqual([0, 2]);
});
