import type { PlayRequest } from '@application/transport/play-request';
import type { Song } from '@domain/song/song';
import { createTestApp } from './test-app';

const TICK = 0.025;

/** Lets loading and saving finish. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

export function createPlayer() {
	const app = createTestApp();
	return {
		...app,
		async play(request: PlayRequest) {
			app.transport.play(request);
			await settle();
		},
		/** Lets audio time pass, ticking as a phone does. */
		wait(seconds: number) {
			for (let tick = 0; tick < Math.round(seconds / TICK); tick++) {
				app.engine.advance(TICK);
				app.device.tick();
			}
		},
	};
}

/** The app with a song open and the engine ready. */
export async function openPlayer(song: Song) {
	const player = createPlayer();
	player.editor.open(song);
	player.playback.prepare();
	await player.engine.activate();
	await settle();
	return player;
}
