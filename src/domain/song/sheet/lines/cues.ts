import { isChordLike, looksOf } from './chord-looks';
import { notFollowed, type LineContent } from './sheet-line';

const CUE =
	/\(?\b(?:(?:riff|fill|lick)(?: ?\d)?|palm mut\w+|let (?:it )?ring|(?:repeat (?:and|to|until|&) )?fade(?: ?out)?|(?:single|one) strum|strum once|hold|stop|pause|fine|r(?:it|all)\.|etc\.?)\)?(?=[\s|]|$)/gi;
const JUMP = /\(?\b(?:d\. ?[cs]\.|da capo|dal segno|to coda)[^|]*$/i;

/** Chords with a word to the player beside them: "G D let ring". Null for any other line. */
export function readCuedChords(text: string): LineContent | null {
	const chords = text.replace(JUMP, '').replace(CUE, '');
	const looks = chords === text ? [] : looksOf(chords);
	// "A stop" is sung.
	const isSung = !looks.some(
		({ isSure, style }, index) => isSure || (index > 0 && style === 'letters'),
	);
	if (isSung || !looks.every(isChordLike)) return null;
	const jump = JUMP.exec(text)?.[0];
	return jump ? { chords, notice: notFollowed(jump) } : { chords };
}
