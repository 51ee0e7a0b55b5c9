import type { PackedFill, PackedPattern } from '@domain/accompaniment/patterns/packed-pattern';
import type { Genre } from '@domain/accompaniment/patterns/pattern-library';
import { FILLS_OPENING, readFills } from './read-fills';
import { readPattern } from './read-pattern';

const HEADING = /^\[(?<id>[a-z-]+)\] (?<name>.+), (?<tempo>\d+) BPM$/;

interface GenreSource {
	readonly genre: Genre;
	readonly patterns: readonly PackedPattern[];
	readonly fills: readonly PackedFill[];
}

/** The runs of lines between blank ones, without the comments. */
function paragraphsOf(text: string): string[][] {
	return text
		.split(/\n\s*\n/)
		.map((paragraph) =>
			paragraph
				.split('\n')
				.map((line) => line.trim())
				.filter((line) => line !== '' && !line.startsWith('#')),
		)
		.filter((lines) => lines.length > 0);
}

/** Reads a genre's file: a heading, then a paragraph for each pattern or set of fills. */
export function readGenre(text: string): GenreSource {
	const [[heading] = [''], ...paragraphs] = paragraphsOf(text);
	const fields = HEADING.exec(heading)?.groups;
	if (!fields) throw new Error(`"${heading}" should read like "[pop] Pop, 104 BPM"`);
	const genre = { id: fields.id, name: fields.name, tempo: Number(fields.tempo) };
	const patterns: PackedPattern[] = [];
	const fills: PackedFill[] = [];
	for (const lines of paragraphs) {
		try {
			if (lines[0].startsWith(FILLS_OPENING)) fills.push(...readFills(lines, genre.id));
			else patterns.push(readPattern(lines, genre.id));
		} catch (error) {
			throw new Error(`${lines[0]}: ${(error as Error).message}`, { cause: error });
		}
	}
	return { genre, patterns, fills };
}
