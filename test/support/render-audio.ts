import { createStore } from 'zustand/vanilla';
import { SAMPLE_BANK } from '@/assets/samples/sample-bank';
import { between } from '@/scripts/samples/signal';
import {
	createOfflineGraph,
	createOfflineHost,
	decodeSample,
} from '@/test/stand-ins/offline-audio';
import { createStandInDevice } from '@/test/stand-ins/device';
import { createTransport } from '@application/transport/transport';
import { DEFAULT_SETTINGS } from '@domain/settings';
import { instrumentsOf } from '@domain/accompaniment/arrange';
import { songBeats, TRACKS } from '@domain/song/song';
import { createSampledEngine } from '@infrastructure/audio/sampled-engine';

const TICK = 0.025;

/** The real engine and samples, active, with a clock to move and `seconds` of sound to render. */
export async function createOfflineEngine(seconds, instruments = [], { dry = false } = {}) {
	const { graph, clock, render } = createOfflineGraph(seconds);
	// Echoes that lead nowhere leave the direct sound.
	if (dry) {
		const createDelay = graph.context.createDelay.bind(graph.context);
		graph.context.createDelay = () => Object.assign(createDelay(), { connect() {} });
	}
	const engine = createSampledEngine(createOfflineHost(graph));
	await Promise.all([engine.load(instruments), engine.activate()]);
	return { engine, clock, render };
}

/** The recording of a drum or a click. */
export async function recordingOf({ instrument, pitch }) {
	const { file } = SAMPLE_BANK[instrument].find((sample) => sample.pitch === pitch);
	return (await decodeSample(file)).getChannelData(0);
}

export function secondsAt(song, beat) {
	return (beat * 60) / song.tempo;
}

/** The levels at which one track is heard alone, playing what it plays in the whole band. */
export function solo(track) {
	return Object.fromEntries(TRACKS.filter((other) => other !== track).map((off) => [off, 'off']));
}

/**
 * Plays a song through the real transport, engine and samples, at full volume.
 * It gives the left and right channels at 48 kHz, whose first frame is the first beat. `during`
 * lists `[seconds, (transport) => …]`: what the user does, and when. `dry` leaves out the room,
 * and `only` chooses the pitches that are heard.
 */
export async function renderSong(song, options = {}) {
	const { seconds = secondsAt(song, songBeats(song)), during = [], levels } = options;
	const { metronome = false, only = () => true } = options;
	const { engine, clock, render } = await createOfflineEngine(
		seconds + 0.2,
		instrumentsOf(song),
		options,
	);
	let firstBeatTime;
	const setTempo = (tempo, time) => {
		firstBeatTime ??= time;
		engine.setTempo(tempo, time);
	};
	const noteOn = (channel, pitch, ...rest) =>
		only(pitch) && engine.noteOn(channel, pitch, ...rest);
	const device = createStandInDevice();
	const settings = { store: createStore(() => ({ ...DEFAULT_SETTINGS, volume: 1, metronome })) };
	const transport = createTransport({
		engine: { ...engine, setTempo, noteOn },
		settings,
		device,
	});

	transport.play({ song, source: 'song', metronome, levels });
	for (const [time, act] of [...during, [seconds, () => transport.stop()]]) {
		while (clock.now < firstBeatTime + time) {
			clock.now = Math.min(firstBeatTime + time, clock.now + TICK);
			device.tick();
		}
		act(transport);
	}
	const channels = await render();
	return channels.map((audio) => between(audio, firstBeatTime, firstBeatTime + seconds));
}
