import { describe, expect, it } from 'vitest';
import { SAMPLE_BANK } from '@/assets/samples/sample-bank';
import { decodeSample } from '@/test/stand-ins/offline-audio';
import { CACHE_BYTES, createSampleCache } from '@infrastructure/audio/sample-cache';

const SOUNDS = Object.keys(SAMPLE_BANK);

const bytesIn = (cache) =>
	SOUNDS.flatMap((sound) => cache.samplesOf(sound) ?? []).reduce(
		(sum, { buffer }) => sum + buffer.getChannelData(0).byteLength,
		0,
	);

describe('the decoded samples', () => {
	it('stay within their size while every instrument is tried, and the oldest go', async () => {
		const cache = createSampleCache(decodeSample);
		for (const sound of SOUNDS) {
			await cache.load(['piano', sound]);
			expect(bytesIn(cache)).toBeLessThanOrEqual(CACHE_BYTES);
		}
		const kept = SOUNDS.filter(cache.samplesOf);
		expect(kept).toEqual(['piano', ...SOUNDS.slice(1 - kept.length)]);
		expect(bytesIn(cache)).toBeGreaterThan(0.75 * CACHE_BYTES);
	});

	it('hold all that one song needs, however much, and shrink after it', async () => {
		const cache = createSampleCache(decodeSample);
		await cache.load(SOUNDS);
		expect(SOUNDS.filter(cache.samplesOf)).toEqual(SOUNDS);
		await cache.load(['pad']);
		expect(bytesIn(cache)).toBeLessThanOrEqual(CACHE_BYTES);
	});
});
