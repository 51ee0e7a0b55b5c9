import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readMidi } from '@/test/support/read-midi';
import { tap } from './steps';

export const format = (page: Page, name: string) =>
	page.getByRole('radio', { name: new RegExp(`^${name},`) });

export const chooseFormat = (page: Page, name: string) => format(page, name).tap();

export const unfoldOptions = (page: Page) => tap(page, /file name,/i);

/** Taps a button, and reads the file that the browser then saves. */
export async function savedFile(page: Page, buttonName: string) {
	const [file] = await Promise.all([page.waitForEvent('download'), tap(page, buttonName)]);
	return { name: file.suggestedFilename(), bytes: await readFile(await file.path()) };
}

/** Exports MIDI from the Export screen. */
export async function download(page: Page) {
	await chooseFormat(page, 'MIDI');
	const { name, bytes } = await savedFile(page, 'Export MIDI');
	return { name, ...readMidi(bytes) };
}

/** Audio that is made from now on stops after its first piece. */
export const stallRendering = (page: Page) =>
	page.evaluate(() => {
		const { prototype } = OfflineAudioContext;
		const { startRendering } = prototype;
		prototype.startRendering = function () {
			prototype.startRendering = () => new Promise(() => {});
			return startRendering.call(this);
		};
	});
