import { chordOn, chordPitchClasses, isDiatonic, type Chord } from '../theory/chord';
import { diatonicTriads } from '../theory/diatonic';
import {
	inScale,
	isMinorKey,
	scaleDegree,
	scaleSteps,
	type Key,
	type ScaleType,
} from '../theory/key';
import type { HalfBars } from './half-bars';

/**
 * Few hits are in a mode, so a mode plays those in major or minor degree for degree. Where that
 * gives a diminished or augmented chord, or one that has lost its pull, another degree stands in.
 * Degrees count from 1: in mixolydian, V becomes bVII.
 */
const STAND_INS: Partial<Record<ScaleType, Readonly<Record<number, number>>>> = {
	dorian: { 6: 4 },
	phrygian: { 5: 2 },
	lydian: { 4: 2 },
	mixolydian: { 3: 5, 5: 7 },
	'harmonic minor': { 2: 4, 3: 1, 7: 5 },
	'melodic minor': { 3: 1, 4: 2, 6: 4, 7: 5 },
};

/** The major or natural minor that is nearest to a key. */
export function plainKeyOf(key: Key): Key & { readonly scale: 'major' | 'minor' } {
	return { root: key.root, scale: isMinorKey(key) ? 'minor' : 'major' };
}

/** False for major and minor under any name. */
export function hasOwnNotes(key: Key): boolean {
	return scaleSteps(key.scale).some((step) => !inScale(key.root + step, plainKeyOf(key)));
}

/** Whether a progression sounds a note that sets the scale apart, such as dorian's sixth. */
export function soundsOwnNote(halves: HalfBars, key: Key): boolean {
	return halves.some((chord) =>
		chordPitchClasses(chord).some(
			(note) => inScale(note, key) && !inScale(note, plainKeyOf(key)),
		),
	);
}

/** A progression in C major or C minor, in another key. Null where it would lose a change of chord. */
export function intoKey(inC: HalfBars, key: Key): HalfBars | null {
	const moved = inC.map(({ root, quality }) => chordOn(root + key.root, quality));
	if (!hasOwnNotes(key)) return moved;
	const plain = plainKeyOf(key);
	const halves: Chord[] = [];
	for (const chord of moved) {
		const degree = scaleDegree(chord.root, plain) + 1;
		if (isDiatonic(chord, key)) halves.push(chord);
		else if (!isDiatonic(chord, plain) && degree !== 5) return null;
		else halves.push(diatonicTriads(key)[(STAND_INS[key.scale]?.[degree] ?? degree) - 1]);
	}
	const changesAt = (chords: HalfBars, half: number): boolean =>
		chords[half].root !== chords[half - 1]?.root;
	return halves.every((_, half) => changesAt(halves, half) === changesAt(moved, half))
		? halves
		: null;
}
