import { writeFileSync } from 'node:fs';
import { collectLicences } from './collect';
import { findBundledPackages } from './find-bundled';

function write(path: string, value: unknown): void {
	writeFileSync(path, `${JSON.stringify(value, null, '\t')}\n`);
}

const bundled = findBundledPackages();
write('scripts/licences/bundled.json', bundled);
write('assets/data/licences.json', collectLicences(bundled));
