// The fields that the probe's questions and answers share. A field that cannot be read throws the
// message that a user would see, which the probe gives as that question's error.
import type { Result } from '@domain/result';
import type { SectionDraft } from '@domain/song/sections/sections';
import { readSheetAt } from '@domain/song/sheet/paste-sheet';
import { chartOfSheet, type ChordSheet, type SheetReading } from '@domain/song/sheet/read-sheet';
import { sectionDrafts } from '@domain/song/sheet/sheet-sections';
import type { ChartEntry, Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import type { TimeSig } from '@domain/theory/meter';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { qualityOf } from '@domain/theory/quality';
import { readChord } from '@domain/theory/typing/chord-reader';
import { readKey } from '@domain/theory/typing/key-reader';

const REST_SYMBOL = 'N.C.';

export function askedKey(field: unknown): Key {
	return accepted(readKey(textIn(field, 'a key, such as "A dorian"')));
}

export function askedChord(field: unknown, key: Key): Chord {
	return accepted(readChord(textIn(field, 'a chord, such as "G7"'), key));
}

/** Chords, and the sections that any headings and words make, as pasted at the start of a song. */
export function askedSheet(
	field: unknown,
	{ root, scale }: Key,
	timeSig: TimeSig = '4/4',
): { chart: ChartEntry[]; sections: SectionDraft[] } {
	const song = { keyRoot: root, scaleType: scale, timeSig };
	const sheet = acceptedSheet(readSheetAt(song, 0, askedText(field)));
	return { chart: chartOfSheet(sheet), sections: sectionDrafts(sheet.sections) };
}

export function askedChart(field: unknown, key: Key, timeSig?: TimeSig): ChartEntry[] {
	return askedSheet(field, key, timeSig).chart;
}

export function askedText(field: unknown): string {
	return textIn(field, 'chords, such as "C G Am F"');
}

/** A user may agree to the nearest chords, but here there is nobody to ask. */
export function acceptedSheet<T extends ChordSheet>(reading: SheetReading<T>): T {
	const sheet = accepted(reading.sheet);
	if (sheet.nearMiss) throw new Error(sheet.nearMiss);
	return sheet;
}

export function chordAnswer(chord: Chord, key: Key): object {
	const { intervals } = qualityOf(chord.quality);
	return { symbol: chordSymbol(chord, key), root: chord.root, intervals, bass: chord.bass };
}

export function chartAnswer(chart: readonly ChartEntry[], key: Key): object[] {
	return chart.map(({ chord, beats }) => ({
		...(chord ? chordAnswer(chord, key) : { symbol: REST_SYMBOL }),
		beats,
	}));
}

export function accepted<T>(result: Result<T>): T {
	if (!result.ok) throw new Error(result.message);
	return result.value;
}

function textIn(field: unknown, needed: string): string {
	if (typeof field !== 'string') throw new Error(`The question needs ${needed}.`);
	return field;
}
