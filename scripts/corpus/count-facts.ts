import { changesOf } from '@domain/harmony/next-chords';
import { FACTS, placed, type Fact } from '@domain/harmony/ranking/facts';
import type { Counts } from '@domain/harmony/ranking/model';
import type { Lesson } from './lessons';

/** A context heard less often than this says too little to be worth its bytes. */
const LEAST_COUNT = 3;

function factsOf({ key, chords, swaps }: Lesson): Fact[] {
	const forms = chords
		.map((chord) => placed(chord, key))
		.flatMap((chord, index, all) => [
			FACTS.form(chord),
			FACTS.formOnDegree(chord),
			...(index > 0 ? [FACTS.formBefore(all[index - 1], chord)] : []),
		]);

	const moves = changesOf(chords)
		.map((chord) => placed(chord, key))
		.flatMap((chord, index, all) => {
			const [earlier, last] = [all[index - 2], all[index - 1]];
			return [
				FACTS.degree(chord),
				...(last
					? [FACTS.move(last, chord), FACTS.leap(last, chord)]
					: [FACTS.opening(chord)]),
				...(earlier
					? [
							FACTS.secondMove(earlier, last, chord),
							FACTS.secondLeap(earlier, last, chord),
						]
					: []),
			];
		});

	const trades = swaps.flatMap(({ place, substitute }) =>
		[FACTS.formSwap, FACTS.degreeSwap, FACTS.exactSwap].map((fact) =>
			fact(placed(place.chord, key), placed(substitute, key)),
		),
	);
	return [...forms, ...moves, ...trades];
}

/** A song counts once for each fact, however often it repeats it, so no long vamp can outvote the rest. */
export function countFacts(lessons: readonly Lesson[]): Counts {
	const tallies = new Map<string, { n: number; of: Record<string, number> }>();
	for (const lesson of lessons) {
		const distinct = new Map(factsOf(lesson).map((fact) => [String(fact), fact]));
		for (const [context, outcome] of distinct.values()) {
			const tally = tallies.get(context) ?? { n: 0, of: {} };
			tally.n++;
			tally.of[outcome] = (tally.of[outcome] ?? 0) + 1;
			tallies.set(context, tally);
		}
	}
	const kept = [...tallies].filter(([, { n }]) => n >= LEAST_COUNT);
	return Object.fromEntries(kept.sort(([a], [b]) => (a < b ? -1 : 1)));
}
