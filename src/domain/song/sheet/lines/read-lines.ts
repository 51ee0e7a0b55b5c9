import { splitLines } from '../../../theory/typing/typed-text';
import { looksOf } from './chord-looks';
import { sortLine } from './chords-or-words';
import { withNotices } from './line-notices';
import { readLine } from './read-line';
import { withOwnNames, withRehearsalMarks } from './section-marks';
import { retaken, type SheetLine } from './sheet-line';
import { stylesIn } from './sheet-styles';
import {
	withoutAdvice,
	withoutPlayingAids,
	withSungAsides,
	withSungHeadings,
} from './surroundings';

const CHORD_LIST =
	/^[\s[#*]*(?:chords?|acordes|accords|accordi|akkorde)(?: used| needed)?\s*(?:\]|:|$)/i;
const SITE_WORDS =
	/^#+ |\*\*|\s(?:- )?(?:(?:guitar|ukulele|piano) )?(?:chords|tabs?|acordes|cifra)(?: by .*)?$/gi;

/** Every line of a sheet that is not blank, with how it is taken. */
export function readLines(text: string): SheetLine[] {
	const lines = splitLines(text.normalize('NFC')).flatMap((line, index): SheetLine[] => {
		const content = readLine(line);
		return Object.keys(content).length > 0
			? [{ number: index + 1, text: line, ...content }]
			: [];
	});
	const passes = [
		withoutPlayingAids,
		sorted,
		withoutAdvice,
		withoutChordLists,
		withSungAsides,
		withSungHeadings,
		withRehearsalMarks,
		withOwnNames,
		withTitle,
		withNotices,
	];
	return passes.reduce((read, pass) => pass(read), lines);
}

function sorted(lines: readonly SheetLine[]): SheetLine[] {
	// Whoever types one word means a chord, even by 3/4, and is told if it is none.
	const [only] = lines;
	const typed = lines.length === 1 && (only.facts?.timeSig ? only.text.trim() : only.unsorted);
	if (typed && !/\s/.test(typed))
		return [only.unsorted ? { ...only, chords: typed } : retaken(only, { chords: typed })];
	const styles = stylesIn(
		lines.flatMap(({ unsorted, chords, words }) => [unsorted ?? chords ?? '', words ?? '']),
	);
	return lines.map((line) =>
		line.unsorted ? { ...line, ...sortLine(line.unsorted, styles) } : line,
	);
}

/** Chord sites list a song's chords before it. Chords that come nowhere else are the song. */
function withoutChordLists(lines: readonly SheetLine[]): SheetLine[] {
	const label = lines.findIndex(({ text }) => CHORD_LIST.test(text));
	if (label < 0) return [...lines];
	const namesIn = (some: readonly SheetLine[]): string[] =>
		some.flatMap(({ chords }) => looksOf(chords ?? '').map(({ word }) => word));
	const isListed = (line?: SheetLine, next?: SheetLine): boolean =>
		Boolean(line?.chords && !line.heading && !line.words && !next?.words);
	let end = label + 1;
	while (!lines[label].chords && isListed(lines[end], lines[end + 1])) end += 1;

	const listed = namesIn(lines.slice(label, end));
	const played = new Set(namesIn(lines.slice(end)));
	const isList =
		played.size > 0 &&
		new Set(listed).size === listed.length &&
		2 * listed.filter((name) => played.has(name)).length >= listed.length;
	return lines.map((line, index) => {
		if (index === label && line.chords && !isList)
			return retaken(line, { chords: line.chords });
		return index === label || (isList && index > label && index < end)
			? retaken(line, { skipped: 'list of chords' })
			: line;
	});
}

/** The first words above the music are its title, and any others there are credits. */
function withTitle(lines: readonly SheetLine[]): SheetLine[] {
	const music = lines.findIndex(({ chords, heading, fault }) => chords ?? heading ?? fault);
	let hasTitle = lines.some(({ facts }) => facts?.title);
	return lines.map((line, index) => {
		if (index >= music || !line.words || !line.unsorted) return line;
		if (hasTitle)
			return retaken(line, line.facts ? { facts: line.facts } : { skipped: 'remark' });
		hasTitle = true;
		return retaken(line, {
			facts: { ...line.facts, title: line.words.replace(SITE_WORDS, '') },
		});
	});
}
