const { existsSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const which = require('which');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** @returns {string | undefined} `CHROMIUM_PATH`, else Playwright's own Chromium, else one on PATH. */
function findBrowser() {
	const onPath = NAMES.map((name) => which.sync(name, { nothrow: true }));
	return [process.env.CHROMIUM_PATH, chromium.executablePath(), ...onPath].find(
		(path) => path && existsSync(path),
	);
}

module.exports = { findBrowser };
