import { songOf } from '@/test/support/songs';
import { COLOUR_RULES, seriousViolations, switchTheme, unfitControls } from './support/access';
import { button, launchInEditor } from './support/steps';
import { expect, test } from './support/test';
import { TOUR, walk } from './tour/tour';

test.use({ viewport: { width: 360, height: 640 } });

for (const [name, leg] of Object.entries(TOUR)) {
	test(`${name}: axe finds nothing serious in either theme, and controls are named and fit a thumb`, async ({
		page,
	}) => {
		test.slow();
		const themes: ('light' | 'dark')[] = ['light', 'dark'];
		const faults: string[] = [];
		await walk(page, leg, async (stop) => {
			const note = (found: string[]) =>
				faults.push(...found.map((fault) => `${stop}, ${themes[0]}: ${fault}`));
			note(await seriousViolations(page));
			note(await unfitControls(page));
			themes.reverse();
			await switchTheme(page, themes[0]);
			note(await seriousViolations(page, COLOUR_RULES));
		});
		expect(faults).toEqual([]);
	});
}

test('tabs and radios answer Enter and Space, as buttons do', async ({ page }) => {
	await launchInEditor(page, songOf('C G Am F'));
	await button(page, 'Pattern').press('Enter');
	await page.getByRole('tab', { name: 'Rock' }).press('Enter');
	await expect(page.getByRole('tab', { name: 'Rock', selected: true })).toBeVisible();
	await page.getByRole('tab', { name: /^Drums,/ }).press('Space');
	await page.getByRole('radio', { name: 'Quiet', exact: true }).press('Space');
	await expect(page.getByRole('radio', { name: 'Quiet', exact: true })).toBeChecked();
});
