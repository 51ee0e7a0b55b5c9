import type { Position } from '@domain/harmony/position';
import { TOTAL, type Fact } from '@domain/harmony/ranking/counts';
import { FACTS, chordInKey, type ChordInKey } from '@domain/harmony/ranking/facts';
import { changesOf } from '@domain/harmony/ranking/next-clues';
import { memoiseWeakly } from '@domain/memoise';
import type { Lesson } from './lessons';

/** A context heard less often than this says too little to be worth its bytes. */
const LEAST_COUNT = 7;

/** The songs of each style: pop, then jazz. */
type Tally = [number, number];

function formFacts(chord: ChordInKey, position: Position, last?: ChordInKey): Fact[] {
	const ofTwo = [FACTS.formBefore, FACTS.formAfter, FACTS.formInto];
	return [
		FACTS.form(chord),
		FACTS.formOnDegree(chord),
		FACTS.degreeAt(chord, position),
		FACTS.formAt(chord, position),
		...(last ? ofTwo.map((fact) => fact(last, chord)) : []),
	];
}

function moveFacts(before: readonly ChordInKey[], chord: ChordInKey): Fact[] {
	const [last, earlier] = [before.at(-1), before.at(-2)];
	if (!last) return [FACTS.degree(chord)];
	const ofTwo = [FACTS.move, FACTS.exactMove, FACTS.leap, FACTS.formLeap];
	return [
		FACTS.degree(chord),
		FACTS.thirdMove(before, chord),
		FACTS.thirdLeap(before, chord),
		...ofTwo.map((fact) => fact(last, chord)),
		...(earlier
			? [
					FACTS.secondMove(earlier, last, chord),
					FACTS.secondLeap(earlier, last, chord),
					FACTS.moveAfterNext(earlier, chord),
				]
			: []),
	];
}

/**
 * A song counts once for each form and swap, and once for each different way that it comes to a
 * move, so no long vamp can outvote the rest.
 */
const factsOf = memoiseWeakly(({ key, chords, positions, swaps }: Lesson): Fact[] => {
	const facts = new Map<string, Fact>();
	const note = (some: Fact[], way = ''): void =>
		some.forEach((fact) => facts.set(way + fact, fact));

	const all = chords.map((chord) => chordInKey(chord, key));
	all.forEach((chord, at) => note(formFacts(chord, positions[at], all[at - 1])));
	const changes = changesOf(chords).map((chord) => chordInKey(chord, key));
	changes.forEach((chord, at) => {
		const before = changes.slice(Math.max(0, at - 3), at);
		note(moveFacts(before, chord), String(before.map(({ degree }) => degree)));
	});
	for (const { at, substitute } of swaps) {
		const kinds = [FACTS.formSwap, FACTS.degreeSwap, FACTS.exactSwap];
		note(kinds.map((fact) => fact(all[at], chordInKey(substitute, key))));
	}
	return [...facts.values()];
});

function rowOf(context: string, tallies: ReadonlyMap<string, Tally>): string {
	const entries = [...tallies]
		.sort(([, a], [, b]) => b[0] + b[1] - a[0] - a[1])
		.map(([outcome, [pop, jazz]]) => `${outcome}=${pop || ''}${jazz ? `,${jazz}` : ''}`);
	return `${context}| ${entries.join(' ')} ;`;
}

/** The table that `readCounts` reads. */
export function countFacts(lessons: readonly Lesson[]): string {
	const contexts = new Map<string, Map<string, Tally>>();
	for (const lesson of lessons) {
		for (const [context, outcome] of factsOf(lesson)) {
			const tallies = contexts.get(context) ?? new Map<string, Tally>();
			for (const name of [TOTAL, outcome]) {
				const tally = tallies.get(name) ?? [0, 0];
				tally[Number(lesson.style === 'jazz')]++;
				tallies.set(name, tally);
			}
			contexts.set(context, tallies);
		}
	}
	const isCommon = ([pop, jazz]: Tally = [0, 0]): boolean => pop + jazz >= LEAST_COUNT;
	return [...contexts]
		.filter(([, tallies]) => isCommon(tallies.get(TOTAL)))
		.map(([context, tallies]) => rowOf(context, tallies))
		.sort()
		.join('');
}
