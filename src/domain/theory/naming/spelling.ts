import * as Note from '@tonaljs/note';
import { modulo } from '../../numbers';
import type { PitchClass, Semitones } from '../../units';
import { bassOf, type Chord } from '../chord';
import { rootDegree, usualDegree } from '../degree';
import { inScale, scaleDegree, scaleNotes, scaleSteps, type Key } from '../key';
import { isDiminished, qualityOf, TONE } from '../quality';

/** Chord tones that are not written as the usual interval of their size. */
const ALTERED_TONES = new Map<Semitones, string>([
	[TONE.flatFifth, '5d'],
	[TONE.sharpFifth, '5A'],
	[TONE.sharpNinth, '2A'],
]);
const USUAL_INTERVALS = ['1P', '2m', '2M', '3m', '3M', '4P', '4A', '5P', '6m', '6M', '7m', '7M'];

/** A note as the scale spells it, or else by its interval above the tonic. */
export function noteName(pitchClass: PitchClass, key: Key): string {
	const own = scaleDegree(pitchClass, key);
	return nameOnDegree(pitchClass, own >= 0 ? own : usualDegree(pitchClass - key.root), key);
}

export function rootName(chord: Chord, key: Key): string {
	const name = nameOnDegree(chord.root, rootDegree(chord, key), key);
	// Inside harmonic minor's wide step there is no note below to raise, but A#dim7 still leads to B.
	const leadsUp =
		isDiminished(chord.quality) && !inScale(chord.root, key) && !inScale(chord.root - 1, key);
	return leadsUp
		? Note.simplify(Note.transpose(noteName(modulo(chord.root + 1, 12), key), '-2m'))
		: name;
}

/** One of the chord's own notes, spelled from its root: the third of C#7 is E#. */
export function toneName(chord: Chord, interval: Semitones, key: Key): string {
	const isDiminishedSeventh = interval === TONE.sixth && isDiminished(chord.quality);
	const written = ALTERED_TONES.get(interval) ?? USUAL_INTERVALS[interval % 12];
	const name = Note.transpose(rootName(chord, key), isDiminishedSeventh ? '7d' : written);
	return Note.accidentals(name).length > 2 ? Note.simplify(name) : name;
}

/** A bass from outside both the chord and the scale is spelled from the root: Am/G#, C/Bb. */
export function bassName(chord: Chord, key: Key): string {
	const bass = bassOf(chord);
	const aboveRoot = modulo(bass - chord.root, 12);
	const own = qualityOf(chord.quality).intervals.find((interval) => interval % 12 === aboveRoot);
	if (own !== undefined) return toneName(chord, own, key);
	if (inScale(bass, key)) return noteName(bass, key);
	return Note.simplify(Note.transpose(rootName(chord, key), USUAL_INTERVALS[aboveRoot]));
}

/** What follows the root in a symbol: nothing for a major triad. */
export function qualitySuffix(quality: string): string {
	return quality === 'maj' ? '' : quality;
}

export function chordSymbol(chord: Chord, key: Key): string {
	const slash = bassOf(chord) === chord.root ? '' : `/${bassName(chord, key)}`;
	return rootName(chord, key) + qualitySuffix(chord.quality) + slash;
}

/** The scale's note on a degree, raised or lowered to the pitch and then named plainly. */
function nameOnDegree(pitchClass: PitchClass, degree: number, key: Key): string {
	const note = scaleNotes(key)[degree];
	const shift = modulo(pitchClass - key.root, 12) - scaleSteps(key.scale)[degree];
	return shift === 0 ? note : Note.simplify(Note.transpose(note, shift > 0 ? '1A' : '1d'));
}
