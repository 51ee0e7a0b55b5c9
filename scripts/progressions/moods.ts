// moods.txt names the progressions of each mood. The choice is model-labelled.
import type { Progression } from '@domain/song/progressions/progression';
import {
	PROGRESSION_MOODS,
	type ProgressionMood,
} from '@domain/song/progressions/progression-mood';
import { readLines } from './read-lines';

export function withMoods(progressions: readonly Progression[]): Progression[] {
	const lists = readLines('moods.txt').map((line) => {
		const [mood, ...names] = line.split(/[:;] /);
		if (!(mood in PROGRESSION_MOODS)) throw new Error(`"${mood}" is not a mood.`);
		const stray = names.find((name) => !progressions.some((each) => each.name === name));
		if (stray) throw new Error(`No progression is called "${stray}".`);
		return { mood: mood as ProgressionMood, names };
	});
	return progressions.map((progression) => ({
		...progression,
		moods: lists
			.filter(({ names }) => names.includes(progression.name))
			.map(({ mood }) => mood),
	}));
}
