import { quoted } from '../../../theory/typing/typed-text';
import { CLOSES_TABLATURE, OPENS_TABLATURE } from './chordpro';
import { retaken, tidyWords, type SheetLine } from './sheet-line';

const ONLY_DOWNSTROKES = /^[\sD-]+$/;
const PLAIN_SENTENCE = /^\p{L}[\p{L}\d ,'’-]* \p{Ll}{2,}$/u;
const ONE_WORD = /^\p{L}\p{Ll}+$/u;
const COLUMN_OF_CHORDS = /(?:\t|\s\s)[A-H]/;

const awaitsWords = (line?: SheetLine): boolean => Boolean(line?.chords && !line.words);

/** All that ChordPro marks as tablature, and "D D D D" under the word "Strumming" or over its count. */
export function withoutPlayingAids(lines: readonly SheetLine[]): SheetLine[] {
	let lastOfTablature = -1;
	const tellsOfStrokes = (line: SheetLine | undefined, shape: RegExp): boolean =>
		line?.skipped === 'strumming' && shape.test(line.text);
	return lines.map((line, index) => {
		if (line.skipped === 'tablature' && OPENS_TABLATURE.test(line.text)) {
			lastOfTablature = lines.findIndex(
				({ text }, later) => later > index && CLOSES_TABLATURE.test(text),
			);
		}
		if (index <= lastOfTablature) return retaken(line, { skipped: 'tablature' });
		const isStrummed =
			ONLY_DOWNSTROKES.test(line.text) &&
			(tellsOfStrokes(lines[index - 1], /^(?!.*[DU↓]\W*$)/) ||
				tellsOfStrokes(lines[index + 1], /^\s*1/));
		return isStrummed ? retaken(line, { skipped: 'strumming' }) : line;
	});
}

/** "Music by the river" looks like a credit, but under its chords it is sung. */
export function withSungAsides(lines: readonly SheetLine[]): SheetLine[] {
	return lines.map((line, index) => {
		if (line.skipped !== 'remark' && line.skipped !== 'strumming') return line;
		const [above, below] = [lines[index - 1], lines[index + 1]];
		const words = tidyWords(line.text);
		const isInVerse = awaitsWords(above) && !above.heading && (below?.chords ?? below?.heading);
		return isInVerse && PLAIN_SENTENCE.test(words) ? retaken(line, { words }) : line;
	});
}

/** Where every other heading has brackets or a colon, a bare "End" under its chords is sung. */
export function withSungHeadings(lines: readonly SheetLine[]): SheetLine[] {
	const isUnderChords = (line: SheetLine, above?: SheetLine): boolean =>
		awaitsWords(above) && !above?.heading && above?.number === line.number - 1;
	const headings = lines.filter(({ heading }) => heading);
	const sung = lines.filter(
		(line, index) =>
			line.heading &&
			ONE_WORD.test(tidyWords(line.text)) &&
			isUnderChords(line, lines[index - 1]),
	);
	const others = headings.filter((line) => !sung.includes(line));
	if (
		others.length < 2 ||
		others.some(({ text }) => !/[[{:]/.test(text)) ||
		!lines.some(({ words }) => words)
	)
		return [...lines];
	return lines.map((line) => {
		if (!sung.includes(line)) return line;
		const words = tidyWords(line.text);
		return retaken(line, {
			words,
			notice: `${quoted(words)} is taken as sung. Write [${words}] for a heading.`,
		});
	});
}

/** Where a sheet sets its chords over words, a sentence that names chords is only advice. */
export function withoutAdvice(lines: readonly SheetLine[]): SheetLine[] {
	const isLaidOut = lines.some(
		({ words, chords }, index) => words && (chords ?? awaitsWords(lines[index - 1])),
	);
	return lines.map((line) => {
		const { fault, unsorted, heading } = line;
		if (!isLaidOut || !fault || !unsorted || heading || COLUMN_OF_CHORDS.test(unsorted))
			return line;
		const notice = `${quoted(unsorted)} is taken as a note, so its chords are not played.`;
		return retaken(line, { skipped: 'remark', notice });
	});
}
