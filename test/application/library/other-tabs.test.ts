import { describe, expect, it } from 'vitest';
import { seededRandom } from '@/dev/seeded-random';
import { createBrowserTabs } from '@/test/stand-ins/browser-tabs';
import {
	DRAFT,
	fakeTheClock,
	launch,
	OLD,
	RECENT,
	twoStoredSongs,
	wait,
} from '@/test/support/library';
import { range } from '@domain/numbers';
import { insertBars } from '@domain/song/edits/bar-edits';
import { setLoopOn } from '@domain/song/loop';

fakeTheClock();

const settle = () => wait(5000);
const grow = ({ editor }) => editor.apply((song, newId) => insertBars(song, song.bars, 4, newId));
const toggleLoop = ({ editor }) => editor.apply((song) => setLoopOn(song, !song.loopOn));

async function twoTabs({ open = true } = {}) {
	const disk = twoStoredSongs();
	const newTab = createBrowserTabs(disk);
	const [first, second] = [await launch(newTab()), await launch(newTab())];
	if (open) for (const tab of [first, second]) await tab.library.open(OLD.id);
	return { disk, first, second };
}

async function storedSongs(tab) {
	const app = await tab.relaunch();
	const songs = {};
	for (const { id, title } of app.state().entries) songs[title] = await app.read(id);
	return songs;
}

describe.each([
	['hears of the other', false],
	['was frozen and heard nothing', true],
])('a tab that %s', (_, frozen) => {
	it('does not overwrite a grown song when Loop is tapped', async () => {
		const { first, second } = await twoTabs();
		second.storage.frozen = frozen;
		grow(first);
		await settle();
		toggleLoop(second);
		await settle();
		expect([first.song().bars, second.song().bars]).toEqual([8, 8]);
		const stored = await storedSongs(first);
		expect(Object.keys(stored)).toEqual(['Old', 'Recent']);
		expect(stored.Old.bars).toBe(8);
	});

	it('keeps both when both changed', async () => {
		const { first, second } = await twoTabs();
		second.storage.frozen = frozen;
		grow(first);
		await wait(300);
		second.changeTempo(150);
		await settle();
		expect(await storedSongs(first)).toMatchObject({
			Old: { bars: 8, tempo: 90 },
			'Old copy': { bars: 4, tempo: 150 },
		});
		expect([first.song().title, second.song().title]).toEqual(['Old', 'Old copy']);
		expect(second.notices.store.getState().current.message).toContain('“Old copy”');
		expect(first.titles()).toEqual(second.titles());
	});

	it('keeps its unsaved work on a song that the other deletes', async () => {
		const { first, second } = await twoTabs();
		second.storage.frozen = frozen;
		second.changeTempo(150);
		await first.library.remove(OLD.id);
		await settle();
		expect((await storedSongs(first)).Old.tempo).toBe(150);
		expect(first.titles()).toContain('Old');
	});
});

it("takes up a saved song without writing it back, and cannot undo the other tab's work", async () => {
	const { disk, first, second } = await twoTabs();
	second.changeTempo(150);
	await settle();
	disk.writes.length = 0;
	grow(first);
	await settle();
	second.editor.undo();
	await settle();
	expect(second.song()).toMatchObject({ bars: 8, tempo: 150 });
	expect(disk.writes.filter((key) => key.includes(OLD.id))).toHaveLength(1);
});

it('keeps an edit, with no copy, where the other tab only turned the loop on', async () => {
	const { first, second } = await twoTabs();
	toggleLoop(first);
	await wait(300);
	grow(second);
	await settle();
	expect(first.song().bars).toBe(8);
	expect(first.titles()).toEqual(['Old', 'Recent']);
});

it('keeps both when a full storage held them back', async () => {
	const { disk, first, second } = await twoTabs();
	disk.full = true;
	grow(first);
	await wait(1500);
	second.changeTempo(150);
	await settle();
	disk.full = false;
	await settle();
	const versions = Object.values(await storedSongs(first)).filter(({ id }) => id !== RECENT.id);
	expect(versions.map(({ bars, tempo }) => `${bars} ${tempo}`).sort()).toEqual(['4 150', '8 90']);
});

it('closes a song that the other tab deleted, which stays deleted', async () => {
	const { first, second } = await twoTabs();
	await first.library.remove(OLD.id);
	await settle();
	expect(second.song()).toBeNull();
	expect(second.titles()).toEqual(['Recent']);
	expect((await second.relaunch()).titles()).toEqual(['Recent']);
});

it('catches up with everything when a frozen tab comes back', async () => {
	const { first, second } = await twoTabs({ open: false });
	second.storage.frozen = true;
	await first.library.remove(RECENT.id);
	await first.library.rename(OLD.id, 'Renamed');
	await wait(10);
	first.library.create(DRAFT);
	await settle();
	second.storage.tell(null);
	await settle();
	expect(second.titles()).toEqual(['Fresh', 'Renamed']);
});

it.each(range(0, 10))('lists the truth in both tabs and at a launch (seed %i)', async (seed) => {
	const random = seededRandom(seed);
	const { first, second } = await twoTabs();
	for (let turn = 0; turn < 40; turn++) {
		const tab = random.pick([first, second]);
		const id = random.pick(tab.state().entries)?.id ?? '';
		await random.pick([
			() => tab.changeTempo(40 + turn),
			() => grow(tab),
			() => tab.library.open(id),
			() => tab.library.close(),
			() => tab.library.create(DRAFT),
			() => tab.library.rename(id, `Title ${turn}`),
			() => tab.library.remove(id),
		])();
		await wait(random.pick([70, 410, 1500]));
	}
	await settle();
	const relaunched = await first.relaunch();
	const { entries } = relaunched.state();
	for (const { id } of entries) await relaunched.library.verify(id);
	for (const tab of [relaunched, first, second]) expect(tab.state().entries).toEqual(entries);
});

it("takes up the other tab's settings, and never writes an old choice over them", async () => {
	const { first, second } = await twoTabs();
	for (const [tab, change] of [
		[first, { theme: 'dark' }],
		[second, { theme: 'light' }],
		[first, { volume: 0.5 }],
	]) {
		tab.settings.change(change);
		await settle();
	}
	for (const { settings } of [first, second])
		expect(settings.store.getState()).toMatchObject({ theme: 'light', volume: 0.5 });
});
