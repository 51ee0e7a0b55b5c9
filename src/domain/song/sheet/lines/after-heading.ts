import { plainTimes } from '../../../theory/typing/chart-marks';
import { areAllChords } from './chord-looks';
import { SECTION_WORD } from '../../sections/section-names';
import type { WrittenHeading, LineContent } from './sheet-line';

/** "same as verse 1", "(over the chorus)", "(verse chords)". */
const LIKE_ANOTHER = new RegExp(
	`^\\(?(?=.*(?:same|over|chords))(?:(?:same|chords|as|over|the) )*((?:${SECTION_WORD})(?: \\d)?)(?: chords)?\\)?`,
	'iu',
);
const LENGTH = /^\(?(\d+) (?:bars|measures)\)?/i;
const TIMES = /^\s* x(\d+)\b/;
/** "(softly)", or where the section starts in a recording. */
const REMARK = /^(?:\([^()\d]*\)|[([]?\d\d?:\d\d[)\]]?)/;
const SEPARATOR = /^(?:[\s:.,=)-]|(?:is|goes) (?=[A-G]))+/;

/** Reads what follows a section's name: how often, how long and like what it is, then its own chords or words. */
export function readAfterName(heading: WrittenHeading, written: string): LineContent {
	const text = written.replace(SEPARATOR, '');
	const goOn = (change: Partial<WrittenHeading>, rest: string): LineContent =>
		readAfterName({ ...heading, ...change }, rest);

	// "Chorus (repeat)" is that chorus once more, and not twice.
	if (/^\(?repeat\)?$/i.test(text)) return { heading };
	const counted = plainTimes(text);
	const times = TIMES.exec(counted);
	if (times) return goOn({ times: Number(times[1]) }, counted.slice(times[0].length));
	const length = LENGTH.exec(text);
	if (length) return goOn({ bars: Number(length[1]) }, text.slice(length[0].length));
	const like = LIKE_ANOTHER.exec(text);
	if (like) return goOn({ like: like[1] }, text.slice(like[0].length));
	const remark = REMARK.exec(text)?.[0];
	if (remark && !areAllChords(remark)) return goOn({}, text.slice(remark.length));

	return text === '' ? { heading } : { heading: { ...heading, isRecall: false }, unsorted: text };
}

/** Stricter than for a whole line, since "Break a leg" and "Solo I go" start as chords might. */
export function startsWithChords(text: string): boolean {
	if (/^[[|]/.test(text) || (/[\dA-G]/.test(text) && areAllChords(text))) return true;
	const isEverydayWord = /^[a-z]+$|^I\b(?![ -]+[ivIV])/.test(text);
	return !isEverydayWord && areAllChords(text.split(' ').slice(0, 2).join(' '));
}
