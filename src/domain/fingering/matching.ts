import { bassOf, chordPitchClasses, type Chord } from '../theory/chord';
import { definingIntervals, soundedIntervals, TONE } from '../theory/quality';
import type { Pitch, PitchClass, Semitones } from '../units';
import { soundedPitches, type Fingering, type FrettedInstrument } from './fingering';

/** A fingering and what it sounds. */
interface SoundedFingering {
	readonly fingering: Fingering;
	/** A bit for each pitch class. */
	readonly notes: number;
	readonly lowest: PitchClass;
}

const HIGHEST_SLASH_FRET = 6;

const noteBits = (pitches: readonly Pitch[]): number =>
	pitches.reduce((bits, pitch) => bits | (1 << (pitch % 12)), 0);

export function candidateOf(fingering: Fingering, instrument: FrettedInstrument): SoundedFingering {
	const pitches = soundedPitches(fingering, instrument);
	return { fingering, notes: noteBits(pitches), lowest: Math.min(...pitches) % 12 };
}

/** As chord books have it: a guitar may drop a seventh's fifth, and a ukulele a ninth's root. */
function neededIntervals(quality: string, instrument: FrettedInstrument): readonly Semitones[] {
	const sounded = soundedIntervals(quality);
	if (instrument === 'ukulele') return sounded.length > 4 ? definingIntervals(quality) : sounded;
	return sounded.length > 3 ? [TONE.root, ...definingIntervals(quality)] : sounded;
}

/** A passing bass note is not worth a jump up the neck. */
function isNearTheNut({ fingering }: SoundedFingering): boolean {
	return fingering.frets.every((fret) => (fret ?? 0) <= HIGHEST_SLASH_FRET);
}

/**
 * The first candidate that is this very chord: every note that it needs and no other. On a guitar
 * a slash bass must be the lowest note, and a root is if it can be. A ukulele has no bass strings.
 */
export function firstMatch(
	chord: Chord,
	instrument: FrettedInstrument,
	candidates: readonly SoundedFingering[],
): Fingering | undefined {
	const allowed = noteBits(chordPitchClasses(chord));
	const needed = noteBits(
		neededIntervals(chord.quality, instrument).map((interval) => chord.root + interval),
	);
	const matches = candidates.filter(
		({ notes }) => (notes & needed) === needed && (notes | allowed) === allowed,
	);
	const onBass = matches.filter(
		({ lowest }) => instrument === 'guitar' && lowest === bassOf(chord),
	);
	if (bassOf(chord) === chord.root) return (onBass[0] ?? matches[0])?.fingering;
	return onBass.find(isNearTheNut)?.fingering;
}
