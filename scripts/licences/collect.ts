import { readdirSync, readFileSync } from 'node:fs';
import { dependencies } from '../../package.json';

/** The font package's licence file leaves out the notice that the font files themselves carry. */
const FONT_COPYRIGHT = 'Copyright 2015 Google LLC. All Rights Reserved.';

/** The end of a line that was wrapped to fit a terminal, unless a new notice follows it. */
const WRAPPED_LINE = /(?<=.{50})\n(?!\n|Copyright|.*(©|Public Domain))/g;

/** Workbox is a build tool, but it copies its own code into the web app's service worker. */
const LIBRARIES = [...Object.keys(dependencies), 'workbox-build'];

interface Notice {
	readonly heading: string;
	readonly text: string;
}

/** Joins wrapped lines, so that a narrow screen can wrap them for itself. */
function readProse(path: string): string {
	return readFileSync(path, 'utf8')
		.replace(/^[ \t]+|[ \t\r]+$|^-{4,}/gm, '')
		.replace(/\n{3,}/g, '\n\n')
		.trim()
		.replace(WRAPPED_LINE, ' ');
}

function licenceOf(name: string): string {
	const folder = `node_modules/${name}`;
	const file = readdirSync(folder).find((entry) => /^licen[cs]e(\.\w+)?$/i.test(entry));
	if (file) return readProse(`${folder}/${file}`);
	const { license } = JSON.parse(readFileSync(`${folder}/package.json`, 'utf8'));
	return `Published under the ${license} licence.`;
}

/** Each text once, under the names of the libraries that share it. */
function libraryLicences(bundled: readonly string[]): Notice[] {
	const namesByText = new Map<string, Set<string>>();
	for (const folder of [...LIBRARIES, ...bundled]) {
		const text = licenceOf(folder);
		const name = folder.replace(/.*node_modules\//, '');
		namesByText.set(text, new Set(namesByText.get(text)).add(name));
	}
	return [...namesByText].map(([text, names]) => ({ heading: [...names].join(', '), text }));
}

export function collectLicences(bundled: readonly string[]): Record<string, Notice[]> {
	const font = readProse('node_modules/@expo-google-fonts/google-sans-flex/LICENSE_FONT');
	// Debian's file tells how it was packaged before it comes to the notices.
	const [, samples] = readProse('assets/samples/LICENSE.txt').split('\nLicence:\n\n');
	return {
		samples: [{ heading: 'MuseScore General HQ', text: samples }],
		font: [{ heading: 'Google Sans Flex', text: `${FONT_COPYRIGHT}\n\n${font}` }],
		shapes: [{ heading: 'chords-db', text: licenceOf('@tombatossals/chords-db') }],
		libraries: libraryLicences(bundled),
	};
}
