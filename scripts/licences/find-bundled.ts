import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';

const FOLDER = 'build/mapped-bundles';
const PACKAGE_FOLDER = /(?<=node_modules\/)(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

/** The folders, under `node_modules`, of every package whose code reaches a phone or a browser. */
export function findBundledPackages(): string[] {
	execSync(`npm run -s offline -- export --source-maps --no-bytecode --output-dir ${FOLDER}`);
	const sources: string[] = readdirSync(FOLDER, { recursive: true, encoding: 'utf8' })
		.filter((file) => file.endsWith('.map'))
		.flatMap((file) => JSON.parse(readFileSync(`${FOLDER}/${file}`, 'utf8')).sources);
	return [...new Set(sources.flatMap((path) => PACKAGE_FOLDER.exec(path)?.[0] ?? []))].sort();
}
