import { join } from 'node:path';
import { listJson } from '../list-json';
import { withHeardIn } from './heard-in';
import { withMoods } from './moods';
import { readLibrary } from './read-library';

export const LIBRARY_FILE = join(__dirname, '../../assets/data/progressions.json');

export function libraryJson(): string {
	return `${listJson(withHeardIn(withMoods(readLibrary())))}\n`;
}
