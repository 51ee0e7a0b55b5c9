import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { midiFileName } from '@domain/midi/file-name';

describe('midiFileName', () => {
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
		['  Rock  &\tRoll \n', 'Rock Roll.mid'],
		['demo.mid', 'demo.mid'],
		['Demo.MIDI ', 'Demo.mid'],
	])('turns %j into %j', (typed, name) => {
		expect(midiFileName(typed)).toBe(name);
	});

	it('makes any text a name that a file system takes', () => {
		fc.assert(
			fc.property(fc.string({ unit: 'binary', maxLength: 2000, size: 'max' }), (typed) => {
				const name = midiFileName(typed);
				expect(name).toMatch(/^[\p{L}\p{Nd}_-][\p{L}\p{M}\p{Nd} _-]*\.mid$/u);
				expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
			}),
			{ seed: 1 },
		);
	});
});
