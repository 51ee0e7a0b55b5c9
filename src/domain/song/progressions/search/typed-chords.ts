import { searchWords } from '../../../search-text';
import type { Chord } from '../../../theory/chord';
import type { Key } from '../../../theory/key';
import { readChart } from '../../../theory/typing/chart-reader';
import { outline, PREVIEW_ROOT } from '../progression';
import { usualSpelling } from './phrases';

const MAX_TYPED_CHORDS = 64;
const ANY_KEY: Key = { root: PREVIEW_ROOT, scale: 'major' };

/** Chords typed with nothing between them: "1564", "1b74", "CGAmF". */
const RUN_OF_CHORDS = [/[b#]?[1-7]m?/g, /[A-G][b#]?(?:maj7|m7?|7)?/g];

/** "12" is more likely the start of "12-bar" than two chords. */
const MIN_RUN = 3;
/** Any slash but the one in 6/9. */
const SLASH = /\/(?!9)/;

function spacedOut(query: string): string {
	// Several slashes in a word cannot be a bass note, so they part chords: "I/V/vi/IV".
	const text = query
		.replace(/[._]/g, ' ')
		.replace(/\S+/g, (word) =>
			word.split(SLASH).length > 2 ? word.split(SLASH).join(' ') : word,
		);
	const numbers = searchWords(text).map(usualSpelling).join(' ');
	if (!/\d/.test(text) && /^[1-7 ]+$/.test(numbers)) return numbers;
	const runs = RUN_OF_CHORDS.map((chord) => text.match(chord) ?? []);
	return runs.find((run) => run.length >= MIN_RUN && run.join('') === text)?.join(' ') ?? text;
}

export function readOutline(text: string, key: Key): Chord[] {
	const chart = readChart(text, key, '4/4', MAX_TYPED_CHORDS);
	if (chart.ok) return outline(chart.value.flatMap(({ chord }) => chord ?? []));
	// A search writes nothing, so it may guess that "C G AM F" was typed with Caps Lock on.
	return text === text.toLowerCase() ? [] : readOutline(text.toLowerCase(), key);
}

const countChords = (text: string): number => readOutline(spacedOut(text), ANY_KEY).length;

/** Two or more chords in a query, spaced out, and the words around them: "jazz 251" is 2 5 1, and jazz. */
export function typedChords(query: string): { chords: string; rest: string } | null {
	const words = query.replace(/^an? (?=[\div])/i, '').split(' ');
	const isAllChords = countChords(words.join(' ')) > 0;
	const marks = words.map((word) => isAllChords || countChords(word) > 0);
	const [from, to] = [marks.indexOf(true), marks.lastIndexOf(true) + 1];
	const chords = words.splice(from, to - from).join(' ');
	return countChords(chords) < 2 ? null : { chords: spacedOut(chords), rest: words.join(' ') };
}
