// Writes the bundled pattern library from the step grids in genres/.
import { writeFileSync } from 'node:fs';
import { LIBRARY_FILE, libraryJson } from './library-json';

writeFileSync(LIBRARY_FILE, libraryJson());
console.log(`Wrote ${LIBRARY_FILE}`);
