// Writes the bundled guitar and ukulele shapes from chords-db.
import { writeFileSync } from 'node:fs';
import { fingeringTable, TABLE_FILE } from './table';

writeFileSync(TABLE_FILE, `${JSON.stringify(fingeringTable(), null, '\t')}\n`);
console.log(`Wrote ${TABLE_FILE}`);
