import { chordOn, isDiatonic, type Chord } from '../chord';
import { hasSeventh, isBuiltOn } from '../chord-shape';
import { diatonicSevenths, diatonicTriads } from '../diatonic';
import type { Key } from '../key';
import { isDiminished, isTension, QUALITIES, qualityOf, TONE } from '../quality';

const TENSION_FAMILIES = ['7', '9', '11', '13', 'sus', 'add', 'other'] as const;
export type TensionFamily = (typeof TENSION_FAMILIES)[number];

interface FamilyChords {
	readonly family: TensionFamily;
	readonly chords: readonly Chord[];
}

/** Every chord inside the scale on a degree (counted from 0) but its triad, family by family. */
export function tensionChords(key: Key, degree: number): FamilyChords[] {
	const triad = diatonicTriads(key)[degree];
	const seventh = diatonicSevenths(key)[degree];
	const members = QUALITIES.map(({ name }) => chordOn(triad.root, name))
		.filter((chord) => chord.quality !== triad.quality && isDiatonic(chord, key))
		.map((chord) => ({
			chord,
			family: chord.quality === seventh.quality ? '7' : familyOf(chord),
		}));

	return TENSION_FAMILIES.map((family) => ({
		family,
		chords: members.filter((member) => member.family === family).map(({ chord }) => chord),
	})).filter(({ chords }) => chords.length > 0);
}

function familyOf(chord: Chord): TensionFamily {
	const { intervals } = qualityOf(chord.quality);
	const top = intervals[intervals.length - 1];
	if (isBuiltOn(chord, 'sus2', 'sus4')) return 'sus';
	if (top === TONE.sixth && !isDiminished(chord.quality)) return 'add';
	if (!isTension(top)) return 'other';
	if (!hasSeventh(chord)) return 'add';
	if (top >= TONE.flatThirteenth) return '13';
	return top >= TONE.eleventh ? '11' : '9';
}
