import type { Page } from '@playwright/test';
import { demoSongs } from '@/dev/demo-songs';
import { loudness } from '@/scripts/samples/loudness';
import { between } from '@/scripts/samples/signal';
import { heardTriad, mono, peakDb } from '@/test/support/audio-measures';
import { readWav } from '@/test/support/read-wav';
import { songAt120 } from '@/test/support/songs';
import { range } from '@domain/numbers';
import { chooseFormat, download, format, savedFile, unfoldOptions } from './support/export';
import { refuseNextDownload } from './support/faults';
import {
	button,
	expectChords,
	launch,
	launchInEditor,
	listRow,
	tab,
	tap,
	timelineChords,
} from './support/steps';
import { expect, test } from './support/test';

const SONG = { ...demoSongs()[0], tempo: 120 };

const track = (page: Page, name: string) =>
	page.getByRole('checkbox', { name: new RegExp(`^${name},`) });

async function openExport(page: Page, song = SONG) {
	await launchInEditor(page, song);
	await tap(page, 'Export');
}

test('exports a loop twice over as audio, with its chords and at a level fit for sharing', async ({
	page,
}) => {
	await openExport(page, songAt120('C | G | Am | F', { title: 'Untitled 1' }));
	await tap(page, 'Rename Untitled 1');
	await page.getByRole('textbox', { name: 'Title' }).fill('Loop in C#');
	await tap(page, 'Rename');
	await expect(format(page, 'Audio')).toContainText('2 MB');
	await tab(page, '2 times').tap();
	await expect(format(page, 'Audio')).toContainText('3 MB');

	const { name, bytes } = await savedFile(page, 'Export audio');
	const { channels } = await readWav(bytes);
	const rootIn = (bar) => heardTriad(between(mono(channels), 2 * bar, 2 * bar + 1.6)).root;
	expect(name).toBe('Loop in C sharp.wav');
	expect(range(0, 8).map(rootIn)).toEqual([0, 7, 9, 5, 0, 7, 9, 5]);
	expect(Math.abs(loudness(...channels) + 16)).toBeLessThan(2);
	expect(peakDb(...channels)).toBeLessThan(-1);
});

test('a copied chord sheet pastes back as the song, and Export remembers the choice', async ({
	page,
	context,
}) => {
	await context.grantPermissions(['clipboard-read', 'clipboard-write']);
	await launchInEditor(page, SONG);
	const chords = await timelineChords(page);
	await tap(page, 'Export');
	await chooseFormat(page, 'Chord sheet');
	await tap(page, 'Copy');
	await expect(page.getByText('Chord sheet copied')).toBeVisible();

	for (const step of ['Back', 'Back', 'New Song', 'Paste a chord sheet', 'Paste', 'Create song'])
		await tap(page, step);
	await expectChords(page, chords.join(' '));
	await tap(page, 'Export');
	await expect(format(page, 'Chord sheet')).toBeChecked();
});

test('exports all tracks as a MIDI file with its tempo, a melody and drums on channel 10', async ({
	page,
}) => {
	await openExport(page);
	await chooseFormat(page, 'MIDI');
	await unfoldOptions(page);
	await expect(track(page, 'Chords')).not.toBeChecked();
	await track(page, 'Chords').tap();

	const { name, tracks } = await download(page);
	expect(name).toBe('Night Bus.mid');
	expect(tracks.map((each) => each.name)).toEqual([
		'Night Bus',
		'Melody',
		'Keys/guitar',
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

test('exports the ticked tracks under the name that it showed, after a visit to the Editor', async ({
	page,
}) => {
	await openExport(page);
	await unfoldOptions(page);
	await page.getByRole('textbox', { name: 'File name' }).fill('../Песня: 2');
	await expect(page.getByText('All tracks · Песня 2.wav')).toBeVisible();
	await track(page, 'Drums').tap();
	await track(page, 'Keys/guitar').tap();
	await tap(page, 'Back');
	await tap(page, 'Export');

	const { name, tracks } = await download(page);
	expect(name).toBe('Песня 2.mid');
	expect(tracks.map((each) => each.name)).toEqual(['Night Bus', 'Melody', 'Bass']);
});

test('with no track ticked, the button says why it is off', async ({ page }) => {
	await openExport(page, { ...SONG, notes: [], takes: [] });
	await unfoldOptions(page);
	await expect(page.getByText('No melody yet').filter({ visible: true })).toBeVisible();
	await expect(track(page, 'Melody')).toHaveCount(0);
	for (const name of ['Keys/guitar', 'Bass', 'Drums']) await track(page, name).tap();
	await expect(button(page, 'Tick at least one track')).toBeDisabled();

	await track(page, 'Bass').tap();
	await expect(button(page, 'Export audio')).toBeEnabled();
});

test('a failed export says why, and Retry exports', async ({ page }) => {
	await openExport(page);
	await chooseFormat(page, 'Song file');
	for (const [fault, message] of [
		['QuotaExceededError', 'Export failed: storage full'],
		['NotReadableError', 'Could not write file'],
	]) {
		await refuseNextDownload(page, fault);
		await tap(page, 'Export song file');
		await expect(page.getByRole('alert')).toContainText(message);

		expect((await savedFile(page, 'Retry')).name).toBe('Night Bus.chordlark');
		await expect(page.getByText(message)).toBeHidden();
	}
});

test('a message stays by the buttons, though a covered screen has taller ones', async ({
	page,
}) => {
	await launch(page, [SONG]);
	await tap(page, 'Play Night Bus');
	await listRow(page, 'Night Bus').nth(1).tap();
	await tap(page, 'Export');
	await download(page);
	const message = await page.getByText('Downloaded Night Bus.mid').boundingBox();
	const below = await button(page, 'Export MIDI').boundingBox();
	expect(below.y - message.y).toBeLessThan(80);
});
