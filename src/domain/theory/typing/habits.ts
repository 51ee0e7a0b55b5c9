import { memoise } from '../../memoise';
import { capitalised } from '../../wording';
import { isLetterWord } from './chart-words';
import { fromSolfege, inEnglish, isGermanWord, isSolfegeWord, mayBeDo } from './note-names';

/** A way of writing that means one thing to some people, and another to the rest. */
export type WritingHabit = 'B is flat' | 'small is minor' | '7+ is major' | '9 is added';
export type HabitChoices = Readonly<Partial<Record<WritingHabit, boolean>>>;

/** A habit that the chords leave open, with a word that shows it in the two readings. */
export interface OpenHabit {
	readonly habit: WritingHabit;
	readonly isTaken: boolean;
	readonly written: string;
	readonly readAs: string;
	readonly otherwise: string;
}

export interface Dialect {
	/** A word as an English chord book would write it. */
	readonly translate: (word: string) => string;
	readonly openHabits: readonly OpenHabit[];
}

const SMALL_ROOT = /^([a-g][b#]?)(?=$|[679/]|1[13]|add)/;
const WRITTEN_MINOR = /^[a-gA-G][b#]? ?(m(?!a(?!dd))|-)/;
const SEVEN_PLUS = /^([a-g][b#]?m?)7\+(?!\d)/i;
const WRITTEN_MAJOR_SEVENTH = /maj|ma7|M7|Δ|\^/;

/** Works out from all of a sheet's chords together how its writer spells them. */
export function dialectOf(
	words: readonly string[],
	choices: HabitChoices = {},
	isPortuguese = false,
): Dialect {
	const inLetters = words.filter(
		(word) => isLetterWord(word) && !isSolfegeWord(word) && !mayBeDo(word),
	);
	const isSolfege = words.filter(isSolfegeWord).length > inLetters.length;
	const taken = { ...likelyHabits(words, isSolfege, isPortuguese), ...choices };
	const translate = memoise((word: string) => translated(word, isSolfege, taken));

	const openHabits = (Object.keys(taken) as WritingHabit[]).flatMap((habit) => {
		const isTaken = taken[habit] ?? false;
		const otherwise = (word: string): string =>
			translated(word, isSolfege, { ...taken, [habit]: !isTaken });
		const written = [...new Set(words)].find((word) => translate(word) !== otherwise(word));
		if (written === undefined) return [];
		return {
			habit,
			isTaken,
			written,
			readAs: capitalised(translate(written)),
			otherwise: capitalised(otherwise(written)),
		};
	});
	return { translate, openHabits };
}

function translated(word: string, isSolfege: boolean, habits: HabitChoices): string {
	let symbol = habits['B is flat'] ? word.replace(/(^|\/)(b)(?![b#e])/gi, '$1$2b') : word;
	symbol = inEnglish(isSolfege ? fromSolfege(symbol) : symbol);
	if (habits['small is minor']) symbol = symbol.replace(SMALL_ROOT, '$1m');
	if (habits['9 is added']) symbol = symbol.replace(/^([A-G][b#]?m?)9(?=$|\/)/, '$1add9');
	if (habits['7+ is major'] === undefined) return symbol;
	return symbol.replace(
		SEVEN_PLUS,
		(_, start) => start + (habits['7+ is major'] ? 'maj7' : '7#5'),
	);
}

/** A guess for each habit that these chords put in question. The others are left out. */
function likelyHabits(
	words: readonly string[],
	isSolfege: boolean,
	isPortuguese: boolean,
): HabitChoices {
	const symbols = words.map((word) => translated(word, isSolfege, {}));
	const matching = (shape: RegExp): string[] => symbols.filter((symbol) => shape.test(symbol));
	const has = (shape: RegExp): boolean => matching(shape).length > 0;
	const writes = (shape: RegExp): boolean => words.some((word) => shape.test(word));

	const isGerman = words.some(isGermanWord);
	const isBrazilian = isPortuguese || has(/7M/);
	const capitals = matching(/^[A-G]/).length;
	// Whoever writes Bb or Bes has another name for it, and Bbm is rare without other flats.
	const isBFlat =
		!writes(/^b(b|es)/i) && (has(/^.b/) || (writes(/(^|\/)h/i) && !writes(/^Bm(?!a)/)));
	// Few songs have two augmented sevenths, and nobody has two ways to write maj7.
	const isSevenMajor =
		!has(WRITTEN_MAJOR_SEVENTH) &&
		(isBrazilian || isSolfege || new Set(matching(SEVEN_PLUS)).size > 1);
	return {
		...(isGerman && { 'B is flat': isBFlat }),
		...(capitals > 0 && !has(WRITTEN_MINOR) && { 'small is minor': isGerman || capitals > 1 }),
		'7+ is major': isSevenMajor,
		...(isBrazilian && { '9 is added': true }),
	};
}
