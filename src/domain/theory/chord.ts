import { modulo } from '../numbers';
import type { Beats, PitchClass, Semitones } from '../units';
import { inScale, type Key } from './key';
import { qualityOf, soundedIntervals } from './quality';

export interface Chord {
	readonly root: PitchClass;
	readonly quality: string;
	/** The note after the slash; null leaves the root in the bass. */
	readonly bass: PitchClass | null;
}

/** A chord, or a rest, and how long it lasts. */
export interface ChartEntry {
	readonly chord: Chord | null;
	readonly beats: Beats;
}

export function chartBeats(chart: readonly Pick<ChartEntry, 'beats'>[]): Beats {
	return chart.reduce((sum, { beats }) => sum + beats, 0);
}

/** A chord with its root in the bass. The root may lie in any octave. */
export function chordOn(root: Semitones, quality: string): Chord {
	return { root: modulo(root, 12), quality, bass: null };
}

export function withBass({ root, quality }: Chord, bass: PitchClass | null): Chord {
	return { root, quality, bass: bass === root ? null : bass };
}

export function transposeChord<T extends Chord>(chord: T, by: Semitones): T {
	const bass = chord.bass === null ? null : modulo(chord.bass + by, 12);
	return { ...chord, root: modulo(chord.root + by, 12), bass };
}

/** The same text for the same chord, for use in a Map or as a list key. */
export function chordId(chord: Chord): string {
	return `${chord.root} ${chord.quality} ${bassOf(chord)}`;
}

export function bassOf(chord: Chord): PitchClass {
	return chord.bass ?? chord.root;
}

/** How far the root of `to` lies above that of `from`. A key's root is its tonic. */
export function rootInterval(from: Chord | Key, to: Chord): Semitones {
	return modulo(to.root - from.root, 12);
}

/** The chord's notes from the root up, then a slash bass that is not one of them. */
export function chordPitchClasses(chord: Chord): PitchClass[] {
	const notes = qualityOf(chord.quality).intervals.map((step) => (chord.root + step) % 12);
	return chord.bass === null || notes.includes(chord.bass) ? notes : [...notes, chord.bass];
}

export function isDiatonic(chord: Chord, key: Key): boolean {
	return chordPitchClasses(chord).every((note) => inScale(note, key));
}

export function sameChord(a: Chord, b: Chord): boolean {
	return a.root === b.root && a.quality === b.quality && bassOf(a) === bassOf(b);
}

/** C C F F C is C F C. */
export function withoutRepeats(chords: readonly Chord[]): Chord[] {
	return chords.filter((chord, index) => index === 0 || !sameChord(chord, chords[index - 1]));
}

/** The same notes over the same bass, whatever the names: G11 and G9sus4, or C6 and Am7/C. */
export function soundsSame(a: Chord, b: Chord): boolean {
	return bassOf(a) === bassOf(b) && soundedBits(a) === soundedBits(b);
}

function soundedBits(chord: Chord): number {
	return soundedIntervals(chord.quality).reduce(
		(bits, interval) => bits | (1 << ((chord.root + interval) % 12)),
		1 << bassOf(chord),
	);
}
