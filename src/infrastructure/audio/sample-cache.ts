import type { AudioBuffer, AudioContext } from 'react-native-audio-api';
import { SAMPLE_BANK } from '@/assets/samples/sample-bank';
import type { Sample, SoundId } from './sample';

/** A band, the melody, the audition piano and the click, with two to spare. */
const SOUNDS_KEPT = 8;

export interface DecodedSample extends Sample {
	readonly buffer: AudioBuffer;
}

export interface SampleCache {
	load(sounds: readonly SoundId[]): Promise<void>;
	samplesOf(sound: SoundId): readonly DecodedSample[] | undefined;
	/** Lets go of all but the sounds that were asked for most recently. */
	trim(): void;
}

export function createSampleCache(context: AudioContext): SampleCache {
	const decoded = new Map<SoundId, readonly DecodedSample[]>();
	const decoding = new Map<SoundId, Promise<void>>();
	let recent: readonly SoundId[] = [];

	async function decode(sound: SoundId): Promise<void> {
		const samples = SAMPLE_BANK[sound].map(async (sample: Sample) => ({
			...sample,
			buffer: await context.decodeAudioData(sample.file),
		}));
		try {
			decoded.set(sound, await Promise.all(samples));
		} finally {
			decoding.delete(sound);
		}
	}

	return {
		async load(sounds) {
			const kept = Math.max(SOUNDS_KEPT, sounds.length);
			recent = [...new Set([...sounds, ...recent])].slice(0, kept);
			for (const sound of sounds) {
				if (!decoded.has(sound) && !decoding.has(sound)) decoding.set(sound, decode(sound));
			}
			await Promise.all(sounds.map((sound) => decoding.get(sound)));
		},
		samplesOf: (sound) => decoded.get(sound),
		trim() {
			for (const sound of decoded.keys()) {
				if (!recent.includes(sound)) decoded.delete(sound);
			}
		},
	};
}
