import { createStore, type StoreApi } from 'zustand/vanilla';
import { emptyVersions, findVersions, type Version } from '@domain/harmony/versions/versions';
import type { BarRange, Song } from '@domain/song/song';
import type { Device } from '../ports/device';
import type { Transport } from '../transport/transport';

/** Half a frame, and far less than the band looks ahead. */
const SLICE_MS = 8;

/** Works out a song's versions a slice at a time, so that the band plays on and the screen answers. */
export interface VersionFinder {
	readonly store: StoreApi<{ readonly versions: readonly Version[] }>;
	find(song: Song, bars: BarRange): void;
	clear(): void;
}

export function createVersionFinder(
	device: Pick<Device, 'now' | 'startTicking'>,
	transport: Pick<Transport, 'topUp'>,
): VersionFinder {
	const store = createStore(() => ({ versions: [] as readonly Version[] }));
	let stopTicking = (): void => {};

	function clear(): void {
		stopTicking();
		store.setState({ versions: [] });
	}

	function find(song: Song, bars: BarRange): void {
		let versions: readonly Version[] = emptyVersions(song);
		const work = findVersions(song, bars, (found) => (versions = found));
		const runSlice = (): void => {
			// One step of a long song's work can outlast a slice many times on a slow phone.
			transport.topUp();
			const deadline = device.now() + SLICE_MS;
			let isDone = false;
			while (!isDone && device.now() <= deadline) isDone = !!work.next().done;
			if (isDone) stopTicking();
			store.setState({ versions });
		};
		stopTicking();
		stopTicking = device.startTicking(runSlice);
		runSlice();
	}

	return { store, find, clear };
}
