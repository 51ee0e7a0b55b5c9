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

function crossValidate(songs: readonly TuneLesson[][]): object[] {
	const marks = { pop: [] as number[], folk: [] as number[] };
	for (const { heldOut, others } of foldsOf(songs)) {
		const weights = fitTunes(others.flat());
		for (const lesson of heldOut.flat()) {
			const tune = {
				...lesson,
				isFolk: lesson.isFolk || movesLikeFolk(lesson.notes, lesson.timeSig),
			};
			const triads = harmonize(tune, triadChances(tune, weights));
			marks[lesson.isFolk ? 'folk' : 'pop'].push(
				...triads.map((triad, slot) => Number(sameTriad(triad, lesson.answers[slot]))),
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
