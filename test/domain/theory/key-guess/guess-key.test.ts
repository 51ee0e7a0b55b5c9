import { expect, it } from 'vitest';
import { askedChart } from '@/dev/probe-format';
import { songOf, withTune } from '@/test/support/songs';
import { C_MAJOR, key } from '@/test/support/theory';
import { range } from '@domain/numbers';
import { transposeSong } from '@domain/song/edits/key-edits';
import { chartMusic, guessKey } from '@domain/theory/key-guess/guess-key';

it.each([
	['G D Em C', 'G major'],
	['C Bb F C', 'C major'],
	['Am G F E', 'A minor'],
	['Fm7 Bb7 Ebmaj7', 'Eb major'],
	['E7 E7 A7 E7 B7 A7 E7', 'E major'],
	['Bm N.C. Em F#7 Bm', 'B minor'],
])('%s is in %s', (text, name) => {
	expect(guessKey(chartMusic(askedChart(text, C_MAJOR)))).toEqual(key(name));
});

it('hears the key of a melody alone', () => {
	const tune = [62, 64, 66, 67, 69, 66, 64, 61, 62].map((pitch, beat) => [beat, 1, pitch]);
	expect(guessKey({ notes: withTune(songOf('C C C'), tune).notes })).toEqual(key('D major'));
});

it('favours no tonic', () => {
	for (const root of range(0, 12))
		expect(guessKey(transposeSong(songOf('C Am F G'), root))).toEqual({ root, scale: 'major' });
});

it('makes no guess from silence', () => {
	expect(guessKey(songOf('N.C.'))).toBeNull();
});
