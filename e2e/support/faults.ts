import type { Page } from '@playwright/test';

/** Uses up the browser's real quota, to the last character. */
export const fillTheDisk = (page: Page) =>
	page.evaluate(() => {
		let length = 0;
		for (let step = 2 ** 23; step >= 1; step /= 2) {
			try {
				localStorage.setItem('filler', 'x'.repeat(length + step));
				length += step;
			} catch {}
		}
	});

/** From the next launch, storage cannot be listed until `mendTheDisk`. */
export const breakTheDisk = (page: Page) =>
	page.addInitScript(() => {
		const { key } = Storage.prototype;
		Storage.prototype.key = function (index) {
			if (!sessionStorage.mended) throw new Error('The disk does not answer.');
			return key.call(this, index);
		};
	});

export const mendTheDisk = (page: Page) => page.evaluate(() => (sessionStorage.mended = true));

/** From the next launch, a read of this key never ends. */
export const stallReading = (page: Page, stalled: string) =>
	page.addInitScript((name) => {
		const { getItem } = Storage.prototype;
		Storage.prototype.getItem = function (key) {
			return key === name ? new Promise(() => {}) : getItem.call(this, key);
		};
	}, stalled);

export const overwrite = (page: Page, key: string, value: string) =>
	page.evaluate((entry) => localStorage.setItem(entry.key, entry.value), { key, value });

export const refuseNextDownload = (page: Page, errorName: string) =>
	page.evaluate((name) => {
		const working = URL.createObjectURL;
		URL.createObjectURL = () => {
			URL.createObjectURL = working;
			throw new DOMException('The browser refused.', name);
		};
	}, errorName);

/** Call before the page loads. */
export const removeAudio = (page: Page) => page.addInitScript(() => delete window.AudioContext);

/** The next screen with a text field fails to render. */
export const breakTextFields = (page: Page) =>
	page.evaluate(() => {
		const createElement = document.createElement.bind(document);
		document.createElement = (tag: string) => {
			if (tag === 'input') throw new Error('The field cannot be drawn.');
			return createElement(tag);
		};
	});

export const mendTextFields = (page: Page) =>
	page.evaluate(() => Reflect.deleteProperty(document, 'createElement'));
