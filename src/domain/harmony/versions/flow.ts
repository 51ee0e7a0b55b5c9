import type { ChordEvent } from '../../song/song';
import { isDiatonic, rootInterval, sameChord, type Chord } from '../../theory/chord';
import { isBuiltOn, plainTriad } from '../../theory/chord-shape';
import type { Key } from '../../theory/key';
import { TONE } from '../../theory/quality';
import { isDominant } from '../../theory/role';
import type { Semitones } from '../../units';
import { hasSeat, type Proposal } from '../proposals';

const DOWN_A_FIFTH: Semitones = TONE.fourth;
const DOWN_A_SEMITONE: Semitones = TONE.majorSeventh;

/** Two chords that are heard one after the other. */
export type Step = readonly [from: ChordEvent, to: ChordEvent];

/** A chord's replacement in a version, if it has one. */
type Choose = (chord: ChordEvent) => Proposal | undefined;

function pulls(chord: Chord, key: Key): boolean {
	return isDominant(chord, key) || (isBuiltOn(chord, 'maj') && !isDiatonic(chord, key));
}

/** Whether a step still makes sense once its chords have been replaced. */
export function flows([from, to]: Step, choose: Choose, key: Key): boolean {
	const change = choose(from);
	const [newFrom, newTo] = [change?.chord ?? from, choose(to)?.chord ?? to];
	const [leap, newLeap] = [rootInterval(from, to), rootInterval(newFrom, newTo)];
	const arrives = (fall: Semitones): boolean =>
		newLeap === fall && sameChord(plainTriad(newTo), plainTriad(to));

	if (change && hasSeat(change, 'tritone')) return arrives(DOWN_A_SEMITONE);
	if (change?.rules[0].seat === 'dominant') return arrives(DOWN_A_FIFTH);
	const resolved = pulls(from, key) && [DOWN_A_FIFTH, DOWN_A_SEMITONE].includes(leap);
	if (resolved && pulls(newFrom, key)) return newLeap === leap;
	// Two roots that merged would lose a change of chord.
	return newLeap !== 0 || leap === 0;
}
