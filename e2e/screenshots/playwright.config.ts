import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

const SMALL = { width: 360, height: 640, top: 24, bottom: 24, textScale: 1 };

const DEVICES = {
	small: SMALL,
	'large-text': { ...SMALL, textScale: 1.3 },
	phone: { width: 390, height: 844, top: 47, bottom: 34, textScale: 1 },
	tablet: { width: 820, height: 1180, top: 24, bottom: 20, textScale: 1 },
};

/** For a part of the pictures: `npm run screenshots -- --project 'small-*' --grep editing`. */
export default defineConfig({
	...base,
	testDir: '.',
	testMatch: 'capture.ts',
	tsconfig: '../tsconfig.json',
	webServer: base.webServer && { ...base.webServer, cwd: '../..' },
	projects: Object.entries(DEVICES).flatMap(([device, { width, height, textScale, ...insets }]) =>
		(['light', 'dark'] as const).map((colorScheme) => ({
			name: `${device}-${colorScheme}`,
			metadata: { insets, textScale },
			use: {
				viewport: { width, height },
				colorScheme,
				deviceScaleFactor: device === 'phone' ? 1.5 : 1,
			},
		})),
	),
});
