import { describe, expect, it } from 'vitest';
import { noteFits } from '@domain/theory/note-fit';
import { askedChord, askedKey } from '@/dev/probe-format';

describe('the notes that fit', () => {
	it.each([
		['C major', 'Am', 'C E A', 'D F G B'],
		['C major', 'E7', 'D E G# B', 'C F A'],
		['C major', 'Fm', 'C F Ab', 'D E G B'],
		['C major', 'C/Bb', 'C E G Bb', 'D F A'],
		['A minor', 'E', 'E G# B', 'C D F A'],
		['Db major', 'D', 'D F# A', 'C Db F Ab'],
		['G major', null, '', 'C D E F# G A B'],
	])('in %s over %s are %s, then %s', (keyText, symbol, inChord, inScale) => {
		const key = askedKey(keyText);
		const notes = noteFits(symbol === null ? null : askedChord(symbol, key), key);
		const named = (fit: string) =>
			notes
				.filter((note) => note.fit === fit)
				.map((note) => note.name)
				.join(' ');
		expect([named('chord'), named('scale')]).toEqual([inChord, inScale]);
	});
});
