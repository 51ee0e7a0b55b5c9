import { range } from '../numbers';
import {
	chordId,
	chordOn,
	chordPitchClasses,
	isDiatonic,
	withBass,
	type Chord,
} from '../theory/chord';
import { plainTriad, sameTriad, triadOf, type Triad } from '../theory/chord-shape';
import { diatonicTriads } from '../theory/diatonic';
import { answerTo } from './answers';
import { lineChords } from './lines';
import { isModal } from './mode';
import type { LeadUp } from './place';

/** The everyday ways to play a triad. A song's own ways are offered too. */
const USUAL_QUALITIES: Readonly<Partial<Record<Triad, readonly string[]>>> = {
	maj: ['7', 'maj7', '6', '9', 'maj9', 'add9', '7b9'],
	m: ['m7', 'm6', 'm9'],
	dim: ['m7b5', 'dim7'],
	sus4: ['7sus4', '9sus4'],
};

function distinct(chords: readonly Chord[]): Chord[] {
	return [...new Map(chords.map((chord) => [chordId(chord), chord])).values()];
}

function askedFor({ key, before }: LeadUp): Chord[] {
	return before.slice(-1).flatMap((last) => answerTo(last, key) ?? []);
}

/**
 * A mode is offered its own triads, those that the song has used and the one that its last chord
 * asks for; major and minor, any. The last triad comes again only to carry a line on.
 */
export function triadsAfter(leadUp: LeadUp): Chord[] {
	const { key, before } = leadUp;
	const last = before.at(-1);
	const qualities = ['maj', 'm', 'sus4', last?.quality === '5' ? '5' : 'dim'];
	const outside = isModal(key)
		? askedFor(leadUp).map(plainTriad)
		: range(0, 12).flatMap((step) =>
				qualities.map((quality) => chordOn(key.root + step, quality)),
			);
	const triads = distinct([...diatonicTriads(key), ...before.map(plainTriad), ...outside]);
	const movesOn = last && lineChords(before).length === 0;
	return movesOn ? triads.filter((triad) => !sameTriad(triad, last)) : triads;
}

export function formsOf(triad: Chord, leadUp: LeadUp): Chord[] {
	const { key, before } = leadUp;
	const last = before.at(-1);
	if (last && sameTriad(triad, last)) return lineChords(before);
	const richer = (USUAL_QUALITIES[triadOf(triad.quality)] ?? [])
		.map((quality) => chordOn(triad.root, quality))
		.filter((chord) => !isModal(key) || isDiatonic(chord, key));
	return distinct([
		...chordPitchClasses(triad).map((note) => withBass(triad, note)),
		...richer,
		...[...before, ...askedFor(leadUp)]
			.filter((chord) => sameTriad(chord, triad))
			.flatMap((chord) => [withBass(chord, null), withBass(chord, chord.bass)]),
	]);
}
