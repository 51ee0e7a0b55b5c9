import { describe, expect, it } from 'vitest';
import { chord, symbols } from '@/test/support/theory';
import { chordFingering } from '@domain/fingering/chord-fingering';
import { range } from '@domain/numbers';
import { bassOf, chordId, chordOn, chordPitchClasses, withBass } from '@domain/theory/chord';
import { definingIntervals, QUALITIES } from '@domain/theory/quality';

const TUNINGS = { guitar: [40, 45, 50, 55, 59, 64], ukulele: [67, 60, 64, 69] };
const CHORDS = range(0, 12).flatMap((root) => QUALITIES.map(({ name }) => chordOn(root, name)));
const OVER_EVERY_BASS = CHORDS.flatMap((each) => range(0, 12).map((bass) => withBass(each, bass)));

describe.each(Object.keys(TUNINGS))('every chord over every bass, on the %s', (instrument) => {
	const shapes = OVER_EVERY_BASS.map((asked) => {
		const shape = chordFingering(asked, instrument);
		const pitches = TUNINGS[instrument].flatMap((open, string) =>
			shape.frets[string] === null ? [] : open + shape.frets[string],
		);
		const notes = pitches.map((pitch) => pitch % 12);
		return { ...shape, asked, named: shape.simpler ?? asked, pitches, notes };
	});
	const breaking = (rule) =>
		shapes.filter((each) => !rule(each)).map(({ asked }) => chordId(asked));
	const allIn = (notes, others) => notes.every((note) => others.includes(note));

	it('sounds only notes of the chord that it names, which are all notes of the one asked for', () => {
		expect(CHORDS).toHaveLength(984);
		expect(breaking(({ notes, named }) => allIn(notes, chordPitchClasses(named)))).toEqual([]);
		expect(
			breaking(({ named, asked }) =>
				allIn(chordPitchClasses(named), chordPitchClasses(asked)),
			),
		).toEqual([]);
	});

	it('sounds every note that tells the named chord from others', () => {
		const telling = ({ root, quality }) =>
			definingIntervals(quality).map((step) => (root + step) % 12);
		expect(breaking(({ notes, named }) => allIn(telling(named), notes))).toEqual([]);
	});

	it('names a slash bass only if it is the lowest note', () => {
		expect(
			breaking(
				({ named, pitches }) =>
					named.bass === null || Math.min(...pitches) % 12 === bassOf(named),
			),
		).toEqual([]);
	});

	it('spans at most five frets, with a finger for each pressed string', () => {
		const spanOf = (pressed) => Math.max(...pressed) - Math.min(...pressed) + 1;
		expect(breaking(({ frets }) => spanOf(frets.filter(Boolean)) <= 5)).toEqual([]);
		expect(
			breaking(({ frets, fingers }) =>
				frets.every((fret, string) =>
					fingers[string]
						? fret === frets[fingers.indexOf(fingers[string])] && fret > 0
						: !fret,
				),
			),
		).toEqual([]);
	});
});

const fretsOf = (text, instrument) =>
	chordFingering(chord(text), instrument)
		.frets.map((fret) => fret ?? 'x')
		.join('');

it.each([
	['guitar', 'C G D A E Am Em Dm', 'x32010 320003 xx0232 x02220 022100 x02210 022000 xx0231'],
	['guitar', 'F Bm F#m Cm Bb B7', 'xx3211 x24432 244222 x35543 x13331 x21202'],
	['guitar', 'Fmaj7 Cadd9 Dsus4 A7sus4 Bm7b5', 'xx3210 x32030 xx0233 x02030 x2323x'],
	['guitar', 'G/B C/G D/F# Am/G E5 G5', 'x20003 332010 200232 302210 022xxx 355xxx'],
	['guitar', 'C/B D7/F# D/C# Bm/A', 'x22010 200212 x40232 x04432'],
	['ukulele', 'C G Am F D Em G7 Bb Fmaj7', '0003 0232 2000 2010 2220 0432 0212 3211 2413'],
])('on the %s, %s are the shapes that are taught', (instrument, chords, frets) => {
	expect(chords.split(' ').map((text) => fretsOf(text, instrument))).toEqual(frets.split(' '));
});

it.each([
	['guitar', 'Bb/C', 'Bb'],
	['guitar', 'G13b9', 'G7b9'],
	['guitar', 'Bm9b5', 'Bm7b5'],
	['ukulele', 'Am7/G', 'Am7'],
	['ukulele', 'C7sus2', 'Csus2'],
])('on the %s, %s is shown as %s', (instrument, asked, shown) => {
	expect(symbols([chordFingering(chord(asked), instrument).simpler])).toBe(shown);
	expect(fretsOf(asked, instrument)).toBe(fretsOf(shown, instrument));
});
