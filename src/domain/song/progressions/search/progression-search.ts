import { searchWords } from '../../../search-text';
import { plainSymbols } from '../../../theory/typing/typed-text';
import { PROGRESSIONS } from '../progression-library';
import { rankByChords } from './chord-search';
import { inOrder, type ProgressionMatch, type RankedMatch } from './progression-match';
import { singleTerms, termsOf } from './terms';
import { typedChords } from './typed-chords';
import { bareKey, isInScale, statedKey, type TypedKey } from './typed-key';
import { beginsName, rankByName, rankByTerms, standsAlone } from './word-search';

export interface ProgressionSearch {
	readonly matches: readonly ProgressionMatch[];
	/** Where nothing has all the words: those that the matches have. */
	readonly foundOnly?: string;
}

/** Longer than any name, or sixteen bars of chords. */
const MAX_QUERY_LENGTH = 400;

/** "ABBA" is a band before it is four chords, but "251" is both a name and three chords. */
function byChords(text: string): RankedMatch[] {
	const typed = typedChords(text);
	if (!typed) return [];
	const named = rankByName(searchWords(text));
	if (named.some(({ recording }) => recording)) return [];
	const worded = rankByTerms(termsOf(searchWords(typed.rest)));
	const chorded = rankByChords(typed.chords);
	const withBoth = chorded.map((match, at) => ({
		...worded[at],
		...match,
		rank: named[at].rank < 0 ? named[at].rank : match.rank + worded[at].rank,
	}));
	return inOrder(withBoth);
}

function byWords(text: string): RankedMatch[] {
	const words = searchWords(text);
	if (words.length === 0) return [];
	const readings = [termsOf(words), singleTerms(words)];
	const matches = inOrder(rankByName(words), ...readings.map(rankByTerms));
	// As one word, a name can be mended where the slip is in a short word: "Elton Jon".
	return matches.length > 0 ? matches : inOrder(rankByTerms(termsOf([words.join('')])));
}

/** The chords alone, or else the last words that mean something: "sad reggae" is first of all reggae. */
function byPart(text: string): ProgressionSearch {
	const telling = termsOf(searchWords(text)).filter(standsAlone);
	const chords = typedChords(text)?.chords;
	const chorded = chords ? inOrder(rankByChords(chords)) : [];
	if (chorded.length > 0) return { matches: chorded, foundOnly: chords };
	for (let terms = telling; terms.length > 0; terms = terms.slice(1)) {
		const matches = inOrder(rankByTerms(terms));
		if (matches.length > 0)
			return { matches, foundOnly: terms.map(({ typed }) => typed).join(' ') };
	}
	return { matches: [] };
}

function inKey({ root, scale, rest }: TypedKey): ProgressionSearch {
	const found = search(rest);
	const fitting = found.matches.filter(({ progression }) => isInScale(progression, scale));
	const matches = fitting.length > 0 ? fitting : found.matches;
	return { ...found, matches: matches.map((match) => ({ ...match, keyRoot: root })) };
}

function search(text: string, key: TypedKey | null = null): ProgressionSearch {
	if (text === '') return { matches: PROGRESSIONS.map((progression) => ({ progression })) };
	const chorded = byChords(text);
	if (chorded.length > 0) return { matches: chorded };
	if (key && !typedChords(text) && !beginsName(searchWords(text))) return inKey(key);
	const worded = byWords(text);
	return worded.length > 0 ? { matches: worded } : byPart(text);
}

/** Finds by chords, name, style, mood, song or key: the closest first, and the best known among equals. */
export function searchProgressions(query: string): ProgressionSearch {
	if (query.length > MAX_QUERY_LENGTH) return { matches: [] };
	const text = plainSymbols(query).replace(/\s+/g, ' ').trim();
	const key = statedKey(text);
	return key ? inKey(key) : search(text, bareKey(text));
}
