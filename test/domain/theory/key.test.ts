import { Scale } from 'tonal';
import { describe, expect, it } from 'vitest';
import { ALL_KEYS, key } from '@/test/support/theory';
import { keyName, scaleNotes } from '@domain/theory/key';
import { readKey } from '@domain/theory/typing/key-reader';

describe('the name of a key', () => {
	it.each([
		['C# major', 'Db major'],
		['Db minor', 'C# minor'],
		['A# major', 'Bb major'],
		['F# lydian', 'Gb lydian'],
		['Bb locrian', 'A# locrian'],
	])('%s has fewer accidentals as %s', (typed, name) => {
		expect(keyName(key(typed))).toBe(name);
	});

	it.each([
		'F# major',
		'Eb minor',
		'G# dorian',
		'Bb phrygian',
		'B lydian',
		'Db mixolydian',
		'F locrian',
		'Ab harmonic minor',
		'C# melodic minor',
	])('%s wins its tie', (name) => {
		expect(keyName(key(name))).toBe(name);
	});

	it('reads back, and gives seven letters with no double accidental, in all 132 keys', () => {
		expect(ALL_KEYS).toHaveLength(132);
		for (const each of ALL_KEYS) {
			expect(key(keyName(each))).toEqual(each);
			expect(new Set(scaleNotes(each).map((note) => note[0])).size).toBe(7);
			expect(scaleNotes(each).join(' ')).not.toMatch(/##|bb/);
		}
	});
});

describe('reading a key', () => {
	it.each([
		['C', 'C major'],
		['f♯m', 'F# minor'],
		['bb', 'Bb major'],
		['b minor', 'B minor'],
		['  B♭   Harmonic-Minor ', 'Bb harmonic minor'],
	])('%s is %s', (typed, name) => {
		expect(keyName(key(typed))).toBe(name);
	});

	it.each(['H major', 'C blues', 'dorian'])('names %s in its refusal', (typed) => {
		expect(readKey(typed)).toEqual({ ok: false, message: expect.stringContaining(typed) });
	});
});

it('spells every scale as Tonal’s dictionary does', () => {
	for (const each of ALL_KEYS) expect(scaleNotes(each)).toEqual(Scale.get(keyName(each)).notes);
});
