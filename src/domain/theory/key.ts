import * as Interval from '@tonaljs/interval';
import * as Note from '@tonaljs/note';
import { memoise } from '../memoise';
import { modulo } from '../numbers';
import type { Pitch, PitchClass, Semitones } from '../units';
import { TONE } from './quality';

export const SCALE_TYPES = [
	'major',
	'minor',
	'ionian',
	'dorian',
	'phrygian',
	'lydian',
	'mixolydian',
	'aeolian',
	'locrian',
	'harmonic minor',
	'melodic minor',
] as const;
export type ScaleType = (typeof SCALE_TYPES)[number];

export interface Key {
	readonly root: PitchClass;
	readonly scale: ScaleType;
}

const INTERVALS: Readonly<Record<ScaleType, string>> = {
	major: '1P 2M 3M 4P 5P 6M 7M',
	minor: '1P 2M 3m 4P 5P 6m 7m',
	ionian: '1P 2M 3M 4P 5P 6M 7M',
	dorian: '1P 2M 3m 4P 5P 6M 7m',
	phrygian: '1P 2m 3m 4P 5P 6m 7m',
	lydian: '1P 2M 3M 4A 5P 6M 7M',
	mixolydian: '1P 2M 3M 4P 5P 6M 7m',
	aeolian: '1P 2M 3m 4P 5P 6m 7m',
	locrian: '1P 2m 3m 4P 5d 6m 7m',
	'harmonic minor': '1P 2M 3m 4P 5P 6m 7M',
	'melodic minor': '1P 2M 3m 4P 5P 6M 7M',
};

const MOODS: Readonly<Record<ScaleType, string>> = {
	major: 'Bright and happy',
	minor: 'Sad and serious',
	ionian: 'Bright: the same notes as major',
	dorian: 'Cool and soulful',
	phrygian: 'Dark, with a Spanish edge',
	lydian: 'Dreamy and floating',
	mixolydian: 'Sunny and bluesy',
	aeolian: 'Sad: the same notes as minor',
	locrian: 'Tense and unsettled',
	'harmonic minor': 'Dramatic and classical',
	'melodic minor': 'Bittersweet and jazzy',
};

/** Where both names of a key have as many accidentals, these scales take the sharp one. */
const SHARP_ON_A_TIE: readonly ScaleType[] = ['major', 'ionian', 'dorian', 'melodic minor'];

export function scaleMood(scale: ScaleType): string {
	return MOODS[scale];
}

/** The seven notes of a scale, as semitones above its tonic. */
export const scaleSteps = memoise((scale: ScaleType): readonly Semitones[] =>
	INTERVALS[scale].split(' ').map(Interval.semitones),
);

/** The degree of the scale that a note is, counted from 0, or -1 outside the scale. */
export function scaleDegree(pitch: Pitch, key: Key): number {
	return scaleSteps(key.scale).indexOf(modulo(pitch - key.root, 12));
}

export function inScale(pitch: Pitch, key: Key): boolean {
	return scaleDegree(pitch, key) >= 0;
}

export function isMinorKey(key: Key): boolean {
	return inScale(key.root + TONE.minorThird, key);
}

/** The scale's notes, spelled from whichever name of its tonic needs fewer accidentals. */
export const scaleNotes = memoise(({ root, scale }: Key): readonly string[] => {
	const [flat, sharp] = [Note.fromMidi(root), Note.fromMidiSharps(root)].map((tonic) =>
		INTERVALS[scale].split(' ').map(Note.transposeFrom(Note.pitchClass(tonic))),
	);
	const saved = countAccidentals(flat) - countAccidentals(sharp);
	return saved > 0 || (saved === 0 && SHARP_ON_A_TIE.includes(scale)) ? sharp : flat;
}, keyId);

export function transposeKey(key: Key, by: Semitones): Key {
	return { ...key, root: modulo(key.root + by, 12) };
}

export function keyId(key: Key): string {
	return `${key.root} ${key.scale}`;
}

export function tonicName(key: Key): string {
	return scaleNotes(key)[0];
}

export function keyName(key: Key): string {
	return `${tonicName(key)} ${key.scale}`;
}

function countAccidentals(notes: readonly string[]): number {
	return notes.reduce((count, note) => count + Note.accidentals(note).length, 0);
}
