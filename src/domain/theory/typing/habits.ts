import { capitalised } from '../../wording';
import { isLetterWord } from './chart-words';
import { fromSolfege, inEnglish, isGermanWord, isSolfegeWord, mayBeDo } from './note-names';

/** A way of writing that means one thing to some people, and another to the rest. */
export type Habit = 'B is flat' | 'small is minor' | '7+ is major' | '9 is added';
export type HabitChoices = Readonly<Partial<Record<Habit, boolean>>>;

/** A habit that the chords leave open, with a word that shows it in the two readings. */
export interface OpenHabit {
	readonly habit: Habit;
	readonly isTaken: boolean;
	readonly written: string;
	readonly readAs: string;
	readonly otherwise: string;
}

export interface Dialect {
	/** A word as an English chord book would write it. */
	readonly translate: (word: string) => string;
	readonly isSolfege: boolean;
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
	const inSolfege = words.filter(isSolfegeWord);
	const inLetters = words.filter(
		(word) => isLetterWord(word) && !isSolfegeWord(word) && !mayBeDo(word),
	);
	const isSolfege = inSolfege.length > inLetters.length;
	const translated = (word: string, habits: HabitChoices): string => {
		const flattened = habits['B is flat']
			? word.replace(/(^|\/)(b)(?![b#e])/gi, '$1$2b')
			: word;
		let symbol = inEnglish(isSolfege ? fromSolfege(flattened) : flattened);
		if (habits['small is minor']) symbol = symbol.replace(SMALL_ROOT, '$1m');
		if ('7+ is major' in habits)
			symbol = symbol.replace(SEVEN_PLUS, habits['7+ is major'] ? '$1maj7' : '$17#5');
		return habits['9 is added'] ? symbol.replace(/^([A-G][b#]?m?)9(?=$|\/)/, '$1add9') : symbol;
	};

	const plain = words.map((word) => translated(word, {}));
	const count = (shape: RegExp): number => plain.filter((word) => shape.test(word)).length;
	const isGerman = words.some(isGermanWord);
	const isBrazilian = isPortuguese || count(/7M/) > 0;
	const taken: Record<Habit, boolean> = {
		// Whoever writes Bb or Bes has another name for it, and Bbm is rare beside sharps.
		'B is flat':
			isGerman &&
			!words.some((word) => /^b(b|es)/i.test(word)) &&
			(count(/^.b/) > 0 ||
				(words.some((word) => /(^|\/)h/i.test(word)) &&
					!words.some((word) => /^Bm(?!a)/.test(word)))),
		'small is minor': count(/^[A-G]/) >= (isGerman ? 1 : 2) && count(WRITTEN_MINOR) === 0,
		'7+ is major':
			count(WRITTEN_MAJOR_SEVENTH) === 0 &&
			(isBrazilian ||
				isSolfege ||
				new Set(plain.filter((word) => SEVEN_PLUS.test(word))).size > 1),
		'9 is added': isBrazilian,
		...choices,
	};
	const isInQuestion: Record<Habit, boolean> = {
		'B is flat': isGerman,
		'small is minor': count(/^[A-G]/) > 0 && count(WRITTEN_MINOR) === 0,
		'7+ is major': true,
		'9 is added': isBrazilian,
	};

	const distinct = [...new Set(words)];
	const openHabits = (Object.keys(taken) as Habit[]).flatMap((habit) => {
		const other = { ...taken, [habit]: !taken[habit] };
		const written =
			(isInQuestion[habit] || habit in choices) &&
			distinct.find((word) => translated(word, taken) !== translated(word, other));
		if (!written) return [];
		const [readAs, otherwise] = [taken, other].map((habits) =>
			capitalised(translated(written, habits)),
		);
		return [{ habit, isTaken: taken[habit], written, readAs, otherwise }];
	});
	return { translate: (word) => translated(word, taken), isSolfege, openHabits };
}
