import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { listJson } from '../list-json';
import { readGenre } from './read-genre';

const GENRES_FOLDER = join(__dirname, 'genres');

export const LIBRARY_FILE = join(__dirname, '../../assets/data/patterns.json');

/** The bundled library as the grids give it, with the genres in the order of their file names. */
export function libraryJson(): string {
	const sources = readdirSync(GENRES_FOLDER)
		.filter((file) => file.endsWith('.txt'))
		.sort()
		.map((file) => readGenre(readFileSync(join(GENRES_FOLDER, file), 'utf8')));
	const genres = listJson(sources.map((source) => source.genre));
	const patterns = listJson(sources.flatMap((source) => source.patterns));
	const fills = listJson(sources.flatMap((source) => source.fills));
	return `{"genres":${genres},"patterns":${patterns},"fills":${fills}}\n`;
}
