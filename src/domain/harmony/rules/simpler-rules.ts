// Rules that keep the root and take something away.
import { withBass, type Chord } from '../../theory/chord';
import { impliedTriad, isBuiltOn, plainTriad, withTones } from '../../theory/chord-shape';
import { thirdOf } from '../../theory/diatonic';
import { isDominantSeventh, isTension, qualityOf, TONE } from '../../theory/quality';
import type { Place } from '../place';
import { asQualities } from './reshape-rules';
import type { Rule } from './rule';

function plainerChords(place: Place): Chord[] {
	const chord = withBass(place.chord, null);
	if (isDominantSeventh(chord.quality)) return [chord, ...asQualities(chord, 'maj', '7')];
	const tensions = qualityOf(chord.quality).intervals.filter(isTension);
	return [chord, plainTriad(chord), ...withTones(chord, [], tensions)];
}

function resolvedChords(place: Place): Chord[] {
	const { chord, key } = place;
	if (!isBuiltOn(chord, 'sus4', 'sus2')) return [];
	const tensions = qualityOf(chord.quality).intervals.filter(isTension);
	const suspended = [TONE.second, TONE.fourth, ...tensions];
	return [
		impliedTriad(place.chord, place.key),
		...withTones(chord, [thirdOf(chord, key)], suspended),
	];
}

export const SIMPLER_RULES: readonly Rule[] = [
	{
		label: 'resolved sus',
		mood: 'Simpler',
		propose: resolvedChords,
		describe: () => 'Lands and settles',
	},
	{
		label: 'plainer',
		mood: 'Simpler',
		propose: plainerChords,
		describe: () => 'Simple and direct',
	},
];
