import { changesOf, triadsAfter } from '@domain/harmony/next-chords';
import { proposalsFor } from '@domain/harmony/proposals';
import type { Counts, Model } from '@domain/harmony/ranking/model';
import { nextClues } from '@domain/harmony/ranking/next-clues';
import { substituteClues } from '@domain/harmony/ranking/substitute-clues';
import { range } from '@domain/numbers';
import { sameChord, soundsSame, type Chord } from '@domain/theory/chord';
import { plainTriad } from '@domain/theory/chord-shape';
import { countFacts } from './count-facts';
import { fitWeights, type Choice } from './fit-weights';
import type { Lesson } from './lessons';

const FOLDS = 5;

/** Suggestions matter most while a song is young, before it has begun to repeat itself. */
const OPENING_CHORDS = 8;

interface Fold {
	readonly heldOut: readonly Lesson[];
	readonly others: readonly Lesson[];
}

export function foldsOf(lessons: readonly Lesson[]): Fold[] {
	return range(0, FOLDS).map((fold) => ({
		heldOut: lessons.filter((_, index) => index % FOLDS === fold),
		others: lessons.filter((_, index) => index % FOLDS !== fold),
	}));
}

/** Each of the song's opening chords but the first, as a triad, with the chords before it. */
export function openingSteps({ chords }: Lesson): { history: Chord[]; triad: Chord }[] {
	const opening = changesOf(chords).slice(0, OPENING_CHORDS);
	return range(1, opening.length).map((at) => ({
		history: opening.slice(0, at),
		triad: plainTriad(opening[at]),
	}));
}

function substituteChoices(counts: Counts, { swaps }: Lesson): Choice[] {
	return swaps.map(({ place, substitute }) => {
		const chords = proposalsFor(place).map(({ chord }) => chord);
		return {
			options: chords.map(substituteClues(counts, place)),
			chosen: chords.findIndex((chord) => soundsSame(chord, substitute)),
		};
	});
}

function nextChoices(counts: Counts, lesson: Lesson): Choice[] {
	return openingSteps(lesson).map(({ history, triad }) => {
		const triads = triadsAfter(lesson.key, history);
		return {
			options: triads.map(nextClues(counts, lesson.key, history)),
			chosen: triads.findIndex((other) => sameChord(other, triad)),
		};
	});
}

/** Each song is judged by the counts of other songs, or the weights would trust counts too much. */
export function learn(lessons: readonly Lesson[]): Model {
	const folds = foldsOf(lessons).map(({ heldOut, others }) => ({
		heldOut,
		counts: countFacts(others),
	}));
	const choices = (choicesOf: (counts: Counts, lesson: Lesson) => Choice[]): Choice[] =>
		folds
			.flatMap(({ heldOut, counts }) =>
				heldOut.flatMap((lesson) => choicesOf(counts, lesson)),
			)
			.filter(({ chosen }) => chosen >= 0);
	return {
		weights: {
			substitute: fitWeights(choices(substituteChoices)),
			next: fitWeights(choices(nextChoices)),
		},
		counts: countFacts(lessons),
	};
}
