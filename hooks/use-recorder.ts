import { useStore } from 'zustand';
import type { RecordVisitState } from '@application/performance/record-visit';
import type { RecorderState } from '@application/performance/recorder';
import type { Source } from '@application/transport/source';
import { blockAt, type Block } from '@domain/song/blocks';
import { countedInBeat, countInNumber, startingBeat } from '@domain/song/playhead';
import { jamBacking } from '@domain/song/recording/take';
import type { Song } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { useRestingBeat } from './use-playback';
import { useServices } from './use-services';
import { useBeatsPlayed, usePlayPosition } from './use-transport';

/** What a player's screen follows: a take, a jam, or the song still playing from the Editor. */
export interface Performance {
	readonly activity: 'idle' | 'playing' | 'recording';
	readonly source: Source;
	/** The song as the band plays it, or would. */
	readonly song: Song;
	/** Where the next take or jam begins. */
	readonly startBeat: Beats;
}

const FOLLOWED_SOURCES: readonly Source[] = ['song', 'jam', 'take'];

export function useRecorderState<T>(select: (state: RecorderState) => T): T {
	return useStore(useServices().recorder.store, select);
}

export function useRecordVisit<T>(select: (state: RecordVisitState) => T): T {
	return useStore(useServices().recorder.visit.store, select);
}

export function usePerformance(song: Song): Performance {
	const { transport } = useServices();
	const source = useStore(transport.store, (state) =>
		FOLLOWED_SOURCES.find((one) => one === state.source),
	);
	const startBeat = countedInBeat(song, useRestingBeat());
	const backing = useRecorderState((state) => state.backing);
	if (backing) return { activity: 'recording', source: 'take', song: backing, startBeat };
	return {
		activity: source ? 'playing' : 'idle',
		source: source ?? 'jam',
		song: source === 'song' ? song : jamBacking(song),
		startBeat,
	};
}

/** The same, but in silence it rests on the very chord that was touched, not on its bar's first. */
export function useStandPerformance(song: Song): Performance {
	return { ...usePerformance(song), startBeat: startingBeat(song, useRestingBeat()) };
}

/** Like `usePlayPosition`, but in silence it rests where the next take begins. */
export function usePerformedBeat<T>(
	{ source, startBeat }: Performance,
	select: (beat: Beats) => T,
): T {
	return usePlayPosition(source, (beat) => select(beat ?? startBeat));
}

export function usePerformedBlock(performance: Performance): Block {
	const { song } = performance;
	const startBeat = usePerformedBeat(performance, (beat) => blockAt(song, beat).startBeat);
	return blockAt(song, startBeat);
}

/** The pulse of the count-in, from 1, or null outside one. */
export function useCountIn({ source, song }: Performance): number | null {
	return useBeatsPlayed(source, (beats) => (beats === null ? null : countInNumber(song, beats)));
}
