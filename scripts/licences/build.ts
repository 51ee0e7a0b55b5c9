import { writeFileSync } from 'node:fs';
import { collectLicences } from './collect';

writeFileSync('assets/data/licences.json', `${JSON.stringify(collectLicences(), null, '\t')}\n`);
