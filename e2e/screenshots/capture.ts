import type { Page } from '@playwright/test';
import { test } from '../support/test';
import type { Leg } from '../tour/leg';
import { TOUR, walk } from '../tour/tour';
import { imitate, systemBars, type Phone } from './phone';
import { showcase } from './showcase';

async function photograph(page: Page, leg: Leg, folder: string, scale: 'css' | 'device') {
	const phone = test.info().project.metadata as Phone;
	await imitate(page, phone);
	await walk(page, leg, async (stop) => {
		await page.screenshot({ path: `${folder}/${stop}.png`, scale, style: systemBars(phone) });
	});
}

for (const [name, leg] of Object.entries(TOUR)) {
	test(name, ({ page }, { project }) =>
		photograph(page, leg, `build/screenshots/${project.name}`, 'css'),
	);
}

test('README', async ({ page }, { project }) => {
	test.skip(project.name !== 'phone-light');
	await photograph(page, showcase, 'docs/images', 'device');
});
