import { expect, it } from 'vitest';
import { copyName, readTitle, untitledName } from '@domain/song/title';

it('tidies a typed title and keeps the rest as text', () => {
	expect(readTitle('  Night \n  <b>Bus</b> ').value).toBe('Night <b>Bus</b>');
});

it('takes 1 to 60 characters, counting an emoji as one', () => {
	expect(readTitle(' \t').message).toBe('Give the song a title.');
	expect(readTitle('🎸'.repeat(60)).ok).toBe(true);
	expect(readTitle('밤'.repeat(61)).message).toBe('A title holds up to 60 characters.');
});

it('gives new songs and copies a title that no song has', () => {
	expect(untitledName([])).toBe('Untitled 1');
	expect(untitledName(['Untitled 1', 'Untitled 2'])).toBe('Untitled 3');
	expect(copyName('Rain', ['Rain'])).toBe('Rain copy');
	expect(copyName('Rain copy', ['Rain', 'Rain copy'])).toBe('Rain copy 2');
	expect(copyName('a'.repeat(60), [])).toBe(`${'a'.repeat(55)} copy`);
});
