import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { demoSongs } from '@/dev/demo-songs';
import { download } from './support/export';
import { filesIn, serveFolder } from './support/site';
import { forgetNotes, hearUntil, isDrum, listenToSound } from './support/sound';
import { blockInBar, expectChords, launch, listRow, sheet, tab, tap } from './support/steps';
import { test as base, expect } from './support/test';

/** Each test has a copy of the build on a server of its own. */
const test = base.extend({
	serviceWorkers: 'allow',
	// eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
	site: async ({}, run, { outputDir }) => {
		const folder = join(outputDir, 'dist');
		cpSync('dist', folder, { recursive: true });
		const site = await serveFolder(folder);
		await run(site);
		site.stop();
		rmSync(folder, { recursive: true });
	},
	baseURL: ({ site }, run) => run(site.url),
});

const untilCached = (page) =>
	page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 90_000 });

/** Replaces the app's script with one that marks the page, and builds the worker again. */
function publishNewRelease(folder) {
	const html = readFileSync(join(folder, 'index.html'), 'utf8');
	const [, script] = /<script src="([^"]+)"/.exec(html);
	const renamed = script.replace(/[0-9a-f]{32}/, 'f'.repeat(32));
	writeFileSync(join(folder, renamed), `self.isNew=true;${readFileSync(join(folder, script))}`);
	rmSync(join(folder, script));
	writeFileSync(join(folder, 'index.html'), html.replace(script, renamed));
	execFileSync('node', [resolve('scripts/build-service-worker.js')], { cwd: dirname(folder) });
}

test('with the server stopped, a song is created, edited, played and exported', async ({
	page,
	site,
}) => {
	await listenToSound(page);
	await launch(page);
	await untilCached(page);
	site.stop();
	await expect(fetch(site.url)).rejects.toThrow();

	await page.reload();
	await tap(page, 'New Song');
	await tap(page, /^Build my own/);
	await tap(page, 'Create song');
	await blockInBar(page, 1).tap();
	await tap(page, 'Search or type chords');
	await sheet(page).getByRole('searchbox').fill('C G Am F');
	await tap(page, /^Confirm/);
	await expectChords(page, 'C G Am F');
	await tap(page, 'Pattern');
	await tab(page, 'Rock').tap();
	await tap(page, 'Apply');
	await forgetNotes(page);
	await tap(page, 'Play');
	await hearUntil(
		page,
		(notes) =>
			notes.some(isDrum) && notes.some(({ instrument }) => instrument === 'driven_guitar'),
	);
	await tap(page, 'Export');
	expect((await download(page)).name).toBe('Untitled 1.mid');

	const samples = filesIn(site.folder).filter((name) => name.endsWith('.flac'));
	const sizes = await page.evaluate(
		(names) => Promise.all(names.map(async (name) => (await (await fetch(name)).blob()).size)),
		samples,
	);
	expect(samples.length).toBeGreaterThan(100);
	expect(sizes).toEqual(samples.map((name) => readFileSync(join(site.folder, name)).length));
});

test('a new release runs at the next launch, and from then on offline', async ({ page, site }) => {
	async function expectNewRelease() {
		await page.reload();
		await expect(listRow(page, 'Night Bus')).toBeVisible();
		expect(await page.evaluate(() => self.isNew)).toBe(true);
	}
	await page.addInitScript(() =>
		navigator.serviceWorker.addEventListener('controllerchange', () => (self.isCached = true)),
	);
	await launch(page, demoSongs());
	await untilCached(page);
	publishNewRelease(site.folder);
	await expectNewRelease();

	await page.waitForFunction(() => self.isCached);
	site.stop();
	await expectNewRelease();
});

test('the app can be installed, and asks the browser to keep its songs', async ({ page }) => {
	await page.addInitScript(
		() => (navigator.storage.persist = async () => (self.hasAsked = true)),
	);
	await launch(page, demoSongs());
	await page.waitForFunction(() => self.hasAsked);
	const devTools = await page.context().newCDPSession(page);
	const { errors, data } = await devTools.send('Page.getAppManifest');
	expect(errors).toEqual([]);
	const { display, icons } = JSON.parse(data);
	expect(display).toBe('standalone');
	for (const { src, sizes } of icons) {
		const png = await (await page.request.get(src)).body();
		expect(`${png.readUInt32BE(16)}x${png.readUInt32BE(20)}`).toBe(sizes);
	}
});
