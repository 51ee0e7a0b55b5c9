import { framesOf, SAMPLE_RATE, type Stereo } from '@domain/audio/waveform';
import type { Levels } from '@domain/song/song';
import type { AudioHost } from '../audio-host';
import { createMixer } from '../mixer';
import { placementOf } from '../placement';
import { startVoice } from '../voice';
import type { AudioPiece } from './pieces';

/** A phone's output rescales any block that passes 1, and the loudest fistful of keys must not. */
const RENDER_GAIN = 1 / 64;

type Host = Pick<AudioHost, 'renderOffline'>;

interface Rendering {
	readonly piece: AudioPiece;
	readonly audio: Promise<Stereo>;
}

/** Plays the piece's own voices through the mixer and room that playback uses. */
export function renderPiece(host: Host, piece: AudioPiece, levels: Levels): Promise<Stereo> {
	return host.renderOffline(piece.silentFrom - piece.from, (graph) => {
		const { context } = graph;
		const output = context.createGain();
		output.gain.value = RENDER_GAIN;
		output.connect(context.destination);
		// A phone spends as long on a silent track as on one that plays.
		const placements = new Set(piece.cues.map(({ note }) => placementOf(note)));
		const mixer = createMixer(graph, output, levels, placements);
		const origin = piece.from / SAMPLE_RATE;
		const voices = piece.cues.map(({ note, strike, fades }) => {
			const voice = startVoice({ context, origin, output: mixer.inputFor(note) }, strike);
			for (const { time, length } of fades) voice.fadeOut(time, length);
			return voice;
		});
		return () => voices.forEach((voice) => voice.dropSample());
	});
}

/** Each piece is given once the next has begun, so one renders while the other is being used. */
function* oneAhead(host: Host, pieces: Iterable<AudioPiece>, levels: Levels): Generator<Rendering> {
	let last: Rendering | null = null;
	for (const piece of pieces) {
		const audio = renderPiece(host, piece, levels);
		// A failure is met where the piece is awaited, and after a Cancel it never is.
		audio.catch(() => undefined);
		if (last) yield last;
		last = { piece, audio };
	}
	if (last) yield last;
}

function addTo(audio: Float32Array, tail: Float32Array): void {
	for (let frame = tail.length - 1; frame >= 0; frame--) audio[frame] += tail[frame];
}

/** What rings on past each piece is added to the next, so together they equal one long render. */
export async function* renderPieces(
	host: Host,
	pieces: Iterable<AudioPiece>,
	levels: Levels,
): AsyncGenerator<Stereo> {
	let tails: readonly Float32Array[] = [];
	for (const { piece, audio: rendering } of oneAhead(host, pieces, levels)) {
		const audio = await rendering;
		tails.forEach((tail, side) => addTo(audio[side], tail));
		tails = framesOf(audio, piece.to - piece.from);
		yield framesOf(audio, 0, piece.to - piece.from);
	}
}
