import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { readMidi } from '@/test/support/read-midi';
import { tap } from './steps';

/** Exports from the Export screen, and reads the file that the browser saved. */
export async function download(page: Page, buttonName = 'Export MIDI') {
	const [file] = await Promise.all([page.waitForEvent('download'), tap(page, buttonName)]);
	return { name: file.suggestedFilename(), ...readMidi(await readFile(await file.path())) };
}
