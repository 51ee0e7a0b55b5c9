// Rules that keep the root and change what stands on it.
import { isDiatonic, type Chord } from '../../theory/chord';
import {
	hasSeventh,
	impliedTriad,
	isBuiltOn,
	plainTriad,
	withQuality,
	withSeventh,
} from '../../theory/chord-shape';
import { hasTones, TONE } from '../../theory/quality';
import { isDominant } from '../../theory/role';
import type { Place } from '../place';
import type { Rule } from './rule';

export function asQualities(chord: Chord, ...qualities: string[]): Chord[] {
	return qualities.map((quality) => withQuality(chord, quality));
}

/** Several tensions at once, or natural ones in place of altered ones. */
function extendedChords({ chord, key }: Place): Chord[] {
	if (isDominant(chord, key)) return asQualities(chord, '9', '13');
	if (!isBuiltOn(chord, 'maj', 'm')) return [];
	const qualities = isBuiltOn(chord, 'm') ? ['m9', 'm11'] : ['maj9', '6/9'];
	return asQualities(chord, ...qualities).filter((extended) => isDiatonic(extended, key));
}

export const SUSPENSION_RULES: readonly Rule[] = [
	{
		label: 'sus4',
		mood: 'Richer',
		isClassic: true,
		technique: 'suspension',
		propose: ({ chord }) =>
			hasTones(chord.quality, TONE.minorSeventh)
				? asQualities(chord, 'sus4', '7sus4')
				: asQualities(chord, 'sus4'),
		describe: () => 'Hangs in the air',
	},
	{
		label: 'sus2',
		mood: 'Richer',
		isClassic: true,
		technique: 'suspension',
		propose: ({ chord }) => asQualities(chord, 'sus2'),
		describe: () => 'Airy and undecided',
	},
];

export const RESHAPE_RULES: readonly Rule[] = [
	{
		label: 'added third',
		mood: 'Richer',
		propose: (place) =>
			isBuiltOn(place.chord, '5') ? [impliedTriad(place.chord, place.key)] : [],
		describe: () => 'Fills the chord in',
	},
	{
		label: 'sixth',
		mood: 'Richer',
		propose: ({ chord }) =>
			hasSeventh(chord) && isBuiltOn(chord, 'maj', 'm')
				? asQualities(chord, isBuiltOn(chord, 'm') ? 'm6' : '6')
				: [],
		describe: () => 'Sweet and old-time',
	},
	{
		label: 'seventh for sixth',
		mood: 'Richer',
		propose: ({ chord, key }) =>
			hasTones(chord.quality, TONE.sixth) && !hasSeventh(chord)
				? withSeventh(plainTriad(chord), key)
				: [],
		describe: () => 'Smoother and dreamier',
	},
	{
		label: '7sus4',
		mood: 'Richer',
		propose: ({ chord, key }) =>
			asQualities(chord, '7sus4', '9sus4').filter(
				(suspended) => isDominant(chord, key) || isDiatonic(suspended, key),
			),
		describe: () => 'A gentle, floating pull',
	},
	{
		label: 'extended',
		mood: 'Richer',
		propose: extendedChords,
		describe: () => 'Lush and full',
	},
	{
		label: 'changed fifth',
		propose: ({ chord }) => {
			if (isBuiltOn(chord, 'dim')) return asQualities(chord, 'm7');
			return isBuiltOn(chord, 'm') && hasSeventh(chord) ? asQualities(chord, 'm7b5') : [];
		},
		describe: (_, proposed) =>
			isBuiltOn(proposed, 'm') ? 'Steadier, less tense' : 'Dark and yearning',
	},
	{
		label: 'changed third',
		propose: ({ chord }) => {
			if (isBuiltOn(chord, 'maj')) return asQualities(chord, 'm', 'm7');
			return isBuiltOn(chord, 'm', 'dim') ? asQualities(chord, 'maj', '7') : [];
		},
		describe: (_, proposed) => (isBuiltOn(proposed, 'm') ? 'Clouds over' : 'The sun comes out'),
	},
	{
		label: 'blues seventh',
		mood: 'Jazzier',
		propose: ({ chord }) => (isBuiltOn(chord, 'maj', 'aug') ? asQualities(chord, '7') : []),
		describe: () => 'Gritty and bluesy',
	},
	{
		label: 'altered dominant',
		mood: 'Jazzier',
		propose: ({ chord, key }) =>
			isDominant(chord, key) ? asQualities(chord, '7b9', '7#9', '7#5', '7b13', '7#11') : [],
		describe: () => 'Tense and smoky',
	},
];
