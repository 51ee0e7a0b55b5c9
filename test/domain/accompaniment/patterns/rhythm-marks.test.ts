import { describe, expect, it } from 'vitest';
import { patternById, PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import { rhythmMarks } from '@domain/accompaniment/patterns/rhythm-marks';

const beatsOf = (id, isWanted) =>
	rhythmMarks(patternById(id))
		.filter(isWanted)
		.map((mark) => mark.start * 8);

describe('rhythmMarks', () => {
	it('draws a one-bar pattern twice, with the root under the fifth', () => {
		expect(rhythmMarks(patternById('folk-bass-jig'))).toMatchObject([
			{ start: 0, length: 0.25, lane: 0 },
			{ start: 0.25, length: 0.25, lane: 1 },
			{ start: 0.5, length: 0.25, lane: 0 },
			{ start: 0.75, length: 0.25, lane: 1 },
		]);
	});

	it('puts the kick low, the snare in the middle and the hi-hat on top', () => {
		const inLane = (lane) => beatsOf('rock-drums-straight', (mark) => mark.lane === lane);
		expect(inLane(0)).toEqual([0, 2, 2.5, 4, 5.5, 6.5]);
		expect(inLane(1)).toEqual([1, 3, 5, 7]);
		expect(inLane(2)).toHaveLength(16);
	});

	it('stands whole chords across the lanes, and draws ghost notes faint', () => {
		expect(beatsOf('reggae-keys-piano', (mark) => mark.lane === null)).toEqual([1, 3, 5, 7]);
		expect(beatsOf('pop-drums-backbeat', (mark) => mark.isFaint)).toEqual([7.75]);
	});

	it('keeps every mark inside the picture', () => {
		const ends = PATTERNS.flatMap(rhythmMarks).map((mark) => mark.start + mark.length);
		expect(Math.max(...ends)).toBeCloseTo(1, 9);
	});
});
