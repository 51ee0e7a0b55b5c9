import { memoise } from '../../memoise';
import { modulo, range } from '../../numbers';
import { searchWords } from '../../search-text';
import { bassOf, type Chord } from '../../theory/chord';
import type { Key, ScaleType } from '../../theory/key';
import { hasTones, TONE } from '../../theory/quality';
import { readChart } from '../../theory/typing/chart-reader';
import { plainSymbols } from '../../theory/typing/typed-text';
import { outline, outlineInC, PREVIEW_ROOT, type Progression } from './progression';

/** What each way of missing the typed chords costs. A progression's costs add up; low is good. */
const COST = {
	otherTensions: 1,
	otherKey: 2,
	otherThird: 4,
	otherStart: 8,
	onlyPart: 8,
	noMatch: Infinity,
};

const MAX_TYPED_CHORDS = 64;
const ANOTHER_ROOT = 2;

/** Chords typed with nothing between them: "1564", "1b74", "CGAmF". */
const RUN_OF_CHORDS = [/[b#]?[1-7]m?/g, /[A-G][b#]?(?:maj7|m7?|7)?/g];

/** "12" is more likely the start of "12-bar" than two chords. */
const MIN_RUN = 3;
const NUMBER_WORDS = ['one', 'two', 'three', 'four', 'five', 'six', 'seven'];
/** Any slash but the one in 6/9. */
const SLASH = /\/(?!9)/;

function spacedOut(query: string): string {
	// Several slashes in a word cannot be a bass note, so they part chords: "I/V/vi/IV".
	const text = plainSymbols(query)
		.trim()
		.replace(/[._]/g, ' ')
		.replace(/\S+/g, (word) =>
			word.split(SLASH).length > 2 ? word.split(SLASH).join(' ') : word,
		);
	const numbers = searchWords(text).map((word) => NUMBER_WORDS.indexOf(word) + 1);
	if (!numbers.includes(0)) return numbers.join(' ');
	const runs = RUN_OF_CHORDS.map((chord) => text.match(chord) ?? []);
	return runs.find((run) => run.length >= MIN_RUN && run.join('') === text)?.join(' ') ?? text;
}

function readOutline(text: string, key: Key): Chord[] {
	const chart = readChart(text, key, '4/4', MAX_TYPED_CHORDS);
	if (chart.ok) return outline(chart.value.flatMap(({ chord }) => chord ?? []));
	// A search writes nothing, so it may guess that "C G AM F" was typed with Caps Lock on.
	return text === text.toLowerCase() ? [] : readOutline(text.toLowerCase(), key);
}

/** Power and sus chords have no third, so they pass for major or minor. */
function thirdsClash(a: Chord, b: Chord): boolean {
	const clash = (major: Chord, minor: Chord): boolean =>
		hasTones(major.quality, TONE.majorThird) && hasTones(minor.quality, TONE.minorThird);
	return clash(a, b) || clash(b, a);
}

/** The cost of laying the typed chords over a loop of chords, from one of them on. */
function costFrom(start: number, typed: readonly Chord[], loop: readonly Chord[]): number {
	const shift = loop[start].root - typed[0].root;
	let difference = 0;
	for (const [index, wanted] of typed.entries()) {
		const found = loop[(start + index) % loop.length];
		if (modulo(wanted.root + shift, 12) !== found.root) return COST.noMatch;
		if (thirdsClash(wanted, found)) difference = COST.otherThird;
		else if (
			wanted.quality !== found.quality ||
			modulo(bassOf(wanted) + shift, 12) !== bassOf(found)
		) {
			difference = Math.max(difference, COST.otherTensions);
		}
	}
	const place =
		(start > 0 ? COST.otherStart : 0) + (typed.length === loop.length ? 0 : COST.onlyPart);
	// A wrong third is forgiven ("i v vi iv") only where all else agrees.
	return difference === COST.otherThird && place > 0 ? COST.noMatch : difference + place;
}

/**
 * Reads a query as two or more chords, and gives how far each progression is from them: 0 for the
 * very chords, Infinity for no match. Null where the query is not chords.
 */
export function chordSearch(query: string): ((progression: Progression) => number) | null {
	const text = spacedOut(query);
	const typedIn = memoise((scale: ScaleType) => readOutline(text, { root: PREVIEW_ROOT, scale }));
	if (typedIn('major').length < 2) return null;
	const elsewhere = readOutline(text, { root: ANOTHER_ROOT, scale: 'major' });
	const areNumerals = elsewhere[0]?.root !== typedIn('major')[0].root;

	return (progression) => {
		const loop = outlineInC(progression);
		const typed = typedIn(areNumerals ? progression.defaultScaleType : 'major');
		// Names match in any key, but a numeral says which degree it means.
		const costs = range(0, loop.length)
			.filter((start) => !areNumerals || loop[start].root === typed[0]?.root)
			.map((start) => costFrom(start, typed, loop));
		if (!areNumerals) return Math.min(...costs);

		// A whole loop has two sets of numerals: vi IV I V is i VI III VII in the relative minor.
		const relatives = (['major', 'minor'] as const)
			.map(typedIn)
			.filter((chords) => chords.length === loop.length)
			.map((chords) => costFrom(0, chords, loop))
			.filter((cost) => cost < COST.otherThird);
		return Math.min(...costs, ...relatives.map(() => COST.otherKey));
	};
}
