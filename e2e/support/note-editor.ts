import { expect, type Page } from '@playwright/test';
import { BEAT_WIDTH } from '@/components/note-editor/grid-size';
import { button, tap } from './steps';

export const noteGrid = (page: Page) => page.getByTestId('note-grid');

/** By the start of its spoken name: 'E 4, bar 2'. */
export const note = (page: Page, name: string) => button(noteGrid(page), new RegExp(`^${name}`));

export const barChord = (page: Page, bar: number) =>
	button(page, new RegExp(`go to bar ${bar}$`)).first();

export async function tapNotesIn(page: Page) {
	await tap(page, 'Record');
	await tap(page, 'Tap notes in');
	await expect(noteGrid(page)).toBeVisible();
}

/** Taps the row with this name on a beat of the song, once the grid is still. */
export async function tapCell(page: Page, row: string, beat: number) {
	const cells = page.getByTestId('note-cells');
	await expect(async () => {
		const before = await cells.boundingBox();
		const { y, height } = await page.getByTestId('row-names').getByText(row).boundingBox();
		expect(await cells.boundingBox()).toEqual(before);
		const position = { x: (beat + 0.25) * BEAT_WIDTH, y: y + height / 2 - before.y };
		await cells.tap({ position });
		await expect(noteGrid(page).getByRole('button', { pressed: true })).toHaveAccessibleName(
			new RegExp(`bar ${Math.floor(beat / 4) + 1}, beat ${(beat % 4) + 1},`),
			{ timeout: 500 },
		);
	}).toPass({ timeout: 15_000 });
}
