import { areAllChords, looksOf } from './chord-looks';
import { ONLY_MARKS, sung } from './chords-or-words';
import type { LineContent } from './sheet-line';

const BRACKETS = /([[［][^[\]［］]{1,24}[\]］]|[(<{][A-H][^\s()<>{}]{0,12}[)>}])/;
/** Beside other chords, a short name in square brackets is meant as one too, and so is reported. */
const MEANT_AS_CHORD = /^\[[A-Z]\S{0,3}\]$/;

/** "[G]Kettle on the [D]sill", or the same with other brackets. Null for a line with no such chord. */
export function readInlineChords(text: string): LineContent | null {
	const pieces = text.split(BRACKETS).map((piece, index) => {
		const inside = piece.slice(1, -1);
		const isChord = index % 2 === 1 && (areAllChords(inside) || ONLY_MARKS.test(inside));
		return { piece, isChord, chord: isChord || MEANT_AS_CHORD.test(piece) ? inside : null };
	});
	if (!pieces.some(({ isChord }) => isChord)) return null;
	const words = pieces
		.map(({ piece, chord }) => (chord || piece.startsWith('[*') ? '' : piece))
		.join('');
	if (areAllChords(words) && !/\]\p{L}/u.test(text)) return null;
	if (looksOf(words).length === 0) {
		return { chords: pieces.map(({ piece, chord }) => chord ?? piece).join(' ') };
	}
	const chords = pieces.map(({ piece, chord }) => chord ?? barLinesIn(piece));
	return { chords: chords.join(' '), ...sung(words.replaceAll('|', '')) };
}

/** A bar that starts on a word, with no chord of its own, holds the chord before it. */
function barLinesIn(words: string): string {
	const [, ...bars] = words.split(/\|+/);
	return bars.map((start) => (start.trim() ? '| /' : '|')).join(' ');
}
