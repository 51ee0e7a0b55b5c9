import type { Page } from '@playwright/test';
import { demoSongs } from '@/dev/demo-songs';
import { download } from './support/export';
import { refuseNextDownload } from './support/faults';
import { button, launchInEditor, tap } from './support/steps';
import { expect, test } from './support/test';

const SONG = { ...demoSongs()[0], tempo: 120 };

const track = (page: Page, name: string) =>
	page.getByRole('checkbox', { name: new RegExp(`^${name},`) });

async function openExport(page: Page, song = SONG) {
	await launchInEditor(page, song);
	await tap(page, 'Export');
}

test('exports all tracks as a MIDI file with its tempo, a melody and drums on channel 10', async ({
	page,
}) => {
	await openExport(page);
	await expect(track(page, 'Chords')).not.toBeChecked();
	await track(page, 'Chords').tap();

	const { name, tracks } = await download(page);
	expect(name).toBe('Night Bus.mid');
	expect(tracks.map((each) => each.name)).toEqual([
		'Night Bus',
		'Melody',
		'Harmony',
		'Bass',
		'Drums',
		'Chords',
	]);
	expect(tracks[0].eventsOf('setTempo')).toMatchObject([{ microsecondsPerBeat: 500_000 }]);
	expect(tracks[0].eventsOf('timeSignature')).toMatchObject([{ numerator: 4, denominator: 4 }]);
	expect(tracks[1].notes.map((note) => note.pitch)).toEqual(SONG.notes.map((note) => note.pitch));
	expect(new Set(tracks[4].notes.map((note) => note.channel + 1))).toEqual(new Set([10]));
	await expect(page.getByText('Downloaded Night Bus.mid')).toBeVisible();
});

test('exports the ticked tracks under the name that it showed', async ({ page }) => {
	await openExport(page);
	await page.getByRole('textbox', { name: 'File name' }).fill('../Песня: 2');
	await expect(page.getByText('Песня 2.mid', { exact: true })).toBeVisible();
	await track(page, 'Drums').tap();
	await track(page, 'Keys/guitar').tap();

	const { name, tracks } = await download(page);
	expect(name).toBe('Песня 2.mid');
	expect(tracks.map((each) => each.name)).toEqual(['Night Bus', 'Melody', 'Bass']);
});

test('with no track ticked, the button says why it is off', async ({ page }) => {
	await openExport(page, { ...SONG, notes: [], takes: [] });
	await expect(page.getByText('No melody yet').filter({ visible: true })).toBeVisible();
	await expect(track(page, 'Melody')).toHaveCount(0);
	for (const name of ['Keys/guitar', 'Bass', 'Drums']) await track(page, name).tap();
	await expect(button(page, 'Tick at least one track')).toBeDisabled();

	await track(page, 'Bass').tap();
	await expect(button(page, 'Export MIDI')).toBeEnabled();
});

for (const [fault, message] of [
	['QuotaExceededError', 'Export failed: storage full'],
	['NotReadableError', 'Could not write file'],
]) {
	test(`says "${message}", and Retry exports`, async ({ page }) => {
		await openExport(page);
		await refuseNextDownload(page, fault);
		await tap(page, 'Export MIDI');
		await expect(page.getByRole('alert')).toContainText(message);

		expect((await download(page, 'Retry')).name).toBe('Night Bus.mid');
		await expect(page.getByText(message)).toBeHidden();
	});
}
