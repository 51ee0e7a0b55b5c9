import { memoise } from '@domain/memoise';
import type { Chord } from '@domain/theory/chord';
import { QUALITIES } from '@domain/theory/quality';
import type { Semitones } from '@domain/units';
import type { CorpusChord } from './harte-chord';

const qualityNamed = memoise(
	(notes: readonly Semitones[]): string | undefined =>
		QUALITIES.find(
			({ intervals }) =>
				intervals.length === notes.length &&
				intervals.every((interval) => notes.includes(interval % 12)),
		)?.name,
	String,
);

/** The app's chord with the same notes, in C. Null for a lone bass note and other rarities. */
export function bundledChord({ root, intervals, bass }: CorpusChord): Chord | null {
	const quality = qualityNamed(intervals);
	return quality === undefined ? null : { root, quality, bass };
}
