import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Progression } from '@domain/song/progressions/progression';
import { STYLES, type ProgressionStyle } from '@domain/song/progressions/progression-style';
import { readEntry, type Entry } from './read-entry';

const AFTER_EVERY_RANK = 1000;

function readStyle(style: ProgressionStyle): Entry[] {
	const file = `${style.toLowerCase().replace('&', 'n')}.txt`;
	return readFileSync(join(__dirname, 'library', file), 'utf8')
		.replaceAll('\r', '')
		.trim()
		.split(/\n{2,}/)
		.map((text) => readEntry(text, style));
}

/** The ranked entries first. Then the styles are interleaved, each in the order of its file. */
export function readLibrary(): Progression[] {
	return STYLES.flatMap((style) =>
		readStyle(style).map(({ progression, rank }, index, entries) => ({
			progression,
			place: rank ?? AFTER_EVERY_RANK + index / entries.length,
		})),
	)
		.sort((a, b) => a.place - b.place)
		.map(({ progression }) => progression);
}
