import { chordPitchClasses, isDiatonic, type Chord } from '../../theory/chord';
import { hasSeventh, isBuiltOn, notesOutside } from '../../theory/chord-shape';
import { hasTones, TONE } from '../../theory/quality';
import type { Place } from '../place';
import { hasSeat, RULES, type Proposal } from '../proposals';
import { ADDED_THIRD, SIMPLER_RULES } from '../rules/reshape-rules';
import type { Rule, Seat } from '../rules/rule';
import { COLOUR_RULES, TENSION_RULES } from '../rules/tension-rules';

/** A way to restyle a whole song. */
export interface Recipe {
	readonly name: string;
	readonly words: string;
	readonly rules: readonly Rule[];
	/** How much it wants a proposal; 0 refuses it. The ranking decides between equals. */
	merit(place: Place, proposal: Proposal): number;
}

function rulesFor(...seats: Seat[]): Rule[] {
	return RULES.filter(({ seat }) => seat && seats.includes(seat));
}

/** What it adds is in the scale, and is no 11 against a major third. */
function addsGently({ chord, key }: Place, proposed: Chord): boolean {
	const own = chordPitchClasses(chord);
	return (
		notesOutside(proposed, key).every((note) => own.includes(note)) &&
		!hasTones(proposed.quality, TONE.majorThird, TONE.eleventh)
	);
}

function richerMerit(place: Place, proposal: Proposal): number {
	if (!addsGently(place, proposal.chord)) return 0;
	return hasSeat(proposal, 'ninth') && place.chord.quality !== 'm' ? 2 : 1;
}

function jazzierMerit(place: Place, proposal: Proposal): number {
	const { chord, key, next } = place;
	// Home stays home, or the song would lose its key.
	if (chord.root !== key.root) {
		if (hasSeat(proposal, 'tritone')) return 3;
		const own = chordPitchClasses(chord);
		const isKin =
			chordPitchClasses(proposal.chord).filter((note) => own.includes(note)).length > 1;
		if (hasSeat(proposal, 'dominant') && isKin && !isDiatonic(proposal.chord, key)) {
			return next && isBuiltOn(next, 'm') ? 4 : 3;
		}
	}
	const isTension = proposal.rules.some(({ feel }) => feel === 'richer');
	if (!isTension || !addsGently(place, proposal.chord)) return 0;
	return hasSeventh(proposal.chord) ? 2 : 1;
}

/** Home stays major, and a chord without a third has no brightness to lose. */
function darkerMerit({ chord, key }: Place, { chord: borrowed }: Proposal): number {
	if (chord.root === key.root || !isBuiltOn(chord, 'maj', 'm', 'dim')) return 0;
	if (!isDiatonic(borrowed, { ...key, scale: 'minor' })) return 0;
	return hasSeventh(borrowed) ? 2 : 1;
}

export const RECIPES: readonly Recipe[] = [
	{
		name: 'Simpler',
		words: 'Plain, direct chords',
		rules: SIMPLER_RULES,
		merit: (_, { chord }) =>
			['maj', 'm'].includes(chord.quality) ? 1 : 1 / chordPitchClasses(chord).length,
	},
	{
		name: 'Richer',
		words: 'Extra notes from the key',
		rules: [...TENSION_RULES, ...COLOUR_RULES, ADDED_THIRD],
		merit: richerMerit,
	},
	{
		name: 'Jazzier',
		words: 'Sevenths and sly detours',
		rules: [...TENSION_RULES, ...rulesFor('dominant', 'tritone'), ...COLOUR_RULES],
		merit: jazzierMerit,
	},
	{
		name: 'Darker',
		words: 'Chords borrowed from minor',
		rules: rulesFor('borrowed'),
		merit: darkerMerit,
	},
];
