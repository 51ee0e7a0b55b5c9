import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** The lines of a file in this folder. */
export function readLines(file: string): string[] {
	return readFileSync(join(__dirname, file), 'utf8').trim().split(/\r?\n/);
}
