import type { Key } from '../../../theory/key';
import { plainTimes, splitTimes } from '../../../theory/typing/chart-marks';
import type { Fault, Meaning } from '../../../theory/typing/reading';
import { plainSymbols, quoted } from '../../../theory/typing/typed-text';
import type { Bpm } from '../../../units';
import { tidyLine } from '../../title';

/** What a sheet says about its song, as written: a tempo or time signature may be out of reach. */
export interface SongFacts {
	readonly title?: string;
	readonly key?: Key;
	readonly tempo?: Bpm;
	readonly timeSig?: string;
	readonly capo?: number;
}

export interface WrittenHeading {
	readonly name: string;
	readonly times: number;
	/** The length that it claims: "Bridge (8 bars)". */
	readonly bars?: number;
	/** The section whose chords it takes: "Solo: same as verse". */
	readonly like?: string;
	/** "Repeat chorus": the lines after it are not its own. */
	readonly isRecall?: boolean;
	/** ChordPro's start of a section, which a comment beside it often names as well. */
	readonly isDirective?: boolean;
}

/** What a line holds. One line may hold a heading, chords and words. */
export interface LineContent {
	readonly heading?: WrittenHeading;
	readonly endsSection?: boolean;
	readonly chords?: string;
	readonly words?: string;
	/** An "x2" on a line of its own or after words, for the heading or chords above it. */
	readonly times?: number;
	readonly facts?: SongFacts;
	readonly skipped?:
		'tablature' | 'strumming' | 'fingering' | 'list of chords' | 'remark' | 'jump';
	/** What the user must be told of how it was taken. */
	readonly notice?: string;
	readonly fault?: Fault;
	/** Chords or words: only the rest of the sheet can tell. */
	readonly unsorted?: string;
}

export interface SheetLine extends LineContent {
	/** Counted from 1. */
	readonly number: number;
	readonly text: string;
}

/** The same line, taken as something else. */
export function retaken({ number, text }: SheetLine, content: LineContent): SheetLine {
	return { number, text, ...content };
}

/** Makes the rest of its line words, whatever that looks like. */
export const WORDS_LABEL = 'Sing:';

export function asWords(line: string): Meaning {
	return { label: 'This line is words', text: `${WORDS_LABEL} ${line.trim()}` };
}

export function onlyChords(text: string): Meaning {
	return { label: 'Only its chords', text };
}

export function notFollowed(jump: string): string {
	return `${quoted(jump)} is not followed. Write a section’s heading to play it again.`;
}

/** A line that only says "x2". */
export function readTimes(line: string): LineContent | null {
	const { text, times } = splitTimes(plainTimes(plainSymbols(line)));
	return text === '' && times > 1 ? { times } : null;
}

/** Words without the spacing that only lined them up with chords. */
export function tidyWords(text: string): string {
	return tidyLine(text.replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g, ''));
}
