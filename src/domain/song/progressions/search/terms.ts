import leven from 'leven';
import { phraseOf, usualSpelling } from './phrases';
import { searchIndex } from './search-index';

/** One thing that a query asks for. */
export interface Term {
	/** As it was typed, but in lower case. */
	readonly typed: string;
	/** The phrases that stand for it. */
	readonly phrases: readonly string[];
	/** It is no word that the library knows, but the start of one. */
	readonly isUnfinished: boolean;
}

/** Words that people add to any search here: "some good chords for a sad song". */
const FILLER = new Set(
	`a an and the of for to in by with like as i want need some something any most very really best good
	great nice cool famous popular common typical chord chords progression progressions changes sequence
	song songs music tune beat beats sound sounds sounding style type vibe vibes feel feeling mood time
	key scale what which are is how write make`.split(/\s+/),
);

const LONGEST_NAME = 12;
const SHORTEST_MISSPELT = 4;
const LONG_WORD = 8;

const undoubled = (word: string): string => word.replace(/(.)\1/g, '$1');
const lettersOf = (word: string): string => [...word].sort().join('');

/** The nearest known phrase. A doubled letter is no slip, swapped letters are one, and a long word may have two. */
function respelled(phrase: string): string | undefined {
	if (phrase.length < SHORTEST_MISSPELT || /^\d+$/.test(phrase)) return undefined;
	const { parts } = searchIndex();
	const alike = [...parts].filter(
		(known) => known[0] === phrase[0] && Math.abs(known.length - phrase.length) <= 2,
	);
	const slips = (known: string): number =>
		undoubled(known) === undoubled(phrase)
			? 0
			: leven(known, phrase) - Number(lettersOf(known) === lettersOf(phrase));
	const within = (most: number): string | undefined =>
		alike.find((known) => slips(known) <= most);
	return within(0) ?? within(1) ?? (phrase.length >= LONG_WORD ? within(2) : undefined);
}

function termOf(words: readonly string[]): Term {
	const { wholes, parts, prose } = searchIndex();
	const phrase = phraseOf(words) || words.join('');
	const term = { typed: words.join(' '), phrases: [phrase], isUnfinished: false };
	const stem = wholes.has(phrase) ? phrase : phrase.replace(/(\w{3})(s|y|ish)$/, '$1');
	const forms = [...new Set([phrase, stem, phrase.replace(/^\d+(bar|chord)$/, '$&s')])];
	const known = forms.filter((form) => parts.has(form) || prose.has(form));
	if (known.some((form) => parts.has(form))) return { ...term, phrases: known };
	if ([...parts].some((part) => part.startsWith(phrase))) return { ...term, isUnfinished: true };
	return { ...term, phrases: known.length > 0 ? known : [respelled(phrase) ?? phrase] };
}

/** How many of the first words make one name, as "hip hop" and "twelve bar" do. */
function nameLength(words: readonly string[]): number {
	const { wholes } = searchIndex();
	for (let length = Math.min(words.length, LONGEST_NAME); length > 1; length--) {
		const phrase = phraseOf(words.slice(0, length));
		if (wholes.has(phrase) || wholes.has(`${phrase}s`)) return length;
	}
	return 1;
}

/** Leaves out filler, joins the words of a name, and mends small misspellings. */
export function termsOf(words: readonly string[]): Term[] {
	if (words.length === 0) return [];
	const length = nameLength(words);
	const rest = termsOf(words.slice(length));
	return length === 1 && FILLER.has(usualSpelling(words[0]))
		? rest
		: [termOf(words.slice(0, length)), ...rest];
}

/** The same a word at a time, so that "twelve bar blues" also finds the other twelve-bars. */
export function singleTerms(words: readonly string[]): Term[] {
	const hasInitials = words.some((word) => word.length === 1 && !FILLER.has(usualSpelling(word)));
	const terms = words.flatMap((word) => termsOf([word]));
	return hasInitials || terms.length < 2 ? termsOf(words) : terms;
}
