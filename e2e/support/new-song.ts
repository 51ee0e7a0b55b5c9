import { expect, type Page } from '@playwright/test';
import type { ScaleType } from '@domain/theory/key';
import type { TimeSig } from '@domain/theory/meter';
import { spokenNote } from '@domain/theory/naming/speech';
import { blocks, button, listRow, sheet, tab, tap } from './steps';

interface OwnSong {
	title?: string;
	/** The tonic as the scale spells it: 'A', 'Bb', 'F#'. */
	key?: string;
	scale?: ScaleType;
	tempo?: number;
	timeSig?: TimeSig;
}

interface FamousSong {
	name?: string;
	key?: string;
	/** As shown: 'Bossa nova'. */
	genre?: string;
}

export const searchField = (page: Page) =>
	page.getByRole('searchbox', { name: 'Search progressions' });

/** Taps the slider near the tempo, then steps the rest of the way. */
async function setTempo(page: Page, tempo: number) {
	const slider = page.getByRole('slider', { name: 'Tempo' });
	await slider.scrollIntoViewIfNeeded();
	const { width, height } = await slider.boundingBox();
	await slider.tap({ position: { x: 1 + ((width - 2) * (tempo - 40)) / 200, y: height / 2 } });
	const shown = async () => Number(await slider.getAttribute('aria-valuenow'));
	for (let now = await shown(); now !== tempo; now = await shown()) {
		await tap(page, now < tempo ? 'Increase tempo' : 'Decrease tempo');
		await expect.poll(shown).not.toBe(now);
	}
}

/** From the Song List to the Editor, with four empty bars. */
export async function buildSong(page: Page, { title, key, scale, tempo, timeSig }: OwnSong = {}) {
	await tap(page, 'New Song');
	await tap(page, 'Build my own');
	if (title !== undefined) await page.getByRole('textbox', { name: 'Title' }).fill(title);
	if (scale) {
		await tap(page, /^Scale: /);
		await page.getByRole('radio', { name: new RegExp(`^${scale},`, 'i') }).tap();
		await expect(button(page, `Scale: ${scale}`)).toBeVisible();
	}
	if (key) await tap(page, `Key of ${spokenNote(key)}`);
	if (timeSig) await tab(page, timeSig).tap();
	if (tempo) await setTempo(page, tempo);
	await tap(page, 'Create song');
	await expect(blocks(page).first()).toBeVisible();
}

/** From the Song List to the Browser. */
export async function browseProgressions(page: Page) {
	await tap(page, 'New Song');
	await tap(page, 'From famous progression');
	await expect(listRow(page, 'Four-chord anthem')).toBeVisible();
}

/** From the Song List to the Editor. Without choices the song is C G Am F, looping with a pop band. */
export async function songFromProgression(page: Page, { name, key, genre }: FamousSong = {}) {
	await browseProgressions(page);
	if (name) await searchField(page).fill(name);
	await listRow(page, name ?? 'Four-chord anthem').tap();
	if (key) await tap(sheet(page), `Key of ${spokenNote(key)}`);
	if (genre) await tab(page, genre).tap();
	await tap(page, 'Create song');
	await expect(blocks(page).first()).toBeVisible();
}
