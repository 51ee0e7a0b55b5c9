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

it('takes a title of only invisible characters for a blank one, but keeps them inside an emoji', () => {
	for (const blank of ['\u200b', '\u200d \u2060', '\u3164', '\u2800', '\u00ad\u202e', '\ufe0f'])
		expect(readTitle(blank).message).toBe('Give the song a title.');
	expect(readTitle('👩\u200d🎤').value).toBe('👩\u200d🎤');
});

it('gives new songs and copies a title that no song has', () => {
	expect(untitledName([])).toBe('Untitled 1');
	expect(untitledName(['Untitled 1', 'Untitled 2'])).toBe('Untitled 3');
	expect(copyName('Rain', ['Rain'])).toBe('Rain copy');
	expect(copyName('Rain copy', ['Rain', 'Rain copy'])).toBe('Rain copy 2');
	expect(copyName('a'.repeat(60), [])).toBe(`${'a'.repeat(55)} copy`);
});
