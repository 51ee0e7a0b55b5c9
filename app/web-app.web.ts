import type { Services } from '@application/create-services';

const OPEN_SONG_KEY = 'chordlark:open-song';
/** Fetching every sample must not compete with the first screen. */
const CACHE_AFTER_MS = 1500;

/** Browsers offer this and lasting storage only on https and localhost, and may refuse either. */
function cacheForOffline(): void {
	navigator.serviceWorker?.register('/service-worker.js').catch(() => undefined);
}

/** Firefox puts the question to the user, so it waits until there is a song to keep. */
function askToKeepStorage({ library }: Services): void {
	const stopWaiting = library.store.subscribe(({ entries }) => {
		if (entries.length === 0) return;
		stopWaiting();
		navigator.storage?.persist().catch(() => undefined);
	});
}

/** Session storage belongs to one tab, and outlasts a reload. */
async function returnToOpenSong({ editor, library }: Services): Promise<void> {
	const openId = sessionStorage.getItem(OPEN_SONG_KEY);
	editor.store.subscribe(({ song }, before) => {
		if (song?.id !== before.song?.id) sessionStorage.setItem(OPEN_SONG_KEY, song?.id ?? '');
	});
	if (openId) await library.open(openId);
}

/** Gives a page what a phone app has by nature. Resolves once the first screen is known. */
export async function startWebApp(services: Services): Promise<void> {
	if (!__DEV__) setTimeout(cacheForOffline, CACHE_AFTER_MS);
	askToKeepStorage(services);
	// Where the browser blocks all storage, the Song List says so.
	await returnToOpenSong(services).catch(() => undefined);
}

export function colourBrowserBar(colour: string): void {
	document.querySelector('meta[name=theme-color]')?.setAttribute('content', colour);
}
