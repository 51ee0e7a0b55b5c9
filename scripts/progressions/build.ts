// Writes the bundled progressions from the text files in library/.
// Given a folder of corpus songs, it first works out again which of them play each progression.
import { writeFileSync } from 'node:fs';
import { readCorpus } from '../corpus/read-corpus';
import { HEARD_IN_FILE, heardInTable } from './heard-in';
import { LIBRARY_FILE, libraryJson } from './library-json';
import { readLibrary } from './read-library';

const [corpusFolder] = process.argv.slice(2);
if (corpusFolder !== undefined) {
	const songs = readCorpus(corpusFolder);
	if (songs.length === 0) throw new Error(`There are no corpus songs in ${corpusFolder}.`);
	writeFileSync(HEARD_IN_FILE, heardInTable(readLibrary(), songs));
	console.log(`Wrote ${HEARD_IN_FILE}`);
}

writeFileSync(LIBRARY_FILE, libraryJson());
console.log(`Wrote ${LIBRARY_FILE}`);
