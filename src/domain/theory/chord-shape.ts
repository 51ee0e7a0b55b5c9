import { memoise } from '../memoise';
import type { PitchClass, Semitones } from '../units';
import { chordOn, chordPitchClasses, withBass, type Chord } from './chord';
import { diatonicSevenths, thirdOf } from './diatonic';
import { inScale, scaleDegree, type Key } from './key';
import { hasTones, isDiminished, qualityOf, qualityWith, TONE } from './quality';

export type Triad = 'maj' | 'm' | 'dim' | 'aug' | 'sus2' | 'sus4' | '5';

/** The quality that is left without sevenths and tensions: "m" for m9, "dim" for m7b5. */
export const triadOf = memoise((quality: string): Triad => {
	const has = (tone: Semitones): boolean => hasTones(quality, tone);
	if (has(TONE.majorThird)) return has(TONE.sharpFifth) ? 'aug' : 'maj';
	if (has(TONE.minorThird)) return has(TONE.flatFifth) ? 'dim' : 'm';
	if (has(TONE.fourth)) return 'sus4';
	return has(TONE.second) ? 'sus2' : '5';
});

export function plainTriad({ root, quality }: Chord): Chord {
	return chordOn(root, triadOf(quality));
}

/** The major or minor triad that a chord without a third, or with an altered fifth, stands for. */
export function impliedTriad(chord: Chord, key: Key): Chord {
	const isOpen = isBuiltOn(chord, '5', 'sus2', 'sus4') && !inScale(chord.root, key);
	const isMajor = isOpen
		? inScale(chord.root + TONE.majorThird, key)
		: thirdOf(chord, key) === TONE.majorThird;
	return chordOn(chord.root, isMajor ? 'maj' : 'm');
}

export function sameTriad(a: Chord, b: Chord): boolean {
	return a.root === b.root && triadOf(a.quality) === triadOf(b.quality);
}

export function isBuiltOn({ quality }: Chord, ...triads: Triad[]): boolean {
	return triads.includes(triadOf(quality));
}

export function hasSeventh({ quality }: Chord): boolean {
	return (
		quality === 'dim7' ||
		hasTones(quality, TONE.minorSeventh) ||
		hasTones(quality, TONE.majorSeventh)
	);
}

/** The share of these chords that are more than triads, from 0 to 1. */
export function richShare(chords: readonly Chord[]): number {
	const rich = chords.filter(({ quality }) => qualityOf(quality).intervals.length > 3);
	return rich.length / Math.max(1, chords.length);
}

export function notesOutside(chord: Chord, key: Key): PitchClass[] {
	return chordPitchClasses(chord).filter((note) => !inScale(note, key));
}

/** Another quality on the same root. A slash bass stays, unless it was a note that has now gone. */
export function withQuality(chord: Chord, quality: string): Chord {
	const changed = chordOn(chord.root, quality);
	if (chord.bass === null) return changed;
	const isLost =
		chordPitchClasses(withBass(chord, null)).includes(chord.bass) &&
		!chordPitchClasses(changed).includes(chord.bass);
	return isLost ? changed : withBass(changed, chord.bass);
}

/** The chord with some notes added and others taken out; none if no quality has those notes. */
export function withTones(
	chord: Chord,
	added: readonly Semitones[],
	removed: readonly Semitones[] = [],
): Chord[] {
	const quality = changedQuality([chord.quality, added, removed]);
	return quality && quality !== chord.quality ? [withQuality(chord, quality)] : [];
}

type ToneChange = [quality: string, added: readonly Semitones[], removed: readonly Semitones[]];

const changedQuality = memoise(
	([quality, added, removed]: ToneChange): string | undefined => {
		const kept = qualityOf(quality).intervals.filter((tone) => !removed.includes(tone));
		return qualityWith([...new Set([...kept, ...added])])?.name;
	},
	(change) => change.join(' '),
);

/** The chord with the seventh that the scale gives it; none if it has a seventh already. */
export function withSeventh(chord: Chord, key: Key): Chord[] {
	if (hasSeventh(chord)) return [];
	const seventh = scaleSeventh(chord, key);
	// Under a seventh, a 6 is called a 13 and brings its 9.
	return hasTones(chord.quality, TONE.sixth)
		? withTones(chord, [seventh, TONE.ninth, TONE.thirteenth], [TONE.sixth])
		: withTones(chord, [seventh]);
}

function scaleSeventh(chord: Chord, key: Key): Semitones {
	const degree = scaleDegree(chord.root, key);
	if (degree < 0) {
		const isMajor = isBuiltOn(chord, 'maj') && inScale(chord.root + TONE.majorSeventh, key);
		return isMajor || !inScale(chord.root + TONE.minorSeventh, key)
			? TONE.majorSeventh
			: TONE.minorSeventh;
	}
	const stacked = qualityOf(diatonicSevenths(key)[degree].quality).intervals[3];
	return stacked === TONE.sixth && !isDiminished(chord.quality) ? TONE.minorSeventh : stacked;
}
