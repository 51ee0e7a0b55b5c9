// A line is one voice that moves by step from chord to chord, and so promises to go on.
import { modulo } from '../numbers';
import { bassOf, chordOn, chordPitchClasses, withBass, type Chord } from '../theory/chord';
import { isBuiltOn } from '../theory/chord-shape';
import type { PitchClass, Semitones } from '../units';

export const WHOLE_TONE: Semitones = 2;

/** The chords in which one voice passes between the fifth and the octave. */
const MAJOR_LINE = ['aug', '6', '7', 'maj7'];
const MINOR_LINE = ['mb6', 'm6', 'm7', 'mMaj7'];

interface Lines {
	/** Where a bass that has just stepped would step next. */
	readonly bassGoals: readonly PitchClass[];
	/** The bass has taken two steps one way. */
	readonly isWalking: boolean;
	/** A slash chord shows that the bass's steps are meant. */
	readonly isLed: boolean;
	/** Where a voice that has moved by a semitone inside one chord would go next. */
	readonly innerGoal: PitchClass | null;
}

/** The shortest way from one note to another, from -6 to 5. */
export function motion(from: PitchClass, to: PitchClass): Semitones {
	return modulo(to - from + 6, 12) - 6;
}

export function bassLeap(from: Chord, to: Chord): Semitones {
	return Math.abs(motion(bassOf(from), bassOf(to)));
}

/** 1 for a step up in the bass, -1 for a step down, and otherwise 0. */
export function bassStep(from: Chord, to: Chord): number {
	return bassLeap(from, to) <= WHOLE_TONE ? Math.sign(motion(bassOf(from), bassOf(to))) : 0;
}

function innerGoal(from: Chord, to: Chord): PitchClass | null {
	if (from.root !== to.root || to.bass !== null) return null;
	const [before, after] = [chordPitchClasses(from), chordPitchClasses(to)];
	const arrived = after.filter((note) => !before.includes(note)).at(-1);
	if (arrived === undefined || isBuiltOn(from, 'sus2', 'sus4')) return null;
	// The root is doubled, so a voice can leave it while it stays.
	const left = [...before.filter((note) => !after.includes(note)), from.root];
	const step = left.map((note) => motion(note, arrived)).find((each) => Math.abs(each) === 1);
	return step === undefined ? null : modulo(arrived + step, 12);
}

/** The lines that these chords end on. */
export function linesAfter(chords: readonly Chord[]): Lines {
	const [last, earlier, earliest] = [chords.at(-1), chords.at(-2), chords.at(-3)];
	if (!last || !earlier)
		return { bassGoals: [], isWalking: false, isLed: false, innerGoal: null };
	const way = bassStep(earlier, last);
	return {
		bassGoals: way ? [1, WHOLE_TONE].map((step) => modulo(bassOf(last) + way * step, 12)) : [],
		isWalking: way !== 0 && !!earliest && bassStep(earliest, earlier) === way,
		isLed: way !== 0 && (last.bass !== null || earlier.bass !== null),
		innerGoal: innerGoal(earlier, last),
	};
}

/** The last chord again with its line moved on: Am/G after G/B Am, and Am7 after Am AmMaj7. */
export function lineChords(chords: readonly Chord[]): Chord[] {
	const last = chords.at(-1);
	if (!last || !isBuiltOn(last, 'maj', 'm', 'aug')) return [];
	const lines = linesAfter(chords);
	const inner = (isBuiltOn(last, 'm') ? MINOR_LINE : MAJOR_LINE)
		.map((quality) => chordOn(last.root, quality))
		.filter((chord) => chordPitchClasses(chord).at(-1) === lines.innerGoal);
	return [...inner, ...(lines.isLed ? lines.bassGoals.map((note) => withBass(last, note)) : [])];
}
