import { describe, expect, it } from 'vitest';
import { searchWords, textMatcher } from '@domain/search-text';

describe('searchWords', () => {
	it('drops case, accents and punctuation', () => {
		expect(searchWords('  Café – Doo-Wop, don’t!')).toEqual(['cafe', 'doo', 'wop', 'dont']);
	});
});

describe('textMatcher', () => {
	it.each([
		['doo wop', 'Doo-wop'],
		['DOOWOP', 'Doo-wop'],
		['bus night', 'Night Bus'],
		['cancion', 'Canción'],
		['dont', 'Don’t go'],
		['bb blues', 'B♭ blues'],
		['r&b', 'Soul and R&B'],
		['밤', '밤 버스'],
		['ｎｉｇｈｔ', 'Night Bus'],
		['🎸', 'Riff 🎸'],
		['?', 'Why?'],
		['   ', 'Anything'],
	])('%j finds %j', (query, text) => {
		expect(textMatcher(query)(text)).toBe(true);
	});

	it.each([
		['night train', 'Night Bus'],
		['.*', 'Night Bus'],
		['(', 'Night Bus'],
		['c#', 'C jam'],
	])('%j does not find %j', (query, text) => {
		expect(textMatcher(query)(text)).toBe(false);
	});
});
