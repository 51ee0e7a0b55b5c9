import { modulo } from '../../../numbers';
import { chordOn, chordPitchClasses, withBass, type Chord } from '../../../theory/chord';
import { isBuiltOn, plainTriad, triadOf } from '../../../theory/chord-shape';
import { inScale, type Key } from '../../../theory/key';
import { qualityOf, qualityWith, TONE } from '../../../theory/quality';
import type { PitchClass, Semitones } from '../../../units';

export interface Shade {
	readonly scale: 'major' | 'minor';
	/** The notes that move a semitone toward that scale. No other moves, so none goes the wrong way. */
	readonly notes: readonly Semitones[];
	readonly way: 1 | -1;
}

export const DARK: Shade = { scale: 'minor', notes: [4, 6, 9, 11], way: -1 };
/** Leaves the key's minor third, so that it can stand beside a minor home. */
export const HALF_BRIGHT: Shade = { scale: 'major', notes: [1, 6, 8, 10], way: 1 };
export const BRIGHT: Shade = { scale: 'major', notes: [1, 3, 6, 8, 10], way: 1 };

/** Rarer qualities than these are accidents of moving a note, such as a minor chord with a b9. */
const USUAL = 'maj m dim 5 sus2 sus4 6 m6 7 m7 maj7 m7b5 7sus4 add9 madd9 9 m9 maj9 m11'.split(' ');

/** A major chord goes no further than minor, and a diminished one is mellower with its seventh. */
function steadied(old: Chord, quality: string): string {
	if (triadOf(quality) !== 'dim') return quality;
	return isBuiltOn(old, 'maj') ? quality.replace('dim', 'm').replace('b5', '') : 'm7b5';
}

/** The chord with its notes moved. Null if none moves, or if what is left is no such chord. */
export function shaded(chord: Chord, key: Key, { scale, notes, way }: Shade): Chord | null {
	// The tritone is locrian's flat fifth, and anywhere else a sharp fourth.
	const movesTritone = (key.scale === 'locrian') === (way === 1);
	const shift = (note: PitchClass): Semitones => {
		const degree = modulo(note - key.root, 12);
		return notes.includes(degree) && (degree !== TONE.flatFifth || movesTritone) ? way : 0;
	};
	const { root, bass } = chord;
	const quality = qualityWith(
		qualityOf(chord.quality).intervals.map((tone) => tone + shift(root + tone) - shift(root)),
	)?.name;
	if (!quality || !USUAL.includes(quality))
		return chord.quality === triadOf(chord.quality)
			? null
			: shaded(plainTriad(chord), key, { scale, notes, way });
	const moved = withBass(
		chordOn(root + shift(root), steadied(chord, quality)),
		bass === null ? null : modulo(bass + shift(bass), 12),
	);
	const belongs = chordPitchClasses(moved).every(
		(note) => inScale(note, { ...key, scale }) || inScale(note, key),
	);
	const keepsItsThird =
		isBuiltOn(moved, 'maj', 'm', 'dim') === isBuiltOn(chord, 'maj', 'm', 'dim', 'aug');
	const hasMoved = chordPitchClasses(chord).some(shift);
	return hasMoved && belongs && keepsItsThird ? moved : null;
}
