import {
	bassOf,
	chordId,
	chordPitchClasses,
	isDiatonic,
	sameChord,
	withBass,
} from '../../theory/chord';
import { isBuiltOn, notesOutside, richShare } from '../../theory/chord-shape';
import { bassStep } from '../lines';
import { MEMORY_CHORDS, type Place } from '../place';
import type { Share } from './counts';
import { FACTS, formShare, leapShare, moveShare, chordInKey, positionOdds } from './facts';
import { combineClues, type ClueFinder } from './model';

/** Prepares a place once, and returns what measures each candidate for it. */
export function substituteClues(share: Share, place: Place): ClueFinder {
	return combineClues(
		countedClues(share, place),
		comparedClues(place),
		playedClues(share, place),
	);
}

/** How often real songs make this swap, use this chord, and move into and out of it. */
function countedClues(share: Share, { key, chord, previous, next, position }: Place): ClueFinder {
	const original = chordInKey(chord, key);
	const [before, after] = [previous, next].map((each) =>
		each ? chordInKey(each, key) : undefined,
	);

	return (candidate) => {
		const proposed = chordInKey(candidate, key);
		const common = moveShare(share, proposed);
		const formSwap = share(FACTS.formSwap(original, proposed));
		const form = formShare(share, proposed);
		const there =
			positionOdds(share, proposed, position) +
			Math.log(share(FACTS.formAt(proposed, position), form) / form);
		return {
			formInto: Math.log(after ? share(FACTS.formInto(proposed, after), form) : form),
			exactSwap: Math.log(share(FACTS.exactSwap(original, proposed), formSwap)),
			degreeSwap: Math.log(share(FACTS.degreeSwap(original, proposed), common)),
			common: Math.log(common),
			form: Math.log(form),
			formBefore: Math.log(after ? share(FACTS.formBefore(proposed, after), form) : form),
			formAfter: Math.log(before ? share(FACTS.formAfter(before, proposed), form) : form),
			moveIn: Math.log(moveShare(share, proposed, before)),
			moveOut: after ? Math.log(moveShare(share, after, proposed)) : 0,
			moveThrough: after ? Math.log(moveShare(share, after, proposed, before)) : 0,
			leapThrough: after ? Math.log(leapShare(share, after, proposed, before)) : 0,
			position: position === 'ending' ? 0 : there,
			ends: position === 'ending' ? there : 0,
			keepsTriad: Number(proposed.degree === original.degree),
		};
	};
}

/** How the candidate stands to the chord and its neighbours. These hold for chords never counted. */
function comparedClues({ key, chord, previous, next }: Place): ClueFinder {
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
		const way = previous ? bassStep(previous, candidate) : 0;
		return {
			keepsRoot: Number(keepsRoot),
			keepsBass: Number(bassOf(candidate) === bassOf(chord)),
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
			bassWalks: Number(way !== 0 && !!next && bassStep(candidate, next) === way),
		};
	};
}

/** Whether the song, beyond the neighbours, plays such a chord already. */
function playedClues(share: Share, { key, chord, before, after }: Place): ClueFinder {
	const others = [...before.slice(0, -1), ...after.slice(1)];
	const played = new Set(others.map(chordId));
	const qualities = new Set([...before, chord, ...after].map(({ quality }) => quality));
	// The longer a song, the more it says that it has never played a chord.
	const length = Math.log(1 + others.length) / Math.log(2 * MEMORY_CHORDS);
	return (candidate) => {
		const [proposed, isPlayed] = [chordInKey(candidate, key), played.has(chordId(candidate))];
		return {
			played: Number(isPlayed),
			// A form that is rare in other songs is not rare in one that plays it.
			playedForm: isPlayed ? Math.log(formShare(share, proposed)) : 0,
			playedQuality: length * Number(qualities.has(candidate.quality)),
			commonInLongSong: length * Math.log(moveShare(share, proposed)),
			keepsRootInLongSong: length * Number(candidate.root === chord.root),
		};
	};
}
