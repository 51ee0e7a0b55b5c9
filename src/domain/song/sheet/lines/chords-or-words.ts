import { plainTimes, splitTimes } from '../../../theory/typing/chart-marks';
import { fault } from '../../../theory/typing/reading';
import { plainSymbols } from '../../../theory/typing/typed-text';
import { areAllChords, looksOf, type ChordStyle, type Look } from './chord-looks';
import { asWords, tidyWords, type LineContent } from './sheet-line';

const CHORDS_AFTER_WORDS = /^(.*?[^\s|])(?:\t|\s\s)\s*(\S.*)$/;
const CHANT = /^(?:[FL]a\W+la|Do\W+do|A\W+a)\b/;
export const ONLY_MARKS = /^(?=.*[|%/])[\s|:%/.,-]*(\(?x ?\d\)?)?$/;

/** The ways in which a sheet writes its chords, learnt from the lines that can be nothing else. */
export function stylesIn(texts: readonly string[]): Set<ChordStyle | null> {
	const lines = texts.map(looksOf).filter((looks) => looks.length > 0);
	const shaped = lines.filter((looks) => looks.every(({ style, isSure }) => style || isSure));
	const sure = shaped.filter((looks) => looks.some(({ isSure }) => isSure));
	const uniform = shaped.filter((looks) => {
		const distinct = new Set(looks.map(({ word }) => word.toLowerCase())).size;
		const styles = new Set(
			looks.map(({ style }) => (distinct > 2 ? style?.replace('small ', '') : style)),
		);
		return styles.size === 1 && (distinct > 1 || shaped.length === lines.length);
	});
	// "1 2 3 4" or "Do Re Mi" may be sung, but not where no other line has chords, or none has words.
	const telling = sure.length > 0 && shaped.length < lines.length ? sure : [...sure, ...uniform];
	return new Set(['letters', ...telling.flat().flatMap(({ style }) => style ?? [])]);
}

export function sortLine(text: string, styles: ReadonlySet<ChordStyle | null>): LineContent {
	const isChord = ({ style, isSure }: Look): boolean => isSure || styles.has(style);
	const looks = looksOf(text);
	if (looks.length === 0)
		return ONLY_MARKS.test(plainSymbols(text)) ? { chords: text } : { skipped: 'note' };
	if (looks.every(isChord)) {
		const isChant = !looks.some(({ isSure }) => isSure) && CHANT.test(text);
		return isChant ? sung(text) : { chords: text };
	}

	// Polish and Czech songbooks put a line's chords after its words.
	const [, words, after] = CHORDS_AFTER_WORDS.exec(text) ?? [];
	const trailing = after ? looksOf(after) : [];
	if (
		trailing.some(({ isSure }) => isSure) &&
		areAllChords(after) &&
		!areMostlyChords(looksOf(words), isChord) &&
		!words.includes('|')
	) {
		return { words: tidyWords(words), chords: after };
	}
	const isBarred =
		text.includes('|') && 2 * looks.filter(({ style }) => style).length >= looks.length;
	if (isBarred || areMostlyChords(looks, isChord)) return { chords: text };

	const isSure = (index: number): boolean => looks[index]?.isSure && looks[index].style !== null;
	if (
		!looks.some(
			(_, index) =>
				isSure(index) &&
				(isSure(index + 1) || (isSure(index + 2) && isChord(looks[index + 1]))),
		)
	) {
		return sung(text);
	}
	const chords = looks.filter(
		(look, index) => isChord(look) && [index - 1, index, index + 1].some(isSure),
	);
	const only = { label: 'Only its chords', text: chords.map(({ word }) => word).join(' ') };
	return {
		fault: fault(
			text,
			'mixes chords with words. Give the chords a line of their own.',
			only,
			asWords(text),
		),
	};
}

/** Such a line is read as chords, so that its odd word is named and the rest are not lost as words. */
function areMostlyChords(looks: readonly Look[], isChord: (look: Look) => boolean): boolean {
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
	return count ? { words, times: splitTimes(plainTimes(plainSymbols(count))).times } : { words };
}
