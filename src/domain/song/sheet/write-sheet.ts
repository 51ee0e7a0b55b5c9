import { range } from '../../numbers';
import { keyName } from '../../theory/key';
import { METERS } from '../../theory/meter';
import { chordSymbol } from '../../theory/naming/spelling';
import { HOLD } from '../../theory/typing/chart-words';
import { splitLines } from '../../theory/typing/typed-text';
import { blocksIn } from '../blocks';
import {
	allBars,
	keyOf,
	MIN_CHORD_BEATS,
	spanOfBar,
	type BarRange,
	type Section,
	type Song,
} from '../song';
import { isChordLike, looksOf } from './lines/chord-looks';
import { readLines } from './lines/read-lines';
import { tidyWords, WORDS_LABEL, type SheetLine } from './lines/sheet-line';

const BARS_IN_ROW = 4;
const REST = 'N.C.';

/** A song as a plain-text chord sheet. Pasted back, it gives the same chords, lengths, sections and words. */
export function writeSheet(song: Song): string {
	const facts = `Key: ${keyName(keyOf(song))} · Tempo: ${song.tempo} BPM · Time: ${song.timeSig}`;
	const body =
		song.sections.length > 0
			? song.sections.map((section) => sectionLines(song, section))
			: [barRows(song, allBars(song))];
	return `${[[titleLine(song.title), facts], ...body].map((lines) => lines.join('\n')).join('\n\n')}\n`;
}

function sectionLines(song: Song, section: Section): string[] {
	const words = splitLines(section.words)
		.map(tidyWords)
		.map(wordsLine)
		.join('\n')
		.replace(/\n{3,}/g, '\n\n')
		.trim();
	return [headingLine(section.name), ...barRows(song, section), ...(words ? [words] : [])];
}

/** Four bars a row, with their bar lines one above another. */
function barRows(song: Song, { fromBar, toBar }: BarRange): string[] {
	const bars = range(fromBar, toBar).map((bar) => barText(song, bar));
	const widths = range(0, BARS_IN_ROW).map((column) =>
		Math.max(...bars.map((bar, index) => (index % BARS_IN_ROW === column ? bar.length : 0))),
	);
	return range(0, Math.ceil(bars.length / BARS_IN_ROW)).map((row) => {
		const cells = bars.slice(row * BARS_IN_ROW, (row + 1) * BARS_IN_ROW);
		return `| ${cells.map((bar, column) => bar.padEnd(widths[column])).join(' | ')} |`;
	});
}

/** The bar in as few equal shares as show where each chord starts: "C G", or "C / / G". */
function barText(song: Song, bar: number): string {
	const span = spanOfBar(song, bar);
	const names = new Map(
		blocksIn(song, span)
			.filter(({ startBeat }) => startBeat >= span.startBeat)
			.map(({ startBeat, chord }) => [
				startBeat - span.startBeat,
				chord ? chordSymbol(chord, keyOf(song)) : REST,
			]),
	);
	const { barBeats, pulseBeats, strongBeats } = METERS[song.timeSig];
	const share =
		[barBeats, barBeats / strongBeats.length, pulseBeats].find((beats) =>
			[...names.keys()].every((beat) => beat % beats === 0),
		) ?? MIN_CHORD_BEATS;
	return range(0, barBeats / share)
		.map((place) => names.get(place * share) ?? HOLD)
		.join(' ');
}

/** How a line would be taken between two others. What would be misread gets a label or quotes. */
function takenAs(above: string, line: string): Partial<SheetLine> {
	return readLines(`${above}\n${line}\n| C |`).find(({ number }) => number === 2) ?? {};
}

function titleLine(title: string): string {
	const isPlain = isProse(title) && takenAs('', title).facts?.title === title;
	return isPlain ? title : `Title: ${title}`;
}

function headingLine(name: string): string {
	const { heading } = takenAs('| C |', `[${name}]`);
	return heading?.name === name && !heading.isRecall ? `[${name}]` : `["${name}"]`;
}

function wordsLine(line: string): string {
	const { words, chords, times, heading, facts } = takenAs('| C |', line);
	const isPlain = isProse(line) && words === line && !(chords ?? times ?? heading ?? facts);
	return isPlain || line === '' ? line : `${WORDS_LABEL} ${line}`;
}

/** Whether "A la" is chords depends on the rest of the sheet. With most words no chords, it cannot be. */
function isProse(line: string): boolean {
	const looks = looksOf(line);
	const chords = looks.filter(isChordLike);
	return 2 * chords.length + Number(looks[0]?.isSure) <= looks.length;
}
