import { useEffect, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Source } from '@application/transport/source';
import type { Beats } from '@domain/units';
import { useServices } from './use-services';

type Reading = () => Beats | null;

interface FrameSampler {
	readonly latest: Reading;
	subscribe(onFrame: () => void): () => void;
}

const SILENCE: FrameSampler = { latest: () => null, subscribe: () => () => {} };

function onEachFrame(callback: () => void): () => void {
	let frame = requestAnimationFrame(function step() {
		frame = requestAnimationFrame(step);
		callback();
	});
	return () => cancelAnimationFrame(frame);
}

/** React wants a snapshot that holds still through a render, so the clock is read once a frame. */
function sampleEachFrame(read: Reading): FrameSampler {
	let latest = read();
	return {
		latest: () => latest,
		subscribe: (onFrame) =>
			onEachFrame(() => {
				latest = read();
				onFrame();
			}),
	};
}

/** True from the touch on Play, also while the instruments load. */
export function useIsPlaying(source: Source | null): boolean {
	return useStore(
		useServices().transport.store,
		(state) => source !== null && state.source === source,
	);
}

/** Anything but a touched chord, which is over before it could be stopped. */
export function useIsMusicPlaying(): boolean {
	return useStore(
		useServices().transport.store,
		({ source }) => source !== null && source !== 'chord',
	);
}

export function useIsBandLoading(): boolean {
	return useStore(useServices().transport.store, (state) => state.loading);
}

export function useAudioFailed(): boolean {
	return useStore(useServices().transport.store, (state) => state.audioFailed);
}

function useReading<T>(
	source: Source | null,
	read: Reading,
	select: (beats: Beats | null) => T,
): T {
	const playing = useIsPlaying(source);
	const sampler = playing ? sampleEachFrame(read) : SILENCE;
	return useSyncExternalStore(sampler.subscribe, () => select(sampler.latest()));
}

/**
 * Reads the playing beat on every frame (null while this source is silent) and renders again only
 * when the selected value changes, so `select` must give a primitive or a stable reference.
 */
export function usePlayPosition<T>(source: Source | null, select: (beat: Beats | null) => T): T {
	return useReading(source, useServices().transport.position, select);
}

/** The same for the beats played so far, which are negative during a count-in. */
export function useBeatsPlayed<T>(source: Source, select: (beats: Beats | null) => T): T {
	return useReading(source, useServices().transport.elapsed, select);
}

/** For what moves smoothly, with no render: calls back on every frame, and with null in silence. */
export function usePlayFrames(source: Source, onFrame: (beat: Beats | null) => void): void {
	const { transport } = useServices();
	const playing = useIsPlaying(source);
	useEffect(() => {
		onFrame(playing ? transport.position() : null);
		if (playing) return onEachFrame(() => onFrame(transport.position()));
	}, [playing, onFrame, transport]);
}
