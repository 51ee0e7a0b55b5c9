// Rules that find another way into the next chord.
import { chordOn, chordPitchClasses, rootInterval, withBass, type Chord } from '../../theory/chord';
import { isBuiltOn } from '../../theory/chord-shape';
import { chordSymbol } from '../../theory/naming/spelling';
import { isDominantSeventh, TONE } from '../../theory/quality';
import { isDominant } from '../../theory/role';
import type { Semitones } from '../../units';
import { bassLeap, WHOLE_TONE } from '../lines';
import type { Place } from '../place';
import type { Rule } from './rule';

function nextName({ next, key }: Place): string {
	return next ? chordSymbol(next, key) : '';
}

/** A diminished or augmented chord is too restless to arrive on. */
function aimedAt(next: Chord | null, above: Semitones, ...qualities: string[]): Chord[] {
	if (!next || (isBuiltOn(next, 'dim', 'aug') && !isDominantSeventh(next.quality))) return [];
	return qualities.map((quality) => chordOn(next.root + above, quality));
}

/** How far the bass moves into and out of a chord in this place. */
function bassLeaps({ previous, next }: Place, chord: Chord): Semitones[] {
	return [previous, next].flatMap((neighbour) => (neighbour ? bassLeap(chord, neighbour) : []));
}

function smootherInversions(place: Place): Chord[] {
	const widestLeap = (chord: Chord): Semitones => Math.max(...bassLeaps(place, chord));
	if (widestLeap(place.chord) <= WHOLE_TONE) return [];
	const canHoldBass = place.previous !== null;
	return chordPitchClasses(withBass(place.chord, null))
		.slice(1, 4)
		.map((note) => withBass(place.chord, note))
		.filter((inversion) => widestLeap(inversion) <= WHOLE_TONE)
		.filter((inversion) => canHoldBass || widestLeap(inversion) > 0);
}

export const APPROACH_RULES: readonly Rule[] = [
	{
		label: 'tritone sub',
		mood: 'Jazzier',
		isClassic: true,
		technique: 'tritone',
		propose: ({ chord, key }) =>
			isDominant(chord, key) ? [chordOn(chord.root + TONE.flatFifth, '7')] : [],
		describe: (place, proposed) =>
			place.next && rootInterval(place.next, proposed) === 1
				? `Slides down to ${nextName(place)}`
				: 'A jazzy surprise',
	},
	{
		label: 'secondary dominant',
		mood: 'Jazzier',
		isClassic: true,
		technique: 'dominant',
		propose: ({ next }) => aimedAt(next, TONE.fifth, '7'),
		describe: (place) => `Points straight at ${nextName(place)}`,
	},
	{
		label: 'passing diminished',
		mood: 'Jazzier',
		propose: ({ next }) => aimedAt(next, -1, 'dim7'),
		describe: (place) => `Creeps up to ${nextName(place)}`,
	},
	{
		label: 'backdoor dominant',
		mood: 'Jazzier',
		propose: ({ next, key }) =>
			next?.root === key.root && isBuiltOn(next, 'maj')
				? aimedAt(next, -WHOLE_TONE, '7')
				: [],
		describe: () => 'A soulful way home',
	},
	{
		label: 'smooth bass',
		mood: 'Smoother',
		propose: smootherInversions,
		describe: () => 'The bass glides',
	},
];

/** Looser ways in, whose chords take another rule's label if there is one. */
export const LEAD_IN_RULES: readonly Rule[] = [
	{
		label: 'two-five',
		mood: 'Jazzier',
		propose: ({ next }) =>
			next && isDominantSeventh(next.quality) ? aimedAt(next, TONE.fifth, 'm7', 'm7b5') : [],
		describe: (place) => `Eases into ${nextName(place)}`,
	},
	{
		label: 'dominant into minor',
		mood: 'Jazzier',
		propose: ({ next }) =>
			next && isBuiltOn(next, 'm') ? aimedAt(next, TONE.fifth, '7b9') : [],
		describe: (place) => `Yearns for ${nextName(place)}`,
	},
	{
		label: 'falling diminished',
		mood: 'Jazzier',
		propose: ({ next, key }) =>
			next && isBuiltOn(next, 'm') && rootInterval(key, next) === WHOLE_TONE
				? aimedAt(next, 1, 'dim7')
				: [],
		describe: (place) => `Sinks to ${nextName(place)}`,
	},
	{
		label: 'early arrival',
		mood: 'Smoother',
		propose: ({ next, key }) =>
			next && isDominant(next, key) ? aimedAt(next, TONE.root, 'sus4', '7sus4') : [],
		describe: (place) => `Hovers over ${nextName(place)}`,
	},
	{
		label: 'chromatic approach',
		mood: 'Jazzier',
		propose: ({ next }) => aimedAt(next, 1, '7'),
		describe: (place) => `Slides down to ${nextName(place)}`,
	},
];
