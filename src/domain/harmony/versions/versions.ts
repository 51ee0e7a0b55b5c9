import { keyOf, spanOfBars, type BarRange, type ChordEvent, type Song } from '../../song/song';
import { chordsIn, notesIn } from '../../song/spans';
import { chordAt } from '../../song/blocks';
import { sameChord } from '../../theory/chord';
import { runToEnd, type Work } from '../../work';
import { MOODS, type Mood } from '../moods';
import { melodyFits } from '../tune/fit-melody';
import { BRIGHTER } from './recipes/brighter';
import { DARKER } from './recipes/darker';
import { JAZZIER } from './recipes/jazzier';
import type { Recipe } from './recipes/recipe';
import { RICHER } from './recipes/richer';
import { SIMPLER } from './recipes/simpler';
import { SMOOTHER } from './recipes/smoother';
import { restyled } from './restyle';
import { sketchOf } from './sketch';
import type { Variant } from './variant';

export const FIT_MY_MELODY = 'Fit my melody';
export type VersionName = Mood | typeof FIT_MY_MELODY;

export interface Version {
	readonly name: VersionName;
	/** From gentle to bold. Each sounds different from the song, and from the others. */
	readonly variants: readonly Variant[];
	/** Why it has no variant. Null if it has one, or while one may still be found. */
	readonly excuse: string | null;
}

const RECIPES: Readonly<Record<Mood, Recipe>> = {
	Jazzier: JAZZIER,
	Richer: RICHER,
	Smoother: SMOOTHER,
	Darker: DARKER,
	Brighter: BRIGHTER,
	Simpler: SIMPLER,
};

/** The versions that a song is offered, before any has been worked out. */
export function emptyVersions(song: Song): Version[] {
	const names: VersionName[] = [
		...(song.notes.length > 0 ? ([FIT_MY_MELODY] as const) : []),
		...MOODS.filter(
			(mood) => song.chords.length > 0 && (RECIPES[mood].suits?.(keyOf(song)) ?? true),
		),
	];
	return names.map((name) => ({ name, variants: [], excuse: null }));
}

function excuseOf(name: VersionName, song: Song, bars: BarRange): string {
	const span = spanOfBars(song, bars);
	if (name === FIT_MY_MELODY)
		return notesIn(song, span).length > 0
			? 'Your chords fit it already'
			: 'No melody in these bars';
	return chordsIn(song, span).length > 0 ? RECIPES[name].excuse : 'No chords in these bars';
}

function soundAlike(a: readonly ChordEvent[], b: readonly ChordEvent[]): boolean {
	const isIn = (chords: readonly ChordEvent[]) => (chord: ChordEvent) => {
		const other = chordAt({ chords }, chord.startBeat);
		return other !== null && sameChord(other, chord);
	};
	return a.every(isIn(b)) && b.every(isIn(a));
}

/** Works out every version's first variant, then the bolder ones, and reports each as it comes. */
export function* findVersions(
	song: Song,
	bars: BarRange,
	report: (versions: readonly Version[]) => void = () => {},
): Work<readonly Version[]> {
	const versions = emptyVersions(song);
	const sketch = sketchOf(song, bars);
	const queues = versions.map(({ name }) =>
		name === FIT_MY_MELODY
			? melodyFits(sketch)
			: RECIPES[name].variants.map((stages) => restyled(sketch, stages)),
	);

	for (const wanted of [1, Infinity]) {
		for (const [index, queue] of queues.entries()) {
			while (queue.length > 0 && versions[index].variants.length < wanted) {
				yield;
				const variant = yield* queue.splice(0, 1)[0];
				const { name, variants } = versions[index];
				if (![song, ...variants].some(({ chords }) => soundAlike(chords, variant.chords)))
					versions[index] = { name, variants: [...variants, variant], excuse: null };
				else if (queue.length + variants.length === 0)
					versions[index] = { name, variants, excuse: excuseOf(name, song, bars) };
				report([...versions]);
			}
		}
	}
	return versions;
}

export function songVersions(song: Song, bars: BarRange): readonly Version[] {
	return runToEnd(findVersions(song, bars));
}
