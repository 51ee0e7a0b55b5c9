// npm run build:counts -- HITS_FOLDER JAZZ_FILE [--cross-validate]
// Learns the ranking from the two corpora, or measures it on songs that it has not seen.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { crossValidate } from './cross-validate';
import { readJsonLines } from './json-lines';
import { learn } from './learn';
import { jazzLesson, popLesson, type JazzChart, type Lesson } from './lessons';
import { readCorpus } from './read-corpus';

const TABLE = join(__dirname, '../../assets/data/chord-counts.json');

function readLessons([hits, jazz]: readonly string[]): Lesson[] {
	return [...readCorpus(hits).map(popLesson), ...readJsonLines<JazzChart>(jazz).map(jazzLesson)];
}

function writeTable(lessons: readonly Lesson[]): void {
	// One weight a line keeps the diffs readable.
	const json = `${JSON.stringify(learn(lessons)).replace(/\]\}*,/g, '$&\n')}\n`;
	writeFileSync(TABLE, json);
	console.log(`Counted ${lessons.length} songs into ${Math.ceil(json.length / 1000)} kB.`);
}

const { positionals, values } = parseArgs({
	allowPositionals: true,
	options: { 'cross-validate': { type: 'boolean' } },
});

if (positionals.length !== 2) {
	console.error('Name both corpora: npm run build:counts -- HITS_FOLDER JAZZ_FILE');
	process.exitCode = 1;
} else if (values['cross-validate']) {
	console.table(crossValidate(readLessons(positionals)));
} else {
	writeTable(readLessons(positionals));
}
