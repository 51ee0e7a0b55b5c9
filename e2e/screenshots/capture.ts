import { copyFile } from 'node:fs/promises';
import { test } from '../support/test';
import { TOUR, walk } from '../tour/tour';
import { imitate, systemBars, type Phone } from './phone';

const README_PICTURES = {
	'phone-light/editor': 'editor',
	'phone-light/chord-picker': 'chord-picker',
	'phone-light/earharmony': 'earharmony',
	'phone-light/pattern': 'pattern',
	'phone-light/record': 'record',
	'phone-dark/songs': 'songs-dark',
};

for (const [name, leg] of Object.entries(TOUR)) {
	test(name, async ({ page }, { project }) => {
		const phone = project.metadata as Phone;
		await imitate(page, phone);
		await walk(page, leg, async (stop) => {
			const picture = `${project.name}/${stop}`;
			const kept = README_PICTURES[picture];
			const path = `build/screenshots/${picture}.png`;
			await page.screenshot({
				path,
				scale: kept ? 'device' : 'css',
				style: systemBars(phone),
			});
			if (kept) await copyFile(path, `docs/images/${kept}.png`);
		});
	});
}
