const { existsSync } = require('node:fs');
const { chromium } = require('@playwright/test');
const which = require('which');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const onPath = (name) => which.sync(name, { nothrow: true });

/**
 * `CHROMIUM_PATH`, or else an installed Chromium. Tests prefer the headless shell, which takes a
 * third less work. The benchmark prefers a whole browser, as users have.
 *
 * @param {'shell' | 'whole'} preferred
 * @returns {string | undefined}
 */
function findBrowser(preferred = 'shell') {
	const shell = [onPath('chromium-headless-shell')];
	const whole = [chromium.executablePath(), ...NAMES.map(onPath)];
	const installed = preferred === 'shell' ? [...shell, ...whole] : [...whole, ...shell];
	return [process.env.CHROMIUM_PATH, ...installed].find((path) => path && existsSync(path));
}

module.exports = { findBrowser };
