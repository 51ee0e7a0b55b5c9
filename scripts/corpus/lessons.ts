// What one real song teaches: the order of its chords, and where a repeat swaps one for another.
import type { Place } from '@domain/harmony/place';
import { chordId, withoutRepeats, type Chord } from '@domain/theory/chord';
import type { Key } from '@domain/theory/key';
import { bundledChord } from './bundled-chord';
import type { CorpusBar, CorpusSong } from './read-corpus';

export interface Swap {
	readonly place: Place;
	readonly substitute: Chord;
}

export interface Lesson {
	readonly key: Key;
	/** The song's chords in order, each held chord once. */
	readonly chords: readonly Chord[];
	readonly swaps: readonly Swap[];
}

/** A passage repeats when the rest of its phrase matches, or this many chords on either side. */
const MATCHING_CHORDS = 2;

function chordsOf(bars: readonly CorpusBar[]): Chord[] {
	const played = bars.flatMap((bar) => bar.chords);
	return withoutRepeats(played.flatMap((chord) => (chord && bundledChord(chord)) ?? []));
}

/** Where two runs of chords agree for `reach` chords on both sides of one that differs. */
function swapsIn(key: Key, runs: readonly (readonly Chord[])[], reach: number): Swap[] {
	const bySurroundings = new Map<string, Map<string, Place>>();
	for (const run of runs) {
		const ids = run.map(chordId);
		for (let at = 1; at < run.length - 1; at++) {
			const around = `${ids.slice(Math.max(0, at - reach), at)} ? ${ids.slice(at + 1, at + 1 + reach)}`;
			const place = {
				key,
				chord: run[at],
				previous: run[at - 1],
				next: run[at + 1],
				melody: [],
			};
			bySurroundings.set(
				around,
				(bySurroundings.get(around) ?? new Map()).set(ids[at], place),
			);
		}
	}
	return [...bySurroundings.values()].flatMap((variants) => {
		const places = [...variants.values()];
		return places.flatMap((place) =>
			places
				.filter((other) => other !== place)
				.map(({ chord }) => ({ place, substitute: chord })),
		);
	});
}

export function lessonOf(song: CorpusSong): Lesson {
	const key: Key = { root: 0, scale: song.mode };
	const chords = chordsOf(song.bars);
	const phrases = song.sections.flatMap((section) => section.phrases.map(chordsOf));
	const swaps = [...swapsIn(key, phrases, Infinity), ...swapsIn(key, [chords], MATCHING_CHORDS)];
	return {
		key,
		chords,
		swaps: [...new Map(swaps.map((swap) => [JSON.stringify(swap), swap])).values()],
	};
}
