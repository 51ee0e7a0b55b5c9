import { songOf } from '@/test/support/songs';
import { seriousViolations, unfitControls } from './support/access';
import { button, launchInEditor } from './support/steps';
import { expect, test } from './support/test';
import { TOUR, walk } from './tour/tour';

for (const colorScheme of ['light', 'dark'] as const) {
	test.describe(`on a small phone in the ${colorScheme} theme`, () => {
		test.use({ colorScheme, viewport: { width: 360, height: 640 } });

		for (const [name, leg] of Object.entries(TOUR)) {
			test(`${name}: axe finds nothing serious, and controls are named and fit a thumb`, async ({
				page,
			}) => {
				const faults: string[] = [];
				await walk(page, leg, async (stop) => {
					const found = [
						...(await seriousViolations(page)),
						...(await unfitControls(page)),
					];
					faults.push(...found.map((fault) => `${stop}: ${fault}`));
				});
				expect(faults).toEqual([]);
			});
		}
	});
}

test('tabs and radios answer Enter and Space, as buttons do', async ({ page }) => {
	await launchInEditor(page, songOf('C G Am F'));
	await button(page, 'Pattern').press('Enter');
	await page.getByRole('tab', { name: 'Rock' }).press('Enter');
	await expect(page.getByRole('tab', { name: 'Rock', selected: true })).toBeVisible();
	await page.getByRole('radio', { name: /^Off,/ }).press('Space');
	await expect(page.getByRole('radio', { name: /^Off,/ })).toBeChecked();
});
