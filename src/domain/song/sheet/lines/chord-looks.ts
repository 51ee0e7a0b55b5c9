import { memoiseUpTo } from '../../../memoise';
import { plainMarks } from '../../../theory/typing/chart-marks';
import { isRestWord, splitWords } from '../../../theory/typing/chart-words';
import { compactSymbol, MAX_SYMBOL_LENGTH } from '../../../theory/typing/chord-reader';
import { fromSolfege, inEnglish, isSolfegeWord } from '../../../theory/typing/note-names';

export type ChordStyle =
	'letters' | 'small letters' | 'solfège' | 'small solfège' | 'numbers' | 'numerals';

/** How a word looks, which is all that sorting lines needs, and far quicker than reading it. */
export interface WordLook {
	readonly word: string;
	/** Null for a word that does not look like a chord. */
	readonly style: ChordStyle | null;
	/** No lyric holds it: "F#m" is sure, and "A", "la" and "I" are not. */
	readonly isSure: boolean;
}

const SUFFIX =
	'(?:maj(?:or)?|min(?:or)?|m[aij]?|dim(?:inished)?|aug(?:mented)?|dom(?:inant)?|sus|add|alt|half|seven|th|no|omit|[oøΔ°^+#b\\d(),./-])*';
const DEGREE = '[b#♮]?(?:vii|vi|v|iv|iii|ii|i|[1-7](?![0-58])|[1-7](?=1[13]))';
const LETTER_CHORD = new RegExp(`^[a-g]${SUFFIX}(?:/[a-g][b#]*)?$`, 'i');
const DEGREE_CHORD = new RegExp(`^${DEGREE}${SUFFIX}(?:/(?:${DEGREE}|[a-g][b#]?))?$`, 'i');
/** Letters that spell a chord only by chance, as in "Go", "boom" and "Emma". */
const SPELLED_BY_CHANCE =
	/^(?![a-g]b?(?:m|mi|min|maj|minor|major|dim|aug|sus|alt)?$|b?[iv]+m?$|(?:[cef]|[abde]b|v?ii)o$)[a-z.,-]{2,}$/i;
const EVERYDAY_WORD =
	/^(?:a|am|ami|as|e|em|es|ab|des|dis|his|i|im|vi|d[oó]m?|r[eé]m?|mim?|f[aá]m?|sol|l[aá]|sim?|\d+)$/i;
/** A mistyped chord, such as "Cmja7", "G/X" or "Xm". */
const MISTYPED_CHORD =
	/^(?:[A-H](?:\S*[\d#]|b?(?:sus|maj|dim|m?\/|m?\([A-H]))|[J-Z][b#]?(?:m|m?7|maj7)$)/;
/** Most sung words can be told at a glance: no chord without a figure or sign holds these letters. */
const PLAIN_WORD =
	/^(?=\p{L}*[kpqtwyz])(?!.{1,3}(?:alt|flat|sharp|nat|may|half|sus|maj|dim|aug|dom))\p{L}{3,}$/iu;
const MARKS = /[|:_[\]]|-?%-?|\s[-./]+(?=\s)|\/+(?=\s)|\s\/| x\d+\b|\s[1-4][.)](?=\s)/g;
const LENGTH = /\s?\(\d ?(?:bar|measure|beat)s?\)/gi;

/** A sheet is read again at each keystroke, which changes one line of it. */
export const REMEMBERED_LINES = 4000;

export const looksOf = memoiseUpTo(REMEMBERED_LINES, (text: string): readonly WordLook[] => {
	const bare = ` ${plainMarks(text)} `
		.replace(LENGTH, '')
		.replace(/\|/g, ' ')
		.replace(MARKS, ' ');
	return splitWords(bare)
		.flatMap((word) => (word.startsWith('(') ? splitWords(word.replace(/^\(|\)$/g, '')) : word))
		.filter((word) => /[\p{L}\d]/u.test(word))
		.map(lookOf);
});

function lookOf(word: string): WordLook {
	if (PLAIN_WORD.test(word)) return { word, style: null, isSure: false };
	const isSolfege = isSolfegeWord(word) || /^do$/i.test(word);
	const symbol = compactSymbol(inEnglish(isSolfege ? fromSolfege(word) : word));
	const style = styleOf(symbol, isSolfege);
	if (style) return { word, style, isSure: !EVERYDAY_WORD.test(word) };
	return { word, style, isSure: isRestWord(word) || MISTYPED_CHORD.test(symbol) };
}

function styleOf(symbol: string, isSolfege: boolean): ChordStyle | null {
	const letters = symbol.replace(/^(.b?)-$/, '$1m');
	if (
		symbol.length > MAX_SYMBOL_LENGTH ||
		SPELLED_BY_CHANCE.test(letters) ||
		/\d{4}/.test(symbol)
	)
		return null;
	if (DEGREE_CHORD.test(symbol) && !/^B\d/.test(symbol))
		return /^.?\d/.test(symbol) && !/^[iv]/i.test(symbol) ? 'numbers' : 'numerals';
	if (!LETTER_CHORD.test(symbol)) return null;
	const style = isSolfege ? 'solfège' : 'letters';
	return /^[a-g]/.test(symbol) ? `small ${style}` : style;
}

export function isChordLike({ style, isSure }: WordLook): boolean {
	return style !== null || isSure;
}

export function areAllChords(text: string): boolean {
	const looks = looksOf(text);
	return looks.length > 0 && looks.every(isChordLike);
}
