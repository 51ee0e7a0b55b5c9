// npm run build:tunes -- TUNES_FILE [--cross-validate]
// Learns to harmonize from melodies with chords, or measures it on songs that it has not seen.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { harmonize } from '@domain/harmony/tune/harmonize';
import { movesLikeFolk, WEIGHT_STEP } from '@domain/harmony/tune/song-tune';
import { triadChances } from '@domain/harmony/tune/triad-chances';
import { mean } from '@domain/numbers';
import { sameTriad } from '@domain/theory/chord-shape';
import { foldsOf } from '../folds';
import { fitTunes } from './fit-tunes';
import { readTuneLessons, type TuneLesson } from './read-tunes';

const WEIGHTS = join(__dirname, '../../../assets/data/tune-weights.json');

/** What a user is likeliest to record: a song's first two passages that are sung throughout. */
function openingsOf(passages: readonly TuneLesson[]): TuneLesson[] {
	return passages.filter(({ silentBars }) => silentBars <= 1).slice(0, 2);
}

function marksOf(lesson: TuneLesson, weights: Float64Array): number[] {
	const tune = {
		...lesson,
		isFolk: lesson.isFolk || movesLikeFolk(lesson.notes, lesson.timeSig),
	};
	return harmonize(tune, triadChances(tune, weights)).map((triad, slot) =>
		Number(sameTriad(triad, lesson.answers[slot])),
	);
}

function crossValidate(songs: readonly TuneLesson[][]): object[] {
	const marks: Record<string, number[]> = {};
	for (const { heldOut, others } of foldsOf(songs)) {
		const weights = fitTunes(others.flat());
		const draws = { openings: heldOut.flatMap(openingsOf), 'all passages': heldOut.flat() };
		for (const [draw, lessons] of Object.entries(draws)) {
			for (const lesson of lessons)
				(marks[`${lesson.isFolk ? 'folk' : 'pop'}, ${draw}`] ??= []).push(
					...marksOf(lesson, weights),
				);
		}
	}
	return Object.entries(marks).map(([style, all]) => ({
		style,
		'half bars': all.length,
		right: `${(100 * mean(all)).toFixed(1)}%`,
	}));
}

function writeWeights(songs: readonly TuneLesson[][]): void {
	const steps = [...fitTunes(songs.flat())].map((weight) => Math.round(weight / WEIGHT_STEP));
	const json = `${JSON.stringify({ weights: JSON.stringify(steps) }, null, '\t')}\n`;
	writeFileSync(WEIGHTS, json);
	console.log(`Fitted ${songs.length} songs into ${Math.ceil(json.length / 1000)} kB.`);
}

const { positionals, values } = parseArgs({
	allowPositionals: true,
	options: { 'cross-validate': { type: 'boolean' } },
});

if (positionals.length !== 1) {
	console.error('Name the file of tunes: npm run build:tunes -- TUNES_FILE');
	process.exitCode = 1;
} else if (values['cross-validate']) {
	console.table(crossValidate(readTuneLessons(positionals[0])));
} else {
	writeWeights(readTuneLessons(positionals[0]));
}
