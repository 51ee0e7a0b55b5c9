import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import type { EarharmonyState } from '@application/earharmony';
import {
	auditionPartAt,
	type AuditionPart,
} from '@domain/accompaniment/auditions/context-audition';
import type { Trial } from '@domain/harmony/trial';
import { chordAt } from '@domain/song/blocks';
import type { ChordEvent, Song } from '@domain/song/song';
import { useServices } from './use-services';
import { useIsPlaying, usePlayPosition } from './use-transport';

export function useEarharmonyState<T>(select: (state: EarharmonyState) => T): T {
	return useStore(useServices().earharmony.store, select);
}

/** Runs a visit for as long as the screen is mounted. */
export function useEarharmonyVisit(): Trial | null {
	const { earharmony } = useServices();
	useLayoutEffect(() => {
		earharmony.begin();
		return earharmony.end;
	}, [earharmony]);
	return useEarharmonyState((state) => state.trial);
}

/** Which side of the comparison is playing. */
export function useHearing(): 'original' | 'change' | null {
	const original = useEarharmonyState((state) => state.heard.original);
	if (!useIsPlaying('earharmony')) return null;
	return original ? 'original' : 'change';
}

/** Which of an audition's three chords is sounding. */
export function useSoundingPart(): AuditionPart | null {
	const context = useEarharmonyState((state) => state.heard.context);
	return usePlayPosition('earharmony', (beat) =>
		beat === null || !context ? null : auditionPartAt(context, beat),
	);
}

/** The song's own chord at the place that a version has reached. */
export function useSoundingChord(song: Song): ChordEvent | null {
	return usePlayPosition('earharmony', (beat) => (beat === null ? null : chordAt(song, beat)));
}
