import { test as base, expect } from '@playwright/test';

/** Every test fails if the console is not clean, or if the app asks for anything but its own files. */
export const test = base.extend<{ watchdog: void }>({
	watchdog: [
		async ({ page, baseURL }, run) => {
			const faults: string[] = [];
			page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
			page.on('console', (message) => {
				if (message.text().endsWith('blocked by Playwright')) return;
				if (['warning', 'error'].includes(message.type())) faults.push(message.text());
			});
			page.on('request', (request) => {
				const { origin, protocol } = new URL(request.url());
				if (origin !== baseURL && protocol !== 'data:')
					faults.push(`Asked for ${request.url()}`);
			});
			await run();
			expect(faults).toEqual([]);
		},
		{ auto: true },
	],
});

export { expect };
