import { modulo } from '../numbers';
import type { Semitones } from '../units';
import { chromaticNotes } from './catalogue/catalogue';
import { toneLabel } from './catalogue/tension-tones';
import { bassOf, chordPitchClasses, withBass, type Chord } from './chord';
import { inScale, type Key } from './key';
import { bassName, toneName } from './naming/spelling';
import { isTension, soundedIntervals } from './quality';

interface ChordNote {
	/** Above the root, or below it for a slash bass. */
	readonly interval: Semitones;
	readonly name: string;
	/** "9" or "b13" on a tension, and null on any other note. */
	readonly tension: string | null;
}

interface BassChoice {
	readonly name: string;
	readonly inScale: boolean;
	readonly chord: Chord;
}

/** The notes that are heard, from the bottom up, as a chord book would stack them. */
export function chordNotes(chord: Chord, key: Key): ChordNote[] {
	const notes = soundedIntervals(chord.quality).map((interval) => ({
		interval,
		name: toneName(chord, interval, key),
		tension: isTension(interval) ? toneLabel(interval) : null,
	}));
	const drop = modulo(chord.root - bassOf(chord), 12);
	return drop === 0
		? notes
		: [{ interval: -drop, name: bassName(chord, key), tension: null }, ...notes];
}

/** The chord over each of the twelve notes: its own first, then the scale's, then the rest. */
export function bassChoices(chord: Chord, key: Key): BassChoice[] {
	const rising = chromaticNotes(chord);
	const notes = new Set([
		...chordPitchClasses(withBass(chord, null)),
		...rising.filter((note) => inScale(note, key)),
		...rising,
	]);
	return [...notes].map((note) => {
		const over = withBass(chord, note);
		return { name: bassName(over, key), inScale: inScale(note, key), chord: over };
	});
}
