import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Beats } from '@domain/units';
import { useServices } from './use-services';

/** True from the touch on Play, also while the instruments load. */
export function useIsPlaying(source: string): boolean {
	return useStore(useServices().transport.store, (state) => state.source === source);
}

export function useAudioFailed(): boolean {
	return useStore(useServices().transport.store, (state) => state.audioFailed);
}

/**
 * Reads the playing beat on every frame (null while this source is silent) and renders again only
 * when the selected value changes, so `select` must give a primitive or a stable reference.
 */
export function usePlayPosition<T>(source: string, select: (beat: Beats | null) => T): T {
	const { transport } = useServices();
	const playing = useIsPlaying(source);
	// React reads a snapshot more than once a render, so the clock is sampled once a frame.
	const sampler = useMemo(() => {
		let beat = playing ? transport.position() : null;
		return {
			beat: (): Beats | null => beat,
			subscribe: (onFrame: () => void): (() => void) => {
				if (!playing) return () => {};
				let frame = requestAnimationFrame(function sample() {
					beat = transport.position();
					frame = requestAnimationFrame(sample);
					onFrame();
				});
				return () => cancelAnimationFrame(frame);
			},
		};
	}, [playing, transport]);
	return useSyncExternalStore(sampler.subscribe, () => select(sampler.beat()));
}
