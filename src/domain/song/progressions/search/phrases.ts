import { memoise } from '../../../memoise';
import { searchWords } from '../../../search-text';

// prettier-ignore
const SAME_WORDS = new Map(Object.entries({
	one: '1', two: '2', three: '3', four: '4', five: '5', six: '6', seven: '7', eight: '8',
	twelve: '12', sixteen: '16', fourths: '4ths', fifths: '5ths', n: 'and',
	twenties: '20s', fifties: '50s', sixties: '60s', seventies: '70s', eighties: '80s', nineties: '90s',
}));

/** One spelling for what is written in two: "twelve" is 12, and "fifties" and "1950s" are 50s. */
export function usualSpelling(word: string): string {
	return SAME_WORDS.get(word) ?? word.replace(/^19(?=\d0s$)/, '');
}

/** A whole name with no spaces and no "the", so that "The Doo-wop" and "doowop" are equal. */
export function phraseOf(words: readonly string[]): string {
	return words
		.filter((word) => word !== 'the')
		.map(usualSpelling)
		.join('');
}

interface Phrases {
	readonly whole: string;
	/** Every run of its words, each with a space on both sides. */
	readonly parts: string;
}

export const phrasesOf = memoise((name: string): Phrases => {
	const words = searchWords(name);
	// The words as they are spelled stay too, or "twel" would find nothing on its way to "twelve".
	const parts = new Set(searchWords(name.replace("'s", '')));
	const spelled = words.map((word) => phraseOf([word]));
	spelled.forEach((_, from) => {
		let run = '';
		for (const word of spelled.slice(from)) parts.add((run += word));
	});
	return { whole: spelled.join(''), parts: ` ${[...parts].join(' ')} ` };
});
