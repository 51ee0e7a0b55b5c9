import { formsOf, triadsAfter } from '@domain/harmony/next-candidates';
import { proposalsFor } from '@domain/harmony/proposals';
import { readCounts, sharesIn, type Counts } from '@domain/harmony/ranking/counts';
import { formClues } from '@domain/harmony/ranking/form-clues';
import type { Model, Weights } from '@domain/harmony/ranking/model';
import { nextClues } from '@domain/harmony/ranking/next-clues';
import { substituteClues } from '@domain/harmony/ranking/substitute-clues';
import { jazzAt } from '@domain/harmony/style';
import { sameChord, soundsSame } from '@domain/theory/chord';
import { plainTriad, sameTriad } from '@domain/theory/chord-shape';
import { countFacts } from './count-facts';
import { fitStyles, styledChoice, type StyledChoice } from './fit-styles';
import { foldsOf } from './folds';
import type { Lesson } from './lessons';
import {
	endingQuestions,
	nextQuestions,
	openingQuestions,
	outOfSong,
	swapQuestions,
} from './questions';

type ChoicesOf = (counts: Counts, lesson: Lesson) => StyledChoice[];

/** Each swap is asked in its song and out of it, since a user's song may be a few chords long. */
const substituteChoices: ChoicesOf = (counts, lesson) => {
	const swaps = swapQuestions(lesson);
	return [...swaps, ...swaps.map(outOfSong), ...endingQuestions(lesson)].flatMap(
		({ asked, answer }) => {
			const jazz = jazzAt(counts, asked);
			const chords = proposalsFor(asked).map(({ chord }) => chord);
			return styledChoice(
				chords.map(substituteClues(sharesIn(counts, jazz), asked)),
				chords.findIndex((chord) => soundsSame(chord, answer)),
				jazz,
			);
		},
	);
};

const nextChoices: ChoicesOf = (counts, lesson) =>
	[...nextQuestions(lesson), ...openingQuestions(lesson)].flatMap(({ asked, answer }) => {
		const jazz = jazzAt(counts, asked);
		const triads = triadsAfter(asked);
		return styledChoice(
			triads.map(nextClues(sharesIn(counts, jazz), asked)),
			triads.findIndex((triad) => sameTriad(triad, answer)),
			jazz,
		);
	});

const formChoices: ChoicesOf = (counts, lesson) =>
	nextQuestions(lesson).flatMap(({ asked, answer }) => {
		const jazz = jazzAt(counts, asked);
		const forms = formsOf(plainTriad(answer), asked);
		return styledChoice(
			forms.map(formClues(sharesIn(counts, jazz), asked)),
			forms.findIndex((form) => sameChord(form, answer)),
			jazz,
		);
	});

/** Each song is judged by the counts of other songs, or the weights would trust counts too much. */
export function learn(lessons: readonly Lesson[]): { weights: Model['weights']; table: string } {
	const folds = foldsOf(lessons).map(({ heldOut, others }) => ({
		heldOut,
		counts: readCounts(countFacts(others)),
	}));
	const fit = (choicesOf: ChoicesOf): Weights =>
		fitStyles(
			folds.flatMap(({ heldOut, counts }) =>
				heldOut.flatMap((lesson) => choicesOf(counts, lesson)),
			),
		);
	return {
		weights: {
			substitute: fit(substituteChoices),
			next: fit(nextChoices),
			form: fit(formChoices),
		},
		table: countFacts(lessons),
	};
}
