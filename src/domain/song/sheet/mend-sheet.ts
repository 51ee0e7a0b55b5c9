import type { Meaning } from '../../theory/typing/reading';
import { plainSymbols, splitLines } from '../../theory/typing/typed-text';
import { isChordLike, looksOf } from './lines/chord-looks';
import { asWords, onlyChords, type SheetLine } from './lines/sheet-line';
import type { SheetReading } from './read-sheet';

/** How a refused sheet can be put right where it went wrong. */
export interface Mending {
	/** The chord at fault, or else its whole line. */
	readonly part: string;
	/** The whole sheet with other text for that part. */
	readonly withPart: (text: string) => string;
	/** The whole sheet as it would read with each thing that the part may have meant. */
	readonly meanings: readonly Meaning[];
}

const LONGEST_PART = 200;

/** Finds text as a word of its own, however it was spaced. */
function finderOf(written: string): RegExp {
	const marks = [...written.slice(0, LONGEST_PART).replace(/\s/g, '')].map(
		(mark) => `\\u{${mark.codePointAt(0)?.toString(16)}}`,
	);
	return new RegExp(`(^|[^\\p{L}\\d#])${marks.join('[\\s,;]*')}(?![\\p{L}\\d#])`, 'gu');
}

/** Null where no one line is at fault. */
export function mendingOf(text: string, { lines, sheet }: SheetReading): Mending | null {
	const faulty = !sheet.ok && lines.find(({ number }) => number === sheet.line);
	if (!faulty) return null;
	const { written = '', meanings = [] } = sheet;
	const rewritten = (
		changes: readonly (readonly [line: number, text: string | undefined])[],
	): string => {
		const changed = new Map(changes);
		return splitLines(text)
			.map((old, index) => changed.get(index + 1) ?? old)
			.join('\n');
	};
	const withLine = (line: string): string => rewritten([[faulty.number, line]]);

	const finder = finderOf(written);
	const holding = (line: string): string | undefined =>
		[line, plainSymbols(line)].find((form) => form.search(finder) >= 0);
	if (!written || written.length > LONGEST_PART || !holding(faulty.text)) {
		return { part: faulty.text.trim(), withPart: withLine, meanings: [] };
	}

	// A chord is mistyped the same way in every verse, but a misplaced sign is wrong only here.
	const mended = lines.filter(
		(line) => line === faulty || (line.chords && /^[A-Z]/.test(written)),
	);
	const withPart = (part: string): string =>
		rewritten(
			mended.map((line) => [
				line.number,
				holding(line.text)?.replace(finder, (_, before: string) => before + part),
			]),
		);
	const offered = meanings.map(({ label, text: part }) => ({ label, text: withPart(part) }));
	const wholly =
		offered.length > 0 || looksOf(written).every(isChordLike)
			? []
			: waysToTake(faulty, lines.length > 1);
	return {
		part: written,
		withPart,
		meanings: [
			...offered,
			...wholly.map(({ label, text: line }) => ({ label, text: withLine(line) })),
		],
	};
}

/** A line with plain words among its chords loses those words, or in a longer sheet may be sung. */
function waysToTake({ text, unsorted, heading }: SheetLine, mayBeSung: boolean): Meaning[] {
	if (!unsorted || unsorted.length > LONGEST_PART || !looksOf(unsorted).some(isChordLike))
		return [];
	const chords = looksOf(unsorted)
		.filter((look) => !isChordLike(look))
		.reduce(
			(left, { word }) => left.replace(finderOf(word), '$1'),
			unsorted.replaceAll(', ', ' '),
		);
	const only = onlyChords(text.replace(unsorted, () => chords));
	return mayBeSung && !heading ? [only, asWords(text)] : [only];
}
