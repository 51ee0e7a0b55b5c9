// npm run build:sections -- FOLDER JAZZ_FILE
// Ranks the progressions that Add a section offers, from the sections of real songs.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { listId, type ListName } from '@domain/form/known-sections';
import { FULL_BARS, SHORT_BARS } from '@domain/form/section-shape';
import { readJsonLines } from '../corpus/json-lines';
import type { JazzChart } from '../corpus/lessons';
import { readCorpus } from '../corpus/read-corpus';
import { hitOutline, type Outline } from './outline';
import { pointsList } from './rank';
import { standardOutline } from './standard-outline';

const FILE = join(__dirname, '../../assets/data/section-progressions.json');

const LISTS: readonly ListName[] = (['pop', 'jazz'] as const).flatMap((style) =>
	(['major', 'minor'] as const).flatMap((mode) =>
		[SHORT_BARS, FULL_BARS].map((bars) => ({ style, mode, bars })),
	),
);

function writeLists(songs: readonly Outline[]): void {
	const lines = LISTS.map(
		(name) => `"${listId(name)}":${JSON.stringify(pointsList(songs, name))}`,
	);
	const json = `{\n${lines.join(',\n')}\n}\n`;
	writeFileSync(FILE, json);
	console.log(
		`Ranked the sections of ${songs.length} songs into ${Math.ceil(json.length / 1000)} kB.`,
	);
}

const [folder, jazzFile] = process.argv.slice(2);
if (jazzFile) {
	const standards = readJsonLines<JazzChart>(jazzFile).map(standardOutline);
	writeLists([...readCorpus(folder).map(hitOutline), ...standards]);
} else {
	console.error('Name the hits and the standards: npm run build:sections -- FOLDER JAZZ_FILE');
	process.exitCode = 1;
}
