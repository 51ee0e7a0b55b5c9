import { join } from 'node:path';
import { withHeardIn } from './heard-in';
import { readLibrary } from './read-library';

export const LIBRARY_FILE = join(__dirname, '../../assets/data/progressions.json');

/** One progression a line, so that a diff shows which of them changed. */
export function libraryJson(): string {
	const lines = withHeardIn(readLibrary()).map((progression) => JSON.stringify(progression));
	return `[\n${lines.join(',\n')}\n]\n`;
}
