import { readFileSync } from 'node:fs';

export function readJsonLines<Line>(file: string): Line[] {
	return readFileSync(file, 'utf8')
		.trim()
		.split('\n')
		.map((line) => JSON.parse(line));
}
