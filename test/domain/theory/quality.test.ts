import { ChordType, Interval } from 'tonal';
import { describe, expect, it } from 'vitest';
import { chord } from '@/test/support/theory';
import { soundsSame } from '@domain/theory/chord';
import { spokenQuality } from '@domain/theory/naming/speech';
import { definingIntervals, isQuality, QUALITIES, qualityOf, TONE } from '@domain/theory/quality';

const COMMONEST =
	`maj 7 m m7 maj7 6 9 m7b5 dim sus2 sus4 7b9 7sus4 5 m9 m6 13 7#5 maj9 dim7 add9 7#9
	9sus4 aug 6/9 m11 7#11 mMaj7 7b13 7b5 7#5#9 7b9#5 13b9 maj7#11 9#11 11 13sus4 add11 9#5 13#11
	madd9 maj13 m7add11`.split(/\s+/);

const notes = (intervals) =>
	intervals
		.map((each) => each % 12)
		.sort((a, b) => a - b)
		.join(' ');

describe('the bundled qualities', () => {
	it('start with the commonest, in order', () => {
		expect(QUALITIES.slice(0, COMMONEST.length).map(({ name }) => name)).toEqual(COMMONEST);
	});

	it('are at least 64, each with its own name, notes and description', () => {
		expect(QUALITIES.length).toBeGreaterThanOrEqual(64);
		for (const trait of [(q) => q.name, (q) => notes(q.intervals), (q) => q.description]) {
			expect(new Set(QUALITIES.map(trait)).size).toBe(QUALITIES.length);
		}
	});

	it.each(QUALITIES)('$name rises from its root by known tones and can be said', (quality) => {
		const known = Object.values(TONE).filter((tone) => quality.intervals.includes(tone));
		expect(quality.intervals).toEqual(known);
		expect(quality.intervals[0]).toBe(0);
		expect(spokenQuality(quality.name)).toMatch(/^[a-z]+( [a-z]+)*$/);
	});

	it("agree with tonal's dictionary, apart from its known oddities", () => {
		const shared = QUALITIES.filter(({ name }) => !ChordType.get(name).empty);
		const differing = shared.filter(
			({ name, intervals }) =>
				notes(intervals) !== notes(ChordType.get(name).intervals.map(Interval.semitones)),
		);
		expect(shared.length).toBeGreaterThan(50);
		// tonal leaves the third out of 11, and the fifth out of 7b13 and 9b13.
		expect(differing.map(({ name }) => name)).toEqual(['7b13', '11', '9b13']);
	});

	it('know no other name', () => {
		expect(isQuality('constructor')).toBe(false);
		expect(() => qualityOf('maj15')).toThrow('maj15');
	});
});

describe('what is heard of a quality', () => {
	it.each([
		['maj', [4]],
		['m7b5', [3, 6, 10]],
		['9', [4, 10, 14]],
		['11', [10, 17]],
		['m11', [3, 10, 17]],
		['13', [4, 10, 21]],
		['13b9', [4, 10, 13, 21]],
		['9#11', [4, 10, 14, 18]],
	])('%s is defined by %j', (name, intervals) => {
		expect(definingIntervals(name)).toEqual(intervals);
	});

	it.each([
		['G11', 'G9sus4', true],
		['C6', 'Am7/C', true],
		['C6', 'Am7', false],
		['G7b13', 'G7#5', false],
	])('%s sounds the same as %s: %s', (a, b, same) => {
		expect(soundsSame(chord(a), chord(b))).toBe(same);
	});
});
