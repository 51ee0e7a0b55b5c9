import { withTake } from '@/dev/with-take';
import type { PlayRequest } from '@application/transport/transport';
import { setLoop, setLoopOn } from '@domain/song/loop';
import type { Song } from '@domain/song/song';
import { songOf } from './songs';
import { createTestApp } from './test-app';

const TICK = 0.025;
const newId = () => crypto.randomUUID();

/** A song in C major at 120 BPM, so that a beat is half a second. */
export const chartSong = (chart: string, fields = {}) => songOf(chart, { tempo: 120, ...fields });

export const looping = (song: Song, fromBar: number, toBar: number) =>
	setLoopOn(setLoop(song, { fromBar, toBar }), true);

/** Each note is its start, its length and its pitch. */
export const withTune = (song: Song, notes: number[][]) =>
	withTake(
		song,
		notes.map(([startBeat, lengthBeats, pitch]) => ({
			startBeat,
			lengthBeats,
			pitch,
			velocity: 100,
		})),
		newId,
	);

export const pitchClassesOf = (notes: readonly { pitch: number }[]) =>
	[...new Set(notes.map((note) => note.pitch % 12))].sort((a, b) => a - b);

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
	await player.engine.activate();
	await settle();
	return player;
}
