import type { Page } from '@playwright/test';

export interface Phone {
	insets: { top: number; bottom: number };
	textScale: number;
}

/** Runs in the page. A browser ignores the props that limit a text's growth, so this reads them. */
function enlargeText(scale: number) {
	function scaleOf(element: HTMLElement) {
		const [, drawn] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
		for (let owner = drawn.return; typeof owner.type !== 'string'; owner = owner.return) {
			const { allowFontScaling, maxFontSizeMultiplier } = owner.memoizedProps ?? {};
			if (allowFontScaling === false) return 1;
			if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
		}
		return scale;
	}
	new MutationObserver(() => {
		for (const text of document.querySelectorAll<HTMLElement>('#root [dir]'))
			text.style.webkitTextSizeAdjust ||= `${100 * scaleOf(text)}%`;
	}).observe(document, { childList: true, subtree: true });
}

/** Gives the page a phone's safe areas and text size. Call before it loads. */
export async function imitate(page: Page, { insets, textScale }: Phone) {
	const client = await page.context().newCDPSession(page);
	await client.send('Emulation.setSafeAreaInsetsOverride', { insets });
	if (textScale === 1) return;

	await page.addInitScript(enlargeText, textScale);
	// Chord symbols size themselves from the font scale, which react-native-web fixes at 1.
	await page.route(/\.(js|bundle)(\?|$)/, async (route) => {
		const response = await route.fetch();
		const body = (await response.text()).replace(/fontScale: ?1\b/g, `fontScale:${textScale}`);
		await route.fulfill({ response, body });
	});
}

/** CSS that draws a clock and a home bar over the app, to show up whatever strays under them. */
export const systemBars = ({ insets }: Phone) => `
	html::before, html::after { position: fixed; z-index: 1; color: black; }
	@media (prefers-color-scheme: dark) { html::before, html::after { color: white; } }
	html::before {
		content: '9:41'; top: 0; left: 28px;
		font: 14px/${insets.top}px GoogleSansFlex_500Medium;
	}
	html::after {
		content: ''; bottom: 8px; left: calc(50% - 60px); width: 120px; height: 4px;
		border-radius: 2px; background: currentColor;
	}`;
