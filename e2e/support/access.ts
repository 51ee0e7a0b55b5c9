import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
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

export async function seriousViolations(page: Page) {
	// The app has no frames, so axe needs no second page to gather its results in.
	const { violations } = await new AxeBuilder({ page })
		.setLegacyMode()
		.options({ resultTypes: ['violations'] })
		.analyze();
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
