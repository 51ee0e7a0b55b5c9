import type { Device } from './ports/device';

/** Under a frame, and far under the transport's look-ahead. */
const SLICE_MS = 12;

/** Awaited at each turn of a long loop, it lets touches and frames through every few milliseconds. */
export function createPacer(device: Pick<Device, 'now'>): () => Promise<void> {
	let sliceStart = device.now();
	return async () => {
		if (device.now() - sliceStart < SLICE_MS) return;
		await new Promise((resume) => setTimeout(resume));
		sliceStart = device.now();
	};
}
