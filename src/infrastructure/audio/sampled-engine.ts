import type { AudioEngine } from '@application/ports/audio-engine';
import { NORMAL_LEVELS } from '@domain/song/song';
import type { AudioHost } from './audio-host';
import { createNotePlayer } from './note-player';
import { piecesOf } from './offline/pieces';
import { rehearse } from './offline/rehearsal';
import { renderPieces } from './offline/render-pieces';
import { createSampleCache } from './sample-cache';
import { createSoundPath, type SoundPath } from './sound-path';

/** Plays the bundled samples on the host's graph. */
export function createSampledEngine(host: AudioHost): AudioEngine {
	const cache = createSampleCache(host.decode);
	const listeners: (() => void)[] = [];
	const mix = { volume: 1, levels: NORMAL_LEVELS };
	/** Only while the clock runs: nodes made on a stopped one fill a queue that blocks a phone. */
	let path: SoundPath | null = null;

	const now = (): number => path?.now() ?? 0;

	function connect(): void {
		const graph = host.runningGraph();
		if (graph && graph.context !== path?.context) path = createSoundPath(graph, mix, now());
	}

	function deactivate(): void {
		path?.abandon();
		path = null;
		host.giveBack();
	}

	host.onLost(() => {
		listeners.forEach((listener) => listener());
		deactivate();
	});

	return {
		...createNotePlayer(cache, now, () => path?.sampler),
		load: (instruments) => cache.load([...instruments, 'click']),
		// A failure is reported by the `activate` that follows, if one does.
		warmUp: () => void host.warmUp().then(connect, () => undefined),
		activate() {
			const taking = host.take();
			connect();
			return taking.then(connect);
		},
		deactivate,
		isReady: (instruments) =>
			host.isHeld() &&
			path !== null &&
			path.context === host.runningGraph()?.context &&
			[...instruments, 'click' as const].every(cache.samplesOf),
		setVolume(volume) {
			mix.volume = volume;
			path?.setVolume(volume);
		},
		setLevels(levels) {
			mix.levels = levels;
			path?.setLevels(levels);
		},
		stopAll: () => path?.sampler.stopAll(),
		render(job) {
			const pieces = piecesOf(rehearse(job, cache), job.seconds);
			return renderPieces(host, pieces, job.levels);
		},
		onInterruption(listener) {
			listeners.push(listener);
		},
	};
}
