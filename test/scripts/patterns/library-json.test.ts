import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { LIBRARY_FILE, libraryJson } from '@/scripts/patterns/library-json';

it('bundles the patterns that the grids give (if not, run `npm run build:patterns`)', () => {
	expect(JSON.parse(readFileSync(LIBRARY_FILE, 'utf8'))).toEqual(JSON.parse(libraryJson()));
});
