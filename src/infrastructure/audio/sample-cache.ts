import type { AudioBuffer } from 'react-native-audio-api';
import { SAMPLE_BANK } from '@/assets/samples/sample-bank';
import { sum } from '@domain/numbers';
import type { AudioHost } from './audio-host';
import type { Sample, SoundId } from './sample';

/** About two bands, so that going back and forth between them decodes nothing. */
export const CACHE_BYTES = 40e6;

export interface DecodedSample extends Sample {
	readonly buffer: AudioBuffer;
}

export interface SampleCache {
	/** These stay until the next call, whatever their size. Those asked for before stay if they fit. */
	load(sounds: readonly SoundId[]): Promise<void>;
	samplesOf(sound: SoundId): readonly DecodedSample[] | undefined;
}

function bytesOf(samples: readonly DecodedSample[] = []): number {
	return sum(samples.map(({ buffer }) => buffer.length)) * Float32Array.BYTES_PER_ELEMENT;
}

export function createSampleCache(decodeFile: AudioHost['decode']): SampleCache {
	const decoded = new Map<SoundId, readonly DecodedSample[]>();
	const decoding = new Map<SoundId, Promise<void>>();
	let needed: readonly SoundId[] = [];
	let newestFirst: readonly SoundId[] = [];

	async function decode(sound: SoundId): Promise<void> {
		const samples = SAMPLE_BANK[sound].map(async (sample: Sample) => ({
			...sample,
			buffer: await decodeFile(sample.file),
		}));
		try {
			decoded.set(sound, await Promise.all(samples));
		} finally {
			decoding.delete(sound);
		}
	}

	function trim(): void {
		let bytes = 0;
		for (const sound of newestFirst) {
			bytes += bytesOf(decoded.get(sound));
			if (bytes > CACHE_BYTES && !needed.includes(sound)) decoded.delete(sound);
		}
	}

	return {
		async load(sounds) {
			needed = sounds;
			newestFirst = [...new Set([...sounds, ...newestFirst])];
			for (const sound of sounds) {
				if (!decoded.has(sound) && !decoding.has(sound)) decoding.set(sound, decode(sound));
			}
			await Promise.all(sounds.map((sound) => decoding.get(sound)));
			trim();
		},
		samplesOf: (sound) => decoded.get(sound),
	};
}
