import { describe, expect, it } from 'vitest';
import { C_MAJOR, chord, symbols } from '@/test/support/theory';
import { chordsOnRoot, chromaticNotes } from '@domain/theory/catalogue/catalogue';
import { tensionChips } from '@domain/theory/catalogue/tension-chips';
import { isDiatonic } from '@domain/theory/chord';
import { diatonicTriads } from '@domain/theory/diatonic';
import { SCALE_TYPES } from '@domain/theory/key';
import { hasTones, qualityOf, TONE } from '@domain/theory/quality';

const chipOn = (from, label) => tensionChips(from, C_MAJOR).find((chip) => chip.label === label);
const tapped = (from, { toggled }) => ({ ...from, quality: toggled });
const isLive = (chip) => chip.toggled !== null;
const labels = (typed, keep = () => true) =>
	tensionChips(chord(typed), C_MAJOR)
		.filter(keep)
		.map(({ label }) => label)
		.join(' ');

describe('tapping chips', () => {
	it.each([
		['G', '9', 'Gadd9'],
		['G', '9 7', 'G9'],
		['G', '9 7 9', 'G7'],
		['G', '6 9', 'G6/9'],
		['G', '13', 'G13'],
		['C', '13', 'Cmaj13'],
		['Dm', '7 9 11', 'Dm11'],
		['G', '#9', 'G7#9'],
		['G7', 'maj7', 'Gmaj7'],
		['G9', 'b9', 'G7b9'],
		['G13', 'b9', 'G13b9'],
		['G7#5', 'b5', 'G7b5'],
		['G9', 'sus4', 'G9sus4'],
		['Gsus2', 'sus4', 'Gsus4'],
		['Dm7', 'sus4 sus4', 'Dm7'],
		['Dm7', 'b5', 'Dm7b5'],
		['Bdim', '7', 'Bm7b5'],
		['Bdim', 'dim7', 'Bdim7'],
		['C', '#5', 'Caug'],
		['C/E', 'maj7 9', 'Cmaj9/E'],
	])('%s, then %s, is %s', (start, taps, expected) => {
		const end = taps
			.split(' ')
			.reduce((from, label) => tapped(from, chipOn(from, label)), chord(start));
		expect(symbols([end])).toBe(expected);
	});

	it('goes back from a sus chord to the third that it was given', () => {
		const chips = tensionChips(chord('Dsus4'), C_MAJOR, TONE.majorThird);
		expect(chips.find(({ label }) => label === 'sus4').toggled).toBe('maj');
	});

	it('turns the tapped chip on or off, on every chord', () => {
		for (const from of chromaticNotes(C_MAJOR).flatMap(chordsOnRoot)) {
			for (const chip of tensionChips(from, C_MAJOR).filter(isLive)) {
				const after = chipOn(tapped(from, chip), chip.label);
				expect([after.on, isLive(after)], `${symbols([from])} ${chip.label}`).toEqual([
					!chip.on,
					true,
				]);
			}
		}
	});

	it.each(SCALE_TYPES)(
		'reaches every chord of %s that holds its triad in three taps',
		(scale) => {
			const key = { root: 0, scale };
			const step = (chords) =>
				chords.flatMap((from) => [
					from,
					...tensionChips(from, key)
						.filter((chip) => chip.inScale && isLive(chip))
						.map((chip) => tapped(from, chip)),
				]);
			for (const triad of diatonicTriads(key)) {
				const reached = new Set(step(step(step([triad]))).map(({ quality }) => quality));
				const missed = chordsOnRoot(triad.root)
					.filter((each) => isDiatonic(each, key) && !reached.has(each.quality))
					.filter((each) =>
						hasTones(each.quality, ...qualityOf(triad.quality).intervals),
					);
				expect(symbols(missed, key)).toBe('');
			}
		},
	);
});

describe('the chips on offer', () => {
	it('keep their 14 places on every chord', () => {
		for (const from of chordsOnRoot(7)) {
			expect(labels(symbols([from])).replace('dim7', '6')).toBe(
				'6 7 maj7 9 11 13 sus4 sus2 b5 #5 b9 #9 #11 b13',
			);
		}
	});

	it("tell the scale's from the colours", () => {
		expect(labels('G', (chip) => chip.inScale)).toBe('6 7 9 11 13 sus4 sus2');
	});

	it('show what the chord already has', () => {
		expect(labels('G13b9', (chip) => chip.on)).toBe('7 13 b9');
	});

	it('dim those that mean nothing on the chord', () => {
		expect(labels('Am', isLive)).not.toContain('#9');
		expect(labels('Gsus4', isLive).split(' ')).not.toContain('11');
		expect(labels('Bdim', isLive)).toBe('dim7 7 maj7 9 11 b5');
	});
});
