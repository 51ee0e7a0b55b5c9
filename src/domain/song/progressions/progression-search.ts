import { memoise } from '../../memoise';
import { searchWords } from '../../search-text';
import type { Progression, Recording } from './progression';
import { chordSearch } from './progression-chord-search';
import { PROGRESSIONS } from './progression-library';
import { styleFacts, STYLES, type Style } from './progression-style';
import { progressionFacts } from './progression-text';

export interface ProgressionMatch {
	readonly progression: Progression;
	/** The song that the query named, where that is why the progression matches. */
	readonly recording?: Recording;
}

interface RankedMatch extends ProgressionMatch {
	/** Low comes first; Infinity is no match. */
	readonly rank: number;
}

/** Longer than any name, or sixteen bars of chords. */
const MAX_QUERY_LENGTH = 400;
/** Words that people add to any search here: "the doo wop chord progression". */
const FILLER = /^(the|chords?|progressions?|changes)$/;

/** A text from each of its words on, so that "doo", "wop" and "doowop" all begin one. */
const tailsOf = memoise((text: string): string[] =>
	searchWords(text).map((_, from, words) => words.slice(from).join('')),
);

function styleNames(style: Style): string[] {
	return [style, ...(styleFacts(style).alsoCalled ?? [])];
}

/** A style's name is one word however it is spaced: "k pop" does not ask for a k and a pop. */
function soughtWords(words: readonly string[]): readonly string[] {
	const telling = words.filter((word) => !FILLER.test(word));
	const phrase = telling.join('');
	if (STYLES.flatMap(styleNames).some((name) => tailsOf(name)[0] === phrase)) return [phrase];
	return telling.length > 0 ? telling : words;
}

function wordSearch(words: readonly string[]): (progression: Progression) => RankedMatch {
	const sought = soughtWords(words);
	const phrases = [words.join(''), sought.join('')];
	const isCalled = (names: readonly string[]): boolean =>
		names.some((name) => phrases.includes(tailsOf(name)[0]));
	const mentions = (...texts: string[]): boolean =>
		sought.every((word) =>
			texts.some((text) => tailsOf(text).some((tail) => tail.startsWith(word))),
		);

	return (progression) => {
		const { name, alsoCalled, style, genre = '', defaultScaleType, timeSig } = progression;
		const names = [name, ...alsoCalled];
		const styles = [...styleNames(style), timeSig];
		const tags = [...names, ...styles, genre, defaultScaleType, progressionFacts(progression)];
		const reasons = [
			isCalled(names),
			isCalled(styles),
			tailsOf(name)[0].startsWith(phrases[0]),
			mentions(...names),
			mentions(...tags),
		];
		if (reasons.includes(true)) return { progression, rank: reasons.indexOf(true) };

		const recording = progression.heardIn.find(({ title, artist }) => mentions(title, artist));
		if (recording) return { progression, recording, rank: reasons.length };
		const isDescribed = sought.length === 1 && mentions(progression.about);
		return { progression, rank: isDescribed ? reasons.length + 1 : Infinity };
	};
}

function ranked(match: (progression: Progression) => RankedMatch): ProgressionMatch[] {
	return PROGRESSIONS.map((progression, fame) => ({ ...match(progression), fame }))
		.filter(({ rank }) => rank < Infinity)
		.sort((a, b) => a.rank - b.rank || a.fame - b.fame);
}

/** Finds by chords, name, style or song: the closest first, and the best known among equals. */
export function searchProgressions(query: string): ProgressionMatch[] {
	if (query.trim() === '') return PROGRESSIONS.map((progression) => ({ progression }));
	if (query.length > MAX_QUERY_LENGTH) return [];

	const words = searchWords(query);
	const distance = chordSearch(query);
	if (!distance) return words.length > 0 ? ranked(wordSearch(words)) : [];
	// "Three six two five" is a name as well as four chords.
	return ranked((progression) => ({
		progression,
		rank: tailsOf(progression.name)[0] === words.join('') ? -1 : distance(progression),
	}));
}
