import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import type { Source } from '@application/transport/source';
import { barAt, type Song } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { useServices } from './use-services';
import { useIsPlaying, usePlayFrames, usePlayPosition } from './use-transport';

export function useIsSongPlaying(): boolean {
	return useIsPlaying('song');
}

export function useRestingBeat(): Beats {
	return useStore(useServices().playback.store, (state) => state.restingBeat);
}

/** The playhead's bar, counted from 0. */
export function usePlayheadBar(song: Song): number {
	const restingBeat = useRestingBeat();
	return usePlayPosition('song', (beat) =>
		Math.min(song.bars - 1, barAt(song, beat ?? restingBeat)),
	);
}

/** Reports the playhead on every frame of playing, and whenever it is moved, without rendering. */
export function usePlayheadFrames(
	onMove: (beat: Beats, playing: boolean) => void,
	followed?: { readonly source: Source; readonly startBeat: Beats },
): void {
	const playhead = useRestingBeat();
	const restingBeat = followed?.startBeat ?? playhead;
	const report = useLatestCallback(onMove);
	usePlayFrames(followed?.source ?? 'song', (beat) => report(beat ?? restingBeat, beat !== null));
}
