import { failure, success } from '../../result';
import type { ChartEntry } from '../../theory/chord';
import type { Key } from '../../theory/key';
import type { TimeSig } from '../../theory/meter';
import { joinBars } from '../../theory/typing/bar-timing';
import { readBars, tooManyBars } from '../../theory/typing/chart-reader';
import { countBars, unfold } from '../../theory/typing/chart-repeats';
import { notAChord } from '../../theory/typing/chord-reader';
import type { OpenHabit } from '../../theory/typing/habits';
import type { Attempt, Fault } from '../../theory/typing/reading';
import type { Beats } from '../../units';
import { looksOf } from './lines/chord-looks';
import { readLines } from './lines/read-lines';
import type { SheetLine } from './lines/sheet-line';
import { chordsPerBarIn, type SheetChoices } from './sheet-choices';
import { readForm } from './sheet-form';
import { refuseLength } from './sheet-length';
import { fillSections, playedSections, type SheetSection } from './sheet-sections';
import { groupStanzas } from './stanzas';
import { partUnheadedVerses } from './unheaded-verses';

const PORTUGUESE = /^\W*(?:tom ?:|refrão|primeira parte|introdução|capotraste|afinação)/im;

/** Where the sheet's bars are to go. */
export interface SheetTarget {
	readonly keyOn: (line: number) => Key;
	readonly timeSig: TimeSig;
	readonly maxBars: number;
	readonly firstBarBeats?: Beats;
}

export interface ChordSheet {
	readonly key: Key;
	readonly timeSig: TimeSig;
	readonly sections: readonly SheetSection[];
	/** What was left out or changed. */
	readonly notices: readonly string[];
	readonly openHabits: readonly OpenHabit[];
	/** Names the chords outside the catalogue, for which the sections hold the nearest. */
	readonly nearMiss: string | null;
}

export interface SheetReading<T extends ChordSheet = ChordSheet> {
	readonly lines: readonly SheetLine[];
	/** Also true of a sheet that is too long, which two chords a bar may make fit. */
	readonly isLoose: boolean;
	readonly sheet: Attempt<T>;
}

/** Reads a chord sheet line by line. `targetOf` may look at the lines, for the key that they give. */
export function readSheet(
	text: string,
	targetOf: (lines: readonly SheetLine[]) => SheetTarget,
	choices: SheetChoices,
): SheetReading {
	const tooLong = refuseLength(text);
	if (tooLong) return { lines: [], isLoose: false, sheet: tooLong };
	const lines = readLines(text);
	const refused = (fault: Fault, isLoose = false): SheetReading => {
		const place = fault.line && lines.length > 1 ? `Line ${fault.line}: ` : '';
		return { lines, isLoose, sheet: { ...fault, message: place + fault.message } };
	};
	const faulty = lines.find(({ fault }) => fault);
	if (faulty?.fault) return refused({ ...faulty.fault, line: faulty.number });

	const target = targetOf(lines);
	const form = readForm(partUnheadedVerses(groupStanzas(lines)), (name) => ({
		timeSig: target.timeSig,
		chordsPerBar: chordsPerBarIn(choices, name),
	}));
	if (!form.ok) return refused(form);
	const written = form.value.sections;
	if (written.length === 0) return refused(noChords(lines));
	const isLoose = written.some(({ chart }) => chart.isLoose);
	const length = written.reduce((sum, { chart, times }) => sum + countBars(chart) * times, 0);
	if (length > target.maxBars) return refused(tooManyBars(length, target.maxBars), isLoose);

	const read = readBars(
		written.flatMap(({ chart }) => unfold(chart)),
		{ ...target, habits: choices.habits, isPortuguese: PORTUGUESE.test(text.normalize('NFC')) },
	);
	if (!read.ok) return refused(read);
	const { bars, ...doubts } = read.value;
	const notices = [
		...form.value.notices,
		...lines.flatMap(({ number, notice }) => (notice ? `Line ${number}: ${notice}` : [])),
	];
	const sections = fillSections(written, bars, lines, notices);
	return {
		lines,
		isLoose,
		sheet: success({
			key: target.keyOn(0),
			timeSig: target.timeSig,
			sections,
			notices: [...new Set(notices)],
			...doubts,
		}),
	};
}

export function chartOfSheet({ sections }: Pick<ChordSheet, 'sections'>): ChartEntry[] {
	return joinBars(playedSections(sections).flatMap(({ bars }) => bars));
}

function noChords(lines: readonly SheetLine[]): Fault {
	const odd = lines.length === 1 && looksOf(lines[0].words ?? '').find(({ style }) => !style);
	if (odd) return notAChord(odd.word);
	return failure(
		`${lines.length > 1 || lines[0]?.words ? 'No line holds chords. ' : ''}Type some chords, such as C G Am F.`,
	);
}
