import { modulo } from '../../numbers';
import { bassOf, type Chord } from '../../theory/chord';
import { definingIntervals, TONE } from '../../theory/quality';
import type { Pitch } from '../../units';
import { degreesOf } from './chord-degrees';
import type { Voicing } from './voicing';

interface Weights {
	readonly thin: Voicing;
	readonly full: Voicing;
}

const FEWEST_VOICES = 2;
const TRIAD = 3;

/** Without the note that the bass plays anyway, or else a plain fifth. What was picked stays. */
function thinned(voicing: Voicing, chord: Chord): Voicing {
	const defining = definingIntervals(chord.quality).map((step) => (chord.root + step) % 12);
	const spare = [bassOf(chord), (chord.root + TONE.fifth) % 12].find(
		(note) => !defining.includes(note) && voicing.some((pitch) => pitch % 12 === note),
	);
	return voicing.length > FEWEST_VOICES
		? voicing.filter((pitch) => pitch % 12 !== spare)
		: voicing;
}

/** With the next note of its triad on top, of those that rub against no other. */
function filledOut(voicing: Voicing, { root, quality }: Chord): Voicing {
	const top = voicing[voicing.length - 1];
	const rubs = (added: Pitch): boolean => voicing.some((pitch) => (added - pitch) % 12 === 1);
	const above = degreesOf(quality)
		.core.slice(0, TRIAD)
		.map((step) => top + 12 - modulo(top - root - step, 12))
		.filter((added) => !rubs(added));
	return above.length > 0 ? [...voicing, Math.min(...above)] : voicing;
}

// Slash chords share a voicing whatever their bass note, so that is part of the key.
const known = new WeakMap<Voicing, Weights[]>();

/** A voicing as a soft and a big band play it. */
export function softAndBigVoicings(voicing: Voicing, chord: Chord): Weights {
	const byBass = known.get(voicing) ?? [];
	if (byBass.length === 0) known.set(voicing, byBass);
	return (byBass[bassOf(chord)] ??= {
		thin: thinned(voicing, chord),
		full: filledOut(voicing, chord),
	});
}
