// Where a song plays a passage again with one chord changed, it shows a substitute that works.
import { chordId, sameChord, type Chord } from '@domain/theory/chord';

export interface Swap {
	/** The index of the chord in its song. */
	readonly at: number;
	readonly substitute: Chord;
}

/** A passage repeats when the rest of its phrase matches, or this many chords on either side. */
const MATCHING_CHORDS = 2;

type Trade = readonly [previous: Chord, chord: Chord, next: Chord, substitute: Chord];

/** Where two runs of chords agree for `reach` chords on both sides of one that differs. */
function tradesIn(runs: readonly (readonly Chord[])[], reach: number): Trade[] {
	const bySurroundings = new Map<string, Map<string, Chord[]>>();
	for (const run of runs) {
		const ids = run.map(chordId);
		for (let at = 1; at < run.length - 1; at++) {
			const around = `${ids.slice(Math.max(0, at - reach), at)} ? ${ids.slice(at + 1, at + 1 + reach)}`;
			const variants = bySurroundings.get(around) ?? new Map();
			bySurroundings.set(around, variants.set(ids[at], run.slice(at - 1, at + 2)));
		}
	}
	return [...bySurroundings.values()].flatMap((variants) =>
		[...variants.values()].flatMap(([previous, chord, next], _, all) =>
			all
				.filter((other) => other[1] !== chord)
				.map((other): Trade => [previous, chord, next, other[1]]),
		),
	);
}

export function playsAt(chords: readonly Chord[], from: number, run: readonly Chord[]): boolean {
	return run.every((chord, step) => chords[from + step] && sameChord(chords[from + step], chord));
}

export function swapsIn(chords: readonly Chord[], phrases: readonly Chord[][]): Swap[] {
	const trades = [...tradesIn(phrases, Infinity), ...tradesIn([chords], MATCHING_CHORDS)];
	return [...new Map(trades.map((trade) => [String(trade.map(chordId)), trade])).values()].map(
		(trade) => ({
			at: 1 + chords.findIndex((_, from) => playsAt(chords, from, trade.slice(0, 3))),
			substitute: trade[3],
		}),
	);
}

/** Where the chords that lead to the song's last one had gone somewhere else before. */
export function endingSwaps(chords: readonly Chord[]): Swap[] {
	const [substitute] = chords.slice(-1);
	const wayIn = chords.slice(-1 - MATCHING_CHORDS, -1);
	const others = chords.flatMap((chord, at) =>
		playsAt(chords, at - wayIn.length, wayIn) && !sameChord(chord, substitute)
			? [[chordId(chord), { at, substitute }] as const]
			: [],
	);
	return [...new Map(others).values()];
}
