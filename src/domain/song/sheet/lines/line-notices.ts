import { quoted } from '../../../theory/typing/typed-text';
import type { SheetLine } from './sheet-line';

const OTHER_PITCH =
	/transpose\W*[1-9]|(?:step|tone)s? (?:down|lower)|tuned? down|tuning\W*(?:E[b♭]|D[#♯]|D\W*G\W*C)/i;
const ROUND_BRACKETS = /\([A-H]\p{L}*\)/u;

/** Says so wherever a line may have been meant otherwise than it was taken. */
export function withNotices(lines: readonly SheetLine[]): SheetLine[] {
	const sung = lines.filter(({ words }) => words);
	const setsChordsInWords = 2 * sung.filter(({ chords }) => chords).length > sung.length;
	return lines.map((line) => {
		const { text, words, chords, skipped } = line;
		if (skipped === 'remark' && OTHER_PITCH.test(text))
			return {
				...line,
				notice: `${quoted(text.trim())} is not followed, so the chords sound as written.`,
			};
		const bracketed = !setsChordsInWords && words && chords && ROUND_BRACKETS.exec(text)?.[0];
		return bracketed && !words.includes(bracketed)
			? { ...line, notice: `${quoted(bracketed)} is taken as a chord, not as a word.` }
			: line;
	});
}
