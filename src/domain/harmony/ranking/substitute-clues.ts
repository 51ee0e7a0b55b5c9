import { chordPitchClasses, isDiatonic, sameChord, withBass, type Chord } from '../../theory/chord';
import { inScale } from '../../theory/key';
import { isBuiltOn, richShare } from '../chord-shape';
import type { Place } from '../place';
import { FACTS, leapShare, moveShare, placed, share } from './facts';
import type { Clues, Counts } from './model';

/** Prepares a place once, and returns what measures each candidate for it. */
export function substituteClues(counts: Counts, place: Place): (candidate: Chord) => Clues {
	const { key, chord, previous, next } = place;
	const original = placed(chord, key);
	const before = previous ? [placed(previous, key)] : [];
	const after = next && placed(next, key);
	const beside = [previous, next].filter((neighbour) => neighbour !== null);
	const richness = richShare([chord, ...beside]);
	const ownNotes = chordPitchClasses(chord);
	const nearbyNotes = [chord, ...beside].flatMap(chordPitchClasses);

	return (candidate) => {
		const proposed = placed(candidate, key);
		const notes = chordPitchClasses(candidate);
		const outside = notes.filter((note) => !inScale(note, key));
		const formSwap = share(counts, FACTS.formSwap(original, proposed));
		const anyForm = share(counts, FACTS.form(proposed));
		const keepsRoot = candidate.root === chord.root;
		const sharedNotes = notes.filter((note) => ownNotes.includes(note)).length / notes.length;
		return {
			exactSwap: Math.log(share(counts, FACTS.exactSwap(original, proposed), formSwap)),
			degreeSwap: Math.log(
				share(
					counts,
					FACTS.degreeSwap(original, proposed),
					moveShare(counts, [], proposed),
				),
			),
			form: Math.log(share(counts, FACTS.formOnDegree(proposed), anyForm)),
			moveIn: Math.log(moveShare(counts, before, proposed)),
			moveOut: after ? Math.log(moveShare(counts, [...before, proposed], after)) : 0,
			leapOut: after ? Math.log(leapShare(counts, [...before, proposed], after)) : 0,
			keepsRoot: Number(keepsRoot),
			keepsRootOfOdd: Number(
				keepsRoot &&
					(!isBuiltOn(chord, 'maj', 'm') || !isDiatonic(withBass(chord, null), key)),
			),
			keepsTriad: Number(proposed.degree === original.degree),
			sharedNotes,
			sharedWhenRich: richness * sharedNotes,
			rich: richShare([candidate]),
			richWhenRich: richness * richShare([candidate]),
			strangeNotes: outside.filter((note) => !nearbyNotes.includes(note)).length,
			keepsQuality: Number(
				candidate.quality === chord.quality && !isBuiltOn(chord, 'maj', 'm'),
			),
			copiesNeighbour: Number(beside.some((neighbour) => sameChord(neighbour, candidate))),
			neighbourRoot: Number(!keepsRoot && beside.some(({ root }) => root === candidate.root)),
			slash: Number(candidate.bass !== null),
		};
	};
}
