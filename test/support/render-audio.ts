import { vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { between } from '@/scripts/samples/signal';
import { createOfflineAudioLibrary } from '@/test/stand-ins/offline-audio-library';
import { createTransport } from '@application/transport/transport';
import { DEFAULT_SETTINGS } from '@domain/settings';
import { songBeats } from '@domain/song/song';
import { loadAudioLibrary } from '@infrastructure/audio/audio-library';
import { createSampledEngine } from '@infrastructure/audio/sampled-engine';

vi.mock('@infrastructure/audio/audio-library', () => ({ loadAudioLibrary: vi.fn() }));

const TICK = 0.025;

/** The real engine and samples, active, with a clock to move and `seconds` of sound to render. */
export async function createOfflineEngine(seconds, instruments = []) {
	const { library, clock, render } = createOfflineAudioLibrary(seconds);
	vi.mocked(loadAudioLibrary).mockResolvedValueOnce(library);
	const engine = createSampledEngine();
	await Promise.all([engine.load(instruments), engine.activate()]);
	return { engine, clock, render };
}

export function secondsAt(song, beat) {
	return (beat * 60) / song.tempo;
}

/**
 * Plays a song at full volume through the real transport, engine and samples. The result is mono at
 * 48 kHz, and its first frame is the first beat. `stopAt` presses Stop that many seconds in, and
 * `solo` keeps one channel, playing what it plays in the whole band.
 */
export async function renderSong(song, options = {}) {
	const { seconds = secondsAt(song, songBeats(song)), stopAt = Infinity } = options;
	const { metronome = false, solo } = options;
	const { engine, clock, render } = await createOfflineEngine(seconds + 0.2);
	const setTempo = vi.spyOn(engine, 'setTempo');
	let tick = null;
	const transport = createTransport({
		engine: {
			...engine,
			noteOn: (channel, ...note) =>
				(solo ?? channel) === channel && engine.noteOn(channel, ...note),
		},
		settings: { store: createStore(() => ({ ...DEFAULT_SETTINGS, volume: 1, metronome })) },
		device: {
			keepAwake() {},
			onBackground() {},
			startTicking(listener) {
				tick = listener;
				return () => (tick = null);
			},
		},
	});

	transport.play({ song, source: 'render', metronome });
	await vi.waitUntil(() => tick, { interval: 2, timeout: 60_000 });
	const [, firstBeatTime] = setTempo.mock.calls[0];
	const until = firstBeatTime + Math.min(seconds, stopAt);
	while (clock.now < until) {
		clock.now = Math.min(until, clock.now + TICK);
		tick?.();
	}
	transport.stop();
	return between(await render(), firstBeatTime, firstBeatTime + seconds);
}
