import { createContourMeter, SLICE_FRAMES } from '@domain/audio/contour';
import { sharingGains, type Gains } from '@domain/audio/sharing-level';
import { wavFrames, wavHeader } from '@domain/audio/wav';
import { frames, framesOf, type Stereo } from '@domain/audio/waveform';
import { createPacer } from '../pacer';
import type { AudioEngine, RenderJob } from '../ports/audio-engine';
import type { Device } from '../ports/device';
import type { Bytes } from '../ports/file-sharer';

/** What a phone works through in about a frame of its screen. */
const CHUNK_FRAMES = 80 * SLICE_FRAMES;

export interface WavNeeds {
	readonly engine: Pick<AudioEngine, 'render'>;
	readonly device: Pick<Device, 'now'>;
	readonly signal?: AbortSignal;
	/** From 0 to 1, then null. */
	readonly onProgress?: (progress: number | null) => void;
}

/**
 * A render job as a WAV file. Its level depends on all of it, and all of it is too much to hold,
 * so it is rendered twice: once to be measured, and once to be written.
 */
export async function* wavChunks(
	job: RenderJob,
	{ engine, device, signal, onProgress }: WavNeeds,
): AsyncGenerator<Bytes> {
	async function* render(pass: 0 | 1): AsyncGenerator<{ audio: Stereo; slice: number }> {
		let done = 0;
		for await (const piece of engine.render(job)) {
			// Waiting for the piece was a pause already, and a hidden browser tab makes timers slow.
			const pace = createPacer(device);
			for (let from = 0; from < piece[0].length; from += CHUNK_FRAMES) {
				await pace();
				if (signal?.aborted) return;
				const audio = framesOf(piece, from, from + CHUNK_FRAMES);
				yield { audio, slice: (done + from) / SLICE_FRAMES };
			}
			done += piece[0].length;
			onProgress?.((pass + Math.min(1, done / frames(job.seconds))) / 2);
		}
	}

	const contour = createContourMeter();
	for await (const { audio } of render(0)) contour.measure(audio);
	if (signal?.aborted) return;

	const pace = createPacer(device);
	let gains: Gains = new Float32Array();
	for (gains of sharingGains(contour)) await pace();

	yield wavHeader(contour.peaks.length * SLICE_FRAMES);
	for await (const { audio, slice } of render(1)) yield wavFrames(audio, gains.subarray(slice));
	onProgress?.(null);
}
