import type { Locator, Page } from '@playwright/test';

export interface Point {
	x: number;
	y: number;
	id?: number;
}

export async function centreOf(target: Locator): Promise<Point> {
	await target.scrollIntoViewIfNeeded();
	const box = (await target.boundingBox())!;
	return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real touch events. Each call takes all the fingers that it concerns. */
export async function fingers(page: Page) {
	const client = await page.context().newCDPSession(page);
	const send =
		(type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel') =>
		(...touchPoints: Point[]) =>
			client.send('Input.dispatchTouchEvent', { type, touchPoints });
	return {
		down: send('touchStart'),
		move: send('touchMove'),
		up: send('touchEnd'),
		cancel: send('touchCancel'),
	};
}

export async function drag(page: Page, from: Point, to: Point, steps = 12) {
	const touch = await fingers(page);
	await touch.down(from);
	for (let step = 1; step <= steps; step++) {
		const share = step / steps;
		await touch.move({
			x: from.x + (to.x - from.x) * share,
			y: from.y + (to.y - from.y) * share,
		});
	}
	// Lifting a moving finger starts a fling, and the browser spends the next tap on stopping it.
	await page.waitForTimeout(150);
	await touch.up();
}

/** Holds until the menu has opened. */
export async function longPress(target: Locator) {
	const touch = await fingers(target.page());
	await touch.down(await centreOf(target));
	await target.page().getByRole('dialog').waitFor();
	await touch.up();
}

/** The page's clock is held, so that the taps are 200 ms apart however busy the computer is. */
export async function doubleTap(target: Locator) {
	const page = target.page();
	await target.tap({ trial: true });
	const { x, y } = await centreOf(target);
	await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
	await page.touchscreen.tap(x, y);
	await page.clock.runFor(200);
	await page.touchscreen.tap(x, y);
	await page.clock.runFor(500);
	await page.clock.resume();
}
