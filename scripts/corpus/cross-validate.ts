import { followers } from '@domain/harmony/next-chords';
import type { Model } from '@domain/harmony/ranking/model';
import { substitutes } from '@domain/harmony/substitutes';
import { sameChord, withBass, type Chord } from '@domain/theory/chord';
import { plainTriad } from '@domain/theory/chord-shape';
import { foldsOf, learn, openingSteps } from './learn';
import type { Lesson } from './lessons';

/** Where the real chord stood in the app's list, from 0; -1 when it was not there. */
type Rank = number;

function sameAboveBass(a: Chord, b: Chord): boolean {
	return sameChord(withBass(a, null), withBass(b, null));
}

function substituteRanks(model: Model, { swaps }: Lesson): Rank[] {
	return swaps
		.filter(({ place, substitute }) => !sameAboveBass(place.chord, substitute))
		.map(({ place, substitute }) =>
			substitutes(place, model).findIndex(({ chord }) => sameAboveBass(chord, substitute)),
		);
}

function nextRanks(model: Model, lesson: Lesson): Rank[] {
	return openingSteps(lesson).map(({ history, triad }) =>
		followers(lesson.key, history, model).findIndex(({ chord }) =>
			sameChord(plainTriad(chord), triad),
		),
	);
}

function summary(ranks: readonly Rank[]): object {
	const within = (depth: number): string =>
		`${((100 * ranks.filter((rank) => rank >= 0 && rank < depth).length) / ranks.length).toFixed(1)}%`;
	return { cases: ranks.length, first: within(1), 'in 4': within(4), 'in 12': within(12) };
}

/** Scores every song by a ranking whose counts and weights both come from the other songs. */
export function crossValidate(lessons: readonly Lesson[]): Record<string, object> {
	const trials = foldsOf(lessons).flatMap(({ heldOut, others }) => {
		const model = learn(others);
		return heldOut.map((lesson) => ({
			isMinor: lesson.key.scale === 'minor',
			substitute: substituteRanks(model, lesson),
			next: nextRanks(model, lesson),
		}));
	});
	const minor = trials.filter(({ isMinor }) => isMinor);
	return {
		substitutes: summary(trials.flatMap(({ substitute }) => substitute)),
		'substitutes, minor keys': summary(minor.flatMap(({ substitute }) => substitute)),
		'next chord': summary(trials.flatMap(({ next }) => next)),
		'next chord, minor keys': summary(minor.flatMap(({ next }) => next)),
	};
}
