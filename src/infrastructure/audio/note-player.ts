import type { Channel, NotePlayer } from '@application/ports/audio-engine';
import type { Seconds } from '@domain/units';
import type { SoundId } from './sample';
import type { SampleCache } from './sample-cache';
import type { Sampler } from './sampler';

/** Gives each channel's notes their instrument. With no sampler, or no samples yet, nothing sounds. */
export function createNotePlayer(
	cache: SampleCache,
	now: () => Seconds,
	sampler: () => Sampler | undefined,
): NotePlayer {
	const sounds = new Map<Channel, SoundId>([['metronome', 'click']]);
	let tempo = 0;

	return {
		now,
		setInstrument(channel, instrument) {
			sounds.set(channel, instrument);
		},
		noteOn(channel, pitch, velocity, time) {
			const sound = sounds.get(channel);
			const samples = sound && cache.samplesOf(sound);
			if (samples) sampler()?.play({ channel, sound, pitch, velocity, time }, samples);
		},
		noteOff: (channel, pitch, time, fade) =>
			sampler()?.release(channel, pitch, time, tempo, fade),
		damp: (channel, pitch, time) => sampler()?.damp(channel, pitch, time),
		setTempo(next) {
			tempo = next;
		},
		withdrawFrom: (time) => sampler()?.withdrawFrom(time),
	};
}
