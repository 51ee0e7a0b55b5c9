import { fault } from '../../../theory/typing/reading';
import { plainSymbols } from '../../../theory/typing/typed-text';
import { areAllChords, isChordLike, looksOf, type ChordStyle, type WordLook } from './chord-looks';
import { readCuedChords } from './cues';
import { asWords, onlyChords, readTimes, tidyWords, type LineContent } from './sheet-line';

const CHORDS_AFTER_WORDS = /^([^|]*?[^\s|])(?:\t|\s\s)\s*(\S.*)$/;
const CHORD_BEFORE_WORDS = /^(\S+)(?:\t|\s{3})\s*(\S+(?: \S+)+)$/;
const CHANT = /^(?:[FL]a\W+la|Do\W+do|A\W+a)\b/;
export const ONLY_MARKS = /^(?=.*[|%/])[\s|:%/.,-]*(\(?x ?\d\)?)?$/;

type ChordTest = (look: WordLook) => boolean;

/** Decides whether a line is chords or words, given the styles that its sheet writes chords in. */
export function sortLine(text: string, styles: ReadonlySet<ChordStyle | null>): LineContent {
	const isChord: ChordTest = ({ style, isSure }) => isSure || styles.has(style);
	const looks = looksOf(text);
	if (looks.length === 0)
		return ONLY_MARKS.test(plainSymbols(text)) ? { chords: text } : { skipped: 'remark' };
	if (looks.every(isChord)) {
		const isChant = !looks.some(({ isSure }) => isSure) && CHANT.test(text);
		return isChant ? sung(text) : { chords: text };
	}
	const beside =
		readCuedChords(text) ?? readChordsAfterWords(text, isChord) ?? readChordBeforeWords(text);
	if (beside) return beside;
	const isBarred =
		text.includes('|') && 2 * looks.filter(({ style }) => style).length >= looks.length;
	if (isBarred || areMostlyChords(looks, isChord)) return { chords: text };
	return findChordsAmongWords(text, looks) ?? sung(text);
}

/** Polish and Czech songbooks put a line's chords after its words. */
function readChordsAfterWords(text: string, isChord: ChordTest): LineContent | null {
	const [, words, chords] = CHORDS_AFTER_WORDS.exec(text) ?? [];
	if (!chords || !areAllChords(chords) || areMostlyChords(looksOf(words), isChord)) return null;
	const looks = looksOf(chords);
	const areChords =
		looks.some(({ isSure }) => isSure) ||
		(looks.length > 1 && looks.every(({ word }) => /^[ae]$/i.test(word)));
	return areChords ? { words: tidyWords(words), chords } : null;
}

/** "G    Kettle on the sill". */
function readChordBeforeWords(text: string): LineContent | null {
	const [, chords = '', words] = CHORD_BEFORE_WORDS.exec(text) ?? [];
	const hasSureChord = (part: string): boolean =>
		looksOf(part).some(({ isSure, style }) => isSure && style);
	return hasSureChord(chords) && !hasSureChord(words)
		? { words: tidyWords(words), chords }
		: null;
}

/** "and then it goes G D Em" would lose its chords as words. */
function findChordsAmongWords(text: string, looks: readonly WordLook[]): LineContent | null {
	const isSureAt = (index: number): boolean =>
		looks[index]?.isSure && looks[index].style !== null;
	const startsRun = ({ word }: WordLook, index: number): boolean => {
		const next = looks[index + 1];
		if (!isSureAt(index) || !next || !isChordLike(next)) return false;
		const standsApart = text.includes(`  ${word}`) || text.includes(`\t${word}`);
		return standsApart || isSureAt(index + 1) || isSureAt(index + 2);
	};
	if (!looks.some(startsRun)) return null;
	const chords = looks.filter(
		(look, index) =>
			isChordLike(look) && look.word !== 'I' && [index - 1, index, index + 1].some(isSureAt),
	);
	const complaint = 'mixes chords with words. Give the chords a line of their own.';
	return {
		fault: fault(
			text,
			complaint,
			onlyChords(chords.map(({ word }) => word).join(' ')),
			asWords(text),
		),
	};
}

/** Such a line is read as chords, so that its odd word is named and the rest are not lost as words. */
function areMostlyChords(looks: readonly WordLook[], isChord: ChordTest): boolean {
	const chords = looks.filter(isChord);
	const others = looks.length - chords.length;
	if (chords.length === others) return looks[0]?.isSure && !looks[0].word.includes(' ');
	return (
		chords.length > others &&
		(chords.some(({ isSure }) => isSure) || chords.every(({ word }) => /^[A-Z\d]/.test(word)))
	);
}

export function sung(text: string): LineContent {
	const words = tidyWords(text);
	// "Twice" or "three times" may be sung, but "x2" is not.
	const count = /\s[([]?(?:[x×] ?\d|\d[x×])[)\]]?$/i.exec(words)?.[0];
	return { words, ...readTimes(count ?? '') };
}
