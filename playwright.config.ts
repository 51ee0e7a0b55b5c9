import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/find-browser';

const PORT = 8099;
const runningApp = process.env.E2E_URL;

export default defineConfig({
	testDir: 'e2e',
	tsconfig: 'e2e/tsconfig.json',
	fullyParallel: true,
	// Tests listen to a band in real time, and more browsers than this starve its clock.
	workers: Math.max(2, Math.floor(availableParallelism() / 2)),
	timeout: 120_000,
	expect: { timeout: 15_000 },
	forbidOnly: Boolean(process.env.CI),
	reporter: 'list',
	use: {
		baseURL: runningApp ?? `http://localhost:${PORT}`,
		viewport: { width: 390, height: 844 },
		hasTouch: true,
		isMobile: true,
		// Each test is a first visit, which would cache every sample. `offline.spec.ts` allows that.
		serviceWorkers: 'block',
		actionTimeout: 20_000,
		screenshot: 'only-on-failure',
		launchOptions: { executablePath: findBrowser() },
	},
	webServer: runningApp
		? undefined
		: { command: `npm run -s serve -- --port ${PORT}`, port: PORT },
});
