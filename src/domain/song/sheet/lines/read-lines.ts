import { splitLines } from '../../../theory/typing/typed-text';
import { looksOf } from './chord-looks';
import { CLOSES_TABLATURE, OPENS_TABLATURE } from './chordpro';
import { sortLine } from './chords-or-words';
import { readLine } from './read-line';
import { withOwnNames, withRehearsalMarks } from './section-marks';
import { retaken, type SheetLine } from './sheet-line';
import { stylesIn } from './sheet-styles';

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
		withoutChordLists,
		withRehearsalMarks,
		withOwnNames,
		withTitle,
	];
	return passes.reduce((read, pass) => pass(read), lines);
}

/** All that ChordPro marks as tablature, and "D D D D" under the word "Strumming". */
function withoutPlayingAids(lines: readonly SheetLine[]): SheetLine[] {
	let lastOfTablature = -1;
	return lines.map((line, index) => {
		if (line.skipped === 'tablature' && OPENS_TABLATURE.test(line.text)) {
			lastOfTablature = lines.findIndex(
				({ text }, later) => later > index && CLOSES_TABLATURE.test(text),
			);
		}
		if (index <= lastOfTablature) return retaken(line, { skipped: 'tablature' });
		const isStrummed =
			lines[index - 1]?.skipped === 'strumming' &&
			/^[\sD-]+$/.test(line.text) &&
			!/[DU↓]\W*$/.test(lines[index - 1].text);
		return isStrummed ? retaken(line, { skipped: 'strumming' }) : line;
	});
}

function sorted(lines: readonly SheetLine[]): SheetLine[] {
	// Whoever types one word means a chord, and is told if it is none.
	if (lines.length === 1 && /^\S+$/.test(lines[0].unsorted ?? ' ')) {
		return [{ ...lines[0], chords: lines[0].unsorted }];
	}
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
			return retaken(line, line.facts ? { facts: line.facts } : { skipped: 'note' });
		hasTitle = true;
		return retaken(line, {
			facts: { ...line.facts, title: line.words.replace(SITE_WORDS, '') },
		});
	});
}
