import type { Page } from '@playwright/test';
import { tap } from './steps';

export async function chooseFile(
	page: Page,
	name: string,
	contents: string | Buffer,
	opener = /^Open a song or backup file/,
) {
	const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, opener)]);
	await chooser.setFiles({ name, mimeType: 'text/plain', buffer: Buffer.from(contents) });
}
