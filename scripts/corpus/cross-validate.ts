import { followers } from '@domain/harmony/followers';
import type { Place } from '@domain/harmony/place';
import { readCounts } from '@domain/harmony/ranking/counts';
import type { Model } from '@domain/harmony/ranking/model';
import { substitutes } from '@domain/harmony/substitutes';
import { sameChord, withBass, type Chord } from '@domain/theory/chord';
import { sameTriad } from '@domain/theory/chord-shape';
import { foldsOf } from './folds';
import { learn } from './learn';
import type { Lesson } from './lessons';
import {
	endingQuestions,
	openingQuestions,
	outOfSong,
	swapQuestions,
	type Question,
} from './questions';

/** Where the real chord stood in the app's list, from 0; -1 when it was not there. */
type Rank = number;

function sameAboveBass(a: Chord, b: Chord): boolean {
	return sameChord(withBass(a, null), withBass(b, null));
}

function substituteRanks(model: Model, questions: readonly Question<Place>[]): Rank[] {
	return questions
		.filter(({ asked, answer }) => !sameAboveBass(asked.chord, answer))
		.map(({ asked, answer }) =>
			substitutes(asked, model).findIndex(({ chord }) => sameAboveBass(chord, answer)),
		);
}

function hasNoSlash({ asked, answer }: Question<Place>): boolean {
	return [...asked.before, asked.chord, ...asked.after, answer].every(
		({ bass }) => bass === null,
	);
}

const MEASURES: Readonly<Record<string, (model: Model, lesson: Lesson) => Rank[]>> = {
	substitute: (model, lesson) => substituteRanks(model, swapQuestions(lesson)),
	'substitute, neighbours only': (model, lesson) =>
		substituteRanks(model, swapQuestions(lesson).map(outOfSong)),
	'substitute, neighbours only, no slash chords': (model, lesson) =>
		substituteRanks(model, swapQuestions(lesson).map(outOfSong).filter(hasNoSlash)),
	ending: (model, lesson) => substituteRanks(model, endingQuestions(lesson)),
	'next chord': (model, lesson) =>
		openingQuestions(lesson).map(({ asked, answer }) =>
			followers(asked, model).findIndex(({ chord }) => sameTriad(chord, answer)),
		),
};

function summary(ranks: readonly Rank[]): object {
	const within = (depth: number): string =>
		`${((100 * ranks.filter((rank) => rank >= 0 && rank < depth).length) / ranks.length).toFixed(1)}%`;
	return { cases: ranks.length, first: within(1), 'in 4': within(4), 'in 12': within(12) };
}

/** Scores every song by a ranking whose counts and weights both come from the other songs. */
export function crossValidate(lessons: readonly Lesson[]): Record<string, object> {
	const ranks: Record<string, Rank[]> = {};
	for (const { heldOut, others } of foldsOf(lessons)) {
		const { weights, table } = learn(others);
		const model = { weights, counts: readCounts(table) };
		for (const lesson of heldOut) {
			for (const [name, measure] of Object.entries(MEASURES))
				(ranks[`${lesson.style} ${name}`] ??= []).push(...measure(model, lesson));
		}
	}
	return Object.fromEntries(Object.entries(ranks).map(([name, all]) => [name, summary(all)]));
}
