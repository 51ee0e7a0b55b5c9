import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { TOUCH_TARGET } from '@/lib/theme/shapes';

const CONTROLS = ['button', 'tab', 'radio', 'checkbox', 'switch', 'slider', 'link']
	.map((role) => `[role=${role}]`)
	.concat('input', 'textarea')
	.join();

/**
 * Blocks, notes and keys are as wide as the music makes them. A bar number is a 24-point shortcut to what
 * the overview strip does.
 */
const SIZED_BY_MUSIC =
	'[data-testid=block], [data-testid=bar-number], [data-testid=note-grid] *, [aria-label=Keyboard] *';

/** All of axe's rules that a theme can affect. */
export const COLOUR_RULES = ['color-contrast', 'link-in-text-block'];

/** Changes the system's theme, and waits until the app has drawn it. */
export async function switchTheme(page: Page, colorScheme: 'light' | 'dark') {
	const bar = 'meta[name=theme-color]';
	const before = await page.locator(bar).getAttribute('content');
	await page.emulateMedia({ colorScheme });
	await page.waitForFunction(
		(old) => !document.querySelector(old),
		`${bar}[content="${before}"]`,
	);
}

export async function seriousViolations(page: Page, runOnly?: string[]) {
	if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
	const violations = await page.evaluate(
		async (options) => (await window.axe.run(options)).violations,
		{ runOnly, resultTypes: ['violations'] },
	);
	return violations
		.filter(({ impact }) => impact === 'serious' || impact === 'critical')
		.flatMap(({ id, nodes }) =>
			nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
		);
}

/** The controls within reach that have no name, or are too small for a thumb. */
export const unfitControls = (page: Page) =>
	page.locator(CONTROLS).evaluateAll(
		(controls, { least, exempt }) =>
			controls
				.filter((each) => each.checkVisibility({ visibilityProperty: true }))
				.filter((each) => !each.closest('[inert]'))
				.flatMap((control) => {
					const name = (control.ariaLabel ?? control.textContent).trim();
					if (!name) return `No name: ${control.outerHTML}`;
					const { width, height } = control.getBoundingClientRect();
					const fits = Math.round(Math.min(width, height)) >= least;
					return fits || control.matches(exempt) ? [] : `${name}: ${width} by ${height}`;
				}),
		{ least: TOUCH_TARGET, exempt: SIZED_BY_MUSIC },
	);
