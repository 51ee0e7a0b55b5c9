import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const folder = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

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
		include: ['test/**/*.test.ts'],
		exclude: ['test/phone/**'],
		testTimeout: 120_000,
		hookTimeout: 120_000,
		server: { deps: { inline: ['@material/material-color-utilities'] } },
	},
});
