import { chordPitchClasses, isDiatonic, sameChord, withBass, type Chord } from '../../theory/chord';
import { isBuiltOn, notesOutside, richShare } from '../../theory/chord-shape';
import type { Place } from '../place';
import { FACTS, leapShare, moveShare, placed, share } from './facts';
import type { Clues, Counts } from './model';

type Measure = (candidate: Chord) => Clues;

/** Prepares a place once, and returns what measures each candidate for it. */
export function substituteClues(counts: Counts, place: Place): Measure {
	const [counted, compared] = [countedClues(counts, place), comparedClues(place)];
	return (candidate) => Object.assign(counted(candidate), compared(candidate));
}

/** How often real songs make this swap, use this chord, and move into and out of it. */
function countedClues(counts: Counts, { key, chord, previous, next }: Place): Measure {
	const original = placed(chord, key);
	const before = previous ? [placed(previous, key)] : [];
	const after = next && placed(next, key);

	return (candidate) => {
		const proposed = placed(candidate, key);
		const through = [...before, proposed];
		const common = moveShare(counts, [], proposed);
		const formSwap = share(counts, FACTS.formSwap(original, proposed));
		const anyForm = share(counts, FACTS.form(proposed));
		const form = share(counts, FACTS.formOnDegree(proposed), anyForm);
		return {
			exactSwap: Math.log(share(counts, FACTS.exactSwap(original, proposed), formSwap)),
			degreeSwap: Math.log(share(counts, FACTS.degreeSwap(original, proposed), common)),
			common: Math.log(common),
			form: Math.log(form),
			formBefore: Math.log(
				after ? share(counts, FACTS.formBefore(proposed, after), form) : form,
			),
			moveIn: Math.log(moveShare(counts, before, proposed)),
			moveOut: after ? Math.log(moveShare(counts, [proposed], after)) : 0,
			moveThrough: after ? Math.log(moveShare(counts, through, after)) : 0,
			leapThrough: after ? Math.log(leapShare(counts, through, after)) : 0,
			keepsTriad: Number(proposed.degree === original.degree),
		};
	};
}

/** How the candidate stands to the chord and its neighbours. These hold for chords never counted. */
function comparedClues({ key, chord, previous, next }: Place): Measure {
	const beside = [previous, next].filter((neighbour) => neighbour !== null);
	const richness = richShare([chord, ...beside]);
	const ownNotes = chordPitchClasses(chord);
	const nearbyNotes = [chord, ...beside].flatMap(chordPitchClasses);
	const hasRareTriad = !isBuiltOn(chord, 'maj', 'm');
	const isUnusual = hasRareTriad || !isDiatonic(withBass(chord, null), key);

	return (candidate) => {
		const notes = chordPitchClasses(candidate);
		const keepsRoot = candidate.root === chord.root;
		const sharedNotes = notes.filter((note) => ownNotes.includes(note)).length / notes.length;
		const rich = richShare([candidate]);
		return {
			keepsRoot: Number(keepsRoot),
			keepsUnusualRoot: Number(keepsRoot && isUnusual),
			keepsRareQuality: Number(hasRareTriad && candidate.quality === chord.quality),
			sharedNotes,
			sharedNotesAmongRich: richness * sharedNotes,
			rich,
			richAmongRich: richness * rich,
			strangeNotes: notesOutside(candidate, key).filter((note) => !nearbyNotes.includes(note))
				.length,
			copiesNeighbour: Number(beside.some((neighbour) => sameChord(neighbour, candidate))),
			neighbourRoot: Number(!keepsRoot && beside.some(({ root }) => root === candidate.root)),
			slash: Number(candidate.bass !== null),
		};
	};
}
