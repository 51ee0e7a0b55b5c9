import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

/** They render audio with the real engine, which takes most of the time. */
const SOUND = ['test/infrastructure/audio/*.test.ts', 'test/application/export/*.test.ts'];
/** They call `vi.mock`, so they cannot share loaded modules as the others do. */
const MOCKED = [
	'test/application/backup/backup.test.ts',
	'test/domain/accompaniment/score/steps.test.ts',
	'test/infrastructure/storage/async-storage.test.ts',
];

export default defineConfig({
	resolve: {
		alias: {
			'@domain': folder('src/domain'),
			'@application': folder('src/application'),
			'@infrastructure': folder('src/infrastructure'),
			'@': folder('.'),
		},
	},
	test: {
		projects: [
			{ name: 'sound', include: SOUND },
			{ name: 'mocked', include: MOCKED },
			{
				name: 'logic',
				include: ['test/**/*.test.ts'],
				exclude: ['test/phone/**', ...SOUND, ...MOCKED],
				isolate: false,
			},
		].map((test) => ({ extends: true, test })),
		testTimeout: 120_000,
		hookTimeout: 120_000,
		server: { deps: { inline: ['@material/material-color-utilities'] } },
	},
});
