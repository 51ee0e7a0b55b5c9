import { expect, it } from 'vitest';
import { looping, songOf } from '@/test/support/songs';
import { defaultBars, describeRange, loopChoice, rangeChoices } from '@domain/song/range-choices';

const loop = songOf('C G Am F');
const song = songOf('C G Am F C G', {
	sections: ['Verse', 'Chorus', 'Verse'].map((name) => ({ name, bars: 2 })),
});
const labels = (of) => rangeChoices(of, [loopChoice(of)]).map(({ label }) => label);

it('offers the sections first, and no range twice', () => {
	expect(labels(looping(song, 2, 4))).toEqual(['Verse 1', 'Chorus', 'Verse 2', 'Whole song']);
	expect(labels(looping(loop, 2, 4))).toEqual(['Whole song', 'Loop, bars 3–4']);
	expect(labels(loop)).toEqual(['Whole song']);
});

it('starts on the section in view, or on all of a plain loop', () => {
	expect(defaultBars(song, 3)).toEqual({ fromBar: 2, toBar: 4 });
	expect(defaultBars(loop, 3)).toEqual({ fromBar: 0, toBar: 4 });
});

it('counts the bars of a range that is no section', () => {
	expect(describeRange(song, { fromBar: 2, toBar: 5 })).toBe('Bars 3–5');
});
