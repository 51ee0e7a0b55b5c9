// npm run build:counts -- FOLDER [--cross-validate]
// Learns the ranking from a folder of corpus files, or measures it on songs that it has not seen.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { crossValidate } from './cross-validate';
import { learn } from './learn';
import { lessonOf, type Lesson } from './lessons';
import { readCorpus } from './read-corpus';

const TABLE = join(__dirname, '../../assets/data/chord-counts.json');

function writeTable(lessons: readonly Lesson[]): void {
	// One context a line keeps the file small and its diffs readable.
	const json = `${JSON.stringify(learn(lessons)).replaceAll('}},', '}},\n')}\n`;
	writeFileSync(TABLE, json);
	console.log(`Counted ${lessons.length} songs into ${Math.ceil(json.length / 1000)} KB.`);
}

const { positionals, values } = parseArgs({
	allowPositionals: true,
	options: { 'cross-validate': { type: 'boolean' } },
});
const lessons = positionals.flatMap(readCorpus).map(lessonOf);

if (lessons.length === 0) {
	console.error('Name a folder of salami_chords.txt files: npm run build:counts -- FOLDER');
	process.exitCode = 1;
} else if (values['cross-validate']) {
	console.table(crossValidate(lessons));
} else {
	writeTable(lessons);
}
