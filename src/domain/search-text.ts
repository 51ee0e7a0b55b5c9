const ACCENTS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`\u2018\u2019]/g;
const SEPARATORS = /[\s!"(),./:;?[\]_|\u00b7\u2010-\u2027-]+/;

function fold(text: string): string {
	return text
		.normalize('NFKD')
		.replace(ACCENTS, '')
		.replace(/♭/g, 'b')
		.replace(/♯/g, '#')
		.replace(/&/g, 'and')
		.toLowerCase();
}

/** The words of a text without case, accents or punctuation: "Café Doo-Wop" is cafe, doo, wop. */
export function searchWords(text: string): string[] {
	return fold(text).replace(APOSTROPHES, '').split(SEPARATORS).filter(Boolean);
}

/**
 * A test for texts that hold every word of the query, in any order and however they are spaced:
 * "wop doo" and "doowop" both find "Doo-wop". A query of punctuation alone is looked for as typed.
 */
export function textMatcher(query: string): (text: string) => boolean {
	const words = searchWords(query);
	if (words.length === 0) {
		const marks = fold(query).trim();
		return (text) => fold(text).includes(marks);
	}
	return (text) => {
		const letters = searchWords(text).join('');
		return words.every((word) => letters.includes(word));
	};
}
