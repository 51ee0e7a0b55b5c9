import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { fileName } from '@domain/export/file-name';

describe('fileName', () => {
	it.each([
		['Night Bus', 'Night Bus.mid'],
		['take_2-final', 'take_2-final.mid'],
		['Песня', 'Песня.mid'],
		['밤 버스', '밤 버스.mid'],
		['हिन्दी गीत', 'हिन्दी गीत.mid'],
		['Cafe\u0301', 'Café.mid'],
		['../a:b', 'ab.mid'],
		['???', 'Song.mid'],
		['', 'Song.mid'],
		['❤️', 'Song.mid'],
		['  Rock  &\tRoll \n', 'Rock and Roll.mid'],
		['R&B', 'R and B.mid'],
		['Blues in F#', 'Blues in F sharp.mid'],
		['C♯m7 to B♭', 'C sharp m7 to B flat.mid'],
		['f#/c#', 'f sharp c sharp.mid'],
		['Song#2 in Bb', 'Song2 in Bb.mid'],
		['Take 1.2.3', 'Take 1-2-3.mid'],
		['6/8 at 3:15', '6-8 at 3-15.mid'],
		['demo.wav', 'demo.mid'],
		['demo.mid', 'demo.mid'],
		['Demo.MIDI ', 'Demo.mid'],
	])('turns %j into %j', (typed, name) => {
		expect(fileName(typed, 'mid')).toBe(name);
	});

	it('makes any text a name that a file system takes', () => {
		fc.assert(
			fc.property(fc.string({ unit: 'binary', maxLength: 2000, size: 'max' }), (typed) => {
				const name = fileName(typed, 'mid');
				expect(name).toMatch(/^[\p{L}\p{Nd}_-][\p{L}\p{M}\p{Nd} _-]*\.mid$/u);
				expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
			}),
			{ seed: 1 },
		);
	});
});
