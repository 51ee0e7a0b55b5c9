import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { accepted } from '@/dev/probe-format';
import { answer } from '@/dev/questions/progressions';
import { LIBRARY_FILE, libraryJson } from '@/scripts/progressions/library-json';
import { readEntry } from '@/scripts/progressions/read-entry';

describe('the bundled library', () => {
	it('is what `npm run build:progressions` writes', { timeout: 30_000 }, () => {
		expect(JSON.parse(readFileSync(LIBRARY_FILE, 'utf8'))).toEqual(JSON.parse(libraryJson()));
	});

	it('is given by the probe in C', () => {
		const [first] = accepted(answer()).progressions;
		expect(Object.keys(first)).toEqual(['id', 'name', 'style', 'chords']);
		expect(first).toMatchObject({
			id: 'four-chord-anthem',
			name: 'Four-chord anthem',
			style: 'Pop',
			chords: ['C', 'G', 'Am', 'F'].map((symbol) => ({ symbol, beats: 4 })),
		});
	});
});

describe('an entry', () => {
	it('is read from chords in any key into degrees', () => {
		const text =
			'Sigh [sigh]\nE minor, 3/4: Em | B7/D# C\nFalls.\nalso: A, B\ntempo: 80\nrank: 2';
		expect(readEntry(text, 'Folk')).toEqual({
			rank: 2,
			progression: {
				id: 'sigh',
				name: 'Sigh',
				style: 'Folk',
				about: 'Falls.',
				defaultScaleType: 'minor',
				timeSig: '3/4',
				tempo: 80,
				alsoCalled: ['A', 'B'],
				moods: [],
				heardIn: [],
				degrees: [
					{ degree: 'i', quality: 'm', beats: 3 },
					{ degree: 'V', quality: '7', beats: 2, bass: '#vii' },
					{ degree: 'VI', quality: 'maj', beats: 1 },
				],
			},
		});
	});

	it.each([
		['Sigh\nC major: C | F\nFalls.', /Expected "Name \[id\]"/],
		['Sigh [sigh]\nH major: C | F\nFalls.', /is not a key/],
		['Sigh [sigh]\nC major, 5/4: C | F\nFalls.', /time signature/],
		['Sigh [sigh]\nC major: C | X\nFalls.', /is not a chord/],
		['Sigh [sigh]\nC major: C | N.C.\nFalls.', /no rests/],
		['Sigh [sigh]\nC major: C | F\nFalls.\ntemp: 80', /'temp'/],
	])('is refused when it reads %j', (text, reason) => {
		expect(() => readEntry(text, 'Folk')).toThrow(reason);
	});
});
