import { sum } from '../../../numbers';
import { phraseOf } from './phrases';
import type { RankedMatch } from './progression-match';
import { searchIndex, type Field, type IndexEntry } from './search-index';
import type { Term } from './terms';

/** What a term costs, by where it is found. A progression's costs add up; low is good. */
const COST = { kind: 0, name: 2, song: 2, fact: 3, songWord: 4, about: 5, near: 12 };
/** Where the query as a whole is a name, or part of one. */
const RANK = { name: -2, song: -1, partOfName: 3 };

const hasWhole = ({ wholes }: Field, phrase: string): boolean => wholes.includes(` ${phrase} `);

function costIn({ parts }: Field, { phrases, isUnfinished }: Term, cost: number): number {
	const end = isUnfinished ? '' : ' ';
	return phrases.some((phrase) => parts.includes(` ${phrase}${end}`)) ? cost : Infinity;
}

function costOf({ kinds, names, facts, about, near }: IndexEntry, term: Term): number {
	return Math.min(
		costIn(kinds, term, term.isUnfinished ? COST.fact : COST.kind),
		costIn(names, term, COST.name),
		costIn(facts, term, COST.fact),
		costIn(about, term, COST.about),
		costIn(near, term, COST.near),
	);
}

/** Beside other terms, only a whole title or artist counts: "happy" and "want" name no song. */
function costWithSong(song: Field, terms: readonly Term[], costs: readonly number[]): number {
	const withNames = terms.map(({ phrases }, at) =>
		hasWhole(song, phrases[0]) ? Math.min(costs[at], COST.song) : costs[at],
	);
	return Math.min(sum(withNames), sum(terms.map((term) => costIn(song, term, COST.songWord))));
}

function matchOf(entry: IndexEntry, terms: readonly Term[]): RankedMatch {
	const { progression, recordings } = entry;
	const costs = terms.map((term) => costOf(entry, term));
	let best: RankedMatch = { progression, rank: sum(costs) };
	for (const song of recordings) {
		const rank = costWithSong(song, terms, costs);
		if (rank < best.rank) best = { progression, recording: song.recording, rank };
	}
	return best;
}

/** Each progression's rank for some terms, in the library's order. */
export function rankByTerms(terms: readonly Term[]): RankedMatch[] {
	return searchIndex().entries.map((entry) => matchOf(entry, terms));
}

/** The same for the query as the name of a progression, a song or an artist. A whole name is below 0. */
export function rankByName(words: readonly string[]): RankedMatch[] {
	const phrase = phraseOf(words) || words.join('');
	return searchIndex().entries.map(({ progression, names, recordings }) => {
		if (hasWhole(names, phrase)) return { progression, rank: RANK.name };
		const song = recordings.find((each) => hasWhole(each, phrase));
		if (song) return { progression, recording: song.recording, rank: RANK.song };
		const isPart = names.parts.includes(` ${phrase}`);
		return { progression, rank: isPart ? RANK.partOfName : Infinity };
	});
}

/** Whether a term is a whole style, mood, name or artist, and so means something by itself. */
export function standsAlone({ phrases }: Term): boolean {
	return phrases.some((phrase) => searchIndex().wholes.has(phrase));
}

export function beginsName(words: readonly string[]): boolean {
	const phrase = phraseOf(words);
	return [...searchIndex().wholes].some((whole) => whole.startsWith(phrase));
}
