import { effortOf } from '@domain/fingering/effort';
import {
	FRETTED_INSTRUMENTS,
	soundedPitches,
	writeFingering,
	type Fingering,
	type FrettedInstrument,
} from '@domain/fingering/fingering';
import { candidateOf, firstMatch } from '@domain/fingering/matching';
import { range } from '@domain/numbers';
import { chordOn, withBass } from '@domain/theory/chord';
import { QUALITIES } from '@domain/theory/quality';
import type { Pitch } from '@domain/units';
import { OPEN_SLASHES } from './open-slashes';
import { readLibrary, type ListedFingering } from './read-library';
import { TAUGHT } from './taught';

export const TABLE_FILE = 'assets/data/fingerings.json';

/** In units of effort: a usual or a fuller shape beats one that is only a little easier. */
const UNUSUAL = 2;
const SILENT_STRING = 1.7;

const EVERY_CHORD = range(0, 12).flatMap((root) =>
	QUALITIES.flatMap(({ name }) =>
		range(0, 12).map((bass) => withBass(chordOn(root, name), bass)),
	),
);

function onStrings(listed: ListedFingering, from: number, to: number): ListedFingering {
	const isKept = (string: number): boolean => string >= from && string < to;
	return {
		...listed,
		frets: listed.frets.map((fret, string) => (isKept(string) ? fret : null)),
		fingers: listed.fingers.map((finger, string) => (isKept(string) ? finger : 0)),
	};
}

/**
 * A shape on four strings or more, since a guitarist skips low ones to reach the right bass. A
 * power chord, which the library lacks, is two or three strings of a full one.
 */
function waysToStrum(listed: ListedFingering, instrument: FrettedInstrument): ListedFingering[] {
	const strings = listed.frets.length;
	const pitches = (part: Fingering): Pitch[] => soundedPitches(part, instrument);
	const full = range(0, strings)
		.map((from) => onStrings(listed, from, strings))
		.filter((part) => pitches(part).length >= 4);
	const bare = range(0, strings)
		.flatMap((from) => [2, 3].map((count) => onStrings(listed, from, from + count)))
		.filter((part) => new Set(pitches(part).map((pitch) => pitch % 12)).size === 2);
	return [...full, ...bare];
}

function ranking(fingering: ListedFingering): { lesson: number; cost: number } {
	const lesson = TAUGHT.indexOf(writeFingering(fingering).split(' ')[0]);
	const silent = fingering.frets.filter((fret) => fret === null).length;
	return {
		lesson: lesson < 0 ? TAUGHT.length : lesson,
		cost: effortOf(fingering) + SILENT_STRING * silent + (fingering.isUsual ? 0 : UNUSUAL),
	};
}

/** Best first, and only those that some chord shows. */
function shownFingerings(instrument: FrettedInstrument): string[] {
	const added = instrument === 'guitar' ? OPEN_SLASHES : [];
	const ranked = readLibrary(instrument)
		.flatMap((listed) => waysToStrum(listed, instrument))
		.concat(added.map((fingering) => ({ ...fingering, isUsual: false })))
		.map((fingering) => ({ fingering, ...ranking(fingering) }))
		.sort((a, b) => a.lesson - b.lesson || a.cost - b.cost)
		.map(({ fingering }) => fingering);
	const candidates = ranked.map((fingering) => candidateOf(fingering, instrument));
	const shown = new Set(EVERY_CHORD.map((chord) => firstMatch(chord, instrument, candidates)));
	return ranked.filter((fingering) => shown.has(fingering)).map(writeFingering);
}

export function fingeringTable(): Record<string, string[]> {
	return Object.fromEntries(FRETTED_INSTRUMENTS.map((name) => [name, shownFingerings(name)]));
}
