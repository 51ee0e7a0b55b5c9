import type { ChordEvent } from '../../song/song';
import { chordId } from '../../theory/chord';

/**
 * Two chords are alike when they lead on to the same chord, or end the same run of three. Between
 * them these hold every chord of a repeated passage, even the last, whose way on may differ.
 */
const WINDOWS = [
	[0, 1],
	[-2, -1, 0],
];

/** Shares the chords out into groups that a version must treat the same, each in time order. */
export function alikeChords(chords: readonly ChordEvent[]): ChordEvent[][] {
	const ids = chords.map(chordId);
	const parents = chords.map((_, index) => index);
	const leaderOf = (index: number): number =>
		parents[index] === index ? index : leaderOf(parents[index]);

	for (const offsets of WINDOWS) {
		const firstWith = new Map<string, number>();
		chords.forEach((_, index) => {
			const run = offsets.map((offset) => ids[index + offset]).join();
			const first = firstWith.get(run) ?? index;
			firstWith.set(run, first);
			parents[leaderOf(index)] = leaderOf(first);
		});
	}

	const groups = chords.map((): ChordEvent[] => []);
	chords.forEach((chord, index) => groups[leaderOf(index)].push(chord));
	return groups.filter((group) => group.length > 0);
}
