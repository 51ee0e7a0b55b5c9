import { songOf } from '@/test/support/songs';
import { imitate } from './screenshots/phone';
import { blockInBar, button, launchInEditor, sheet, tap } from './support/steps';
import { expect, test } from './support/test';
import { centreOf, drag } from './support/touch';

const nightBus = () =>
	songOf('C G Am F '.repeat(15), {
		sections: [
			{ name: 'Intro', bars: 4 },
			...['Verse', 'Chorus', 'Verse', 'Chorus', 'Bridge'].map((name) => ({ name, bars: 8 })),
			{ name: 'Solo', bars: 16, words: 'The last bus hums along' },
		],
	});

const inOverview = (page, name) => centreOf(page.getByTestId('overview').getByText(name));

for (const { bars, width, height, ...insets } of [
	{ bars: 20, width: 390, height: 844, top: 47, bottom: 34 },
	{ bars: 12, width: 360, height: 640, top: 24, bottom: 24 },
]) {
	test(`a ${width} by ${height} phone shows ${bars} bars under their headings`, async ({
		page,
	}) => {
		await page.setViewportSize({ width, height });
		await imitate(page, { insets, textScale: 1 });
		await launchInEditor(page, nightBus());
		await expect(button(page, 'Intro, Pop, Soft, bars 1–4')).toBeInViewport({ ratio: 1 });
		await expect(blockInBar(page, bars)).toBeInViewport({ ratio: 1 });
	});
}

test('the overview jumps to a section, work starts there, and Undo goes back to its change', async ({
	page,
}) => {
	await launchInEditor(page, nightBus());
	await blockInBar(page, 2).tap();
	await button(sheet(page), /^E minor,/)
		.last()
		.tap();
	await tap(page, 'Confirm');
	await expect(sheet(page)).toHaveCount(0);

	await button(page, 'Play').tap({ trial: true });
	const bridge = await inOverview(page, 'Bridge');
	await page.touchscreen.tap(bridge.x, bridge.y);
	await expect(page.getByText('The last bus hums along')).toBeInViewport();
	await tap(page, 'Reharmonize');
	await expect(page.getByText(/in bar 37$/)).toBeVisible();
	await tap(page, 'Back');

	await tap(page, /change key or scale$/);
	await tap(page, /^Bars,/);
	await expect(button(page, 'Delete bars 37–44')).toBeVisible();
	await tap(sheet(page, 'Bars'), 'Close');

	await tap(page, 'Undo');
	await expect(button(page, /^G major, bar 2,/)).toBeInViewport();

	const solo = await page.getByTestId('overview').getByText('Solo').locator('..').boundingBox();
	const handle = await centreOf(page.getByRole('slider', { name: 'Loop start' }));
	await drag(page, handle, { x: solo.x, y: handle.y });
	await expect(page.getByText('Loop 45–60')).toBeVisible();
});
