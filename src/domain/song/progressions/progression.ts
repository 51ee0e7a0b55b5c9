import { memoise } from '../../memoise';
import { modulo, range } from '../../numbers';
import { chartBeats, sameChord, withoutRepeats, type Chord } from '../../theory/chord';
import type { Key, ScaleType } from '../../theory/key';
import type { TimeSig } from '../../theory/meter';
import { degreeOffset } from '../../theory/naming/numeral';
import type { Beats, Bpm, PitchClass } from '../../units';
import { barBeats } from '../song';
import type { ProgressionMood } from './progression-mood';
import type { ProgressionStyle } from './progression-style';

/** Progressions are listed, previewed and compared in C. */
export const PREVIEW_ROOT: PitchClass = 0;

export interface ProgressionDegree {
	/** Such as "vi" or "bVII". */
	readonly degree: string;
	readonly quality: string;
	readonly beats: Beats;
	/** The degree of a slash chord's bass. */
	readonly bass?: string;
}

export interface FamousRecording {
	readonly title: string;
	readonly artist: string;
}

export interface Progression {
	/** Songs store it, so it is never renamed or removed. */
	readonly id: string;
	readonly name: string;
	readonly style: ProgressionStyle;
	/** One line on how it sounds or where it is from. */
	readonly about: string;
	readonly defaultScaleType: ScaleType;
	readonly timeSig: TimeSig;
	readonly degrees: readonly ProgressionDegree[];
	readonly alsoCalled: readonly string[];
	readonly moods: readonly ProgressionMood[];
	/** The best known first. */
	readonly heardIn: readonly FamousRecording[];
	/** Set where the style's usual band, or that band's usual tempo, would not suit it. */
	readonly genre?: string;
	readonly tempo?: Bpm;
}

interface ProgressionChord {
	readonly chord: Chord;
	readonly beats: Beats;
}

export function progressionKey(progression: Progression, root = PREVIEW_ROOT): Key {
	return { root, scale: progression.defaultScaleType };
}

/** The progression moved to a key: I V vi IV in D is D A Bm G. */
export function progressionChart(
	progression: Progression,
	root = PREVIEW_ROOT,
): ProgressionChord[] {
	const noteOn = (degree: string): PitchClass =>
		modulo(root + degreeOffset(degree, progression.defaultScaleType), 12);
	return progression.degrees.map(({ degree, quality, bass, beats }) => ({
		chord: { root: noteOn(degree), quality, bass: bass === undefined ? null : noteOn(bass) },
		beats,
	}));
}

export function progressionBeats(progression: Progression): Beats {
	return chartBeats(progression.degrees);
}

export function progressionBars(progression: Progression): number {
	return progressionBeats(progression) / barBeats(progression);
}

/** Chords without their lengths or repeats: C C F F C F is C F. */
export function outline(chords: readonly Chord[]): Chord[] {
	const changes = withoutRepeats(chords);
	const roundLength = range(1, changes.length).find(
		(length) =>
			changes.length % length === 0 &&
			changes.every((chord, at) => sameChord(chord, changes[at % length])),
	);
	return changes.slice(0, roundLength);
}

export function progressionOutline(progression: Progression, root = PREVIEW_ROOT): Chord[] {
	return outline(progressionChart(progression, root).map(({ chord }) => chord));
}

/** Kept, because a search reads it on every keystroke and a preview on every frame. */
export const outlineInC = memoise((progression: Progression): readonly Chord[] =>
	progressionOutline(progression),
);

/** The beats on which another chord starts. */
export const changeBeats = memoise((progression: Progression): readonly Beats[] => {
	const changes: Beats[] = [];
	let beat = 0;
	progressionChart(progression).forEach(({ chord, beats }, at, chart) => {
		if (at === 0 || !sameChord(chord, chart[at - 1].chord)) changes.push(beat);
		beat += beats;
	});
	return changes;
});

/** Which chord of the outline sounds at a beat. */
export function outlineIndexAt(progression: Progression, beat: Beats): number {
	const passed = changeBeats(progression).filter((change) => change > 0 && change <= beat);
	return passed.length % outlineInC(progression).length;
}
