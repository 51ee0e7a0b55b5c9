// Some chords are played in order to reach another.
import { chordOn, isDiatonic, withBass, type Chord } from '../theory/chord';
import { hasSeventh, isBuiltOn } from '../theory/chord-shape';
import { triadOn } from '../theory/diatonic';
import type { Key } from '../theory/key';
import { TONE } from '../theory/quality';

/** The triad that would complete a two-five, as G does after Dm7, or A after Em7b5. */
export function fiveAfter(chord: Chord, key: Key): Chord | null {
	const isTwo = chord.root !== key.root && hasSeventh(chord) && isBuiltOn(chord, 'm', 'dim');
	return isTwo ? chordOn(chord.root + TONE.fourth, 'maj') : null;
}

/** The key's own triad that a chord from outside it points at, as A7 and C#dim7 do at Dm. */
export function goalOf(chord: Chord, key: Key): Chord | null {
	if (isDiatonic(withBass(chord, null), key) || !isBuiltOn(chord, 'maj', 'aug', 'dim'))
		return null;
	const goal = triadOn((chord.root + (isBuiltOn(chord, 'dim') ? 1 : TONE.fourth)) % 12, key);
	return goal && isBuiltOn(goal, 'maj', 'm') ? goal : null;
}

/** What a chord leaves the ear waiting for. A minor seventh of the key may go anywhere. */
export function answerTo(chord: Chord, key: Key): Chord | null {
	const five = chord.quality !== 'dim7' && fiveAfter(chord, key);
	const isRestless = isBuiltOn(chord, 'dim') || !isDiatonic(withBass(chord, null), key);
	return five && isRestless ? chordOn(five.root, '7') : goalOf(chord, key);
}
