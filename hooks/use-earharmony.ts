import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import type { EarharmonyState } from '@application/earharmony/earharmony';
import type { TrialSound } from '@application/earharmony/trial-player';
import {
	auditionPartAt,
	type AuditionPart,
} from '@domain/accompaniment/auditions/context-audition';
import type { Trial } from '@domain/harmony/trial';
import type { Version } from '@domain/harmony/versions/versions';
import { useServices } from './use-services';
import { useIsPlaying, usePlayPosition } from './use-transport';

export function useEarharmonyState<T>(select: (state: EarharmonyState) => T): T {
	return useStore(useServices().earharmony.store, select);
}

export function useTrialSound<T>(select: (sound: TrialSound) => T): T {
	return useStore(useServices().earharmony.sound, select);
}

export function useVersions(): readonly Version[] {
	return useStore(useServices().earharmony.found, (state) => state.versions);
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
export function usePlayingSide(): 'original' | 'change' | null {
	const original = useTrialSound((sound) => sound.original);
	if (!useIsPlaying('earharmony')) return null;
	return original ? 'original' : 'change';
}

/** Which of an audition's three chords is sounding. */
export function useSoundingPart(): AuditionPart | null {
	const context = useTrialSound((sound) => sound.context);
	return usePlayPosition('earharmony', (beat) =>
		beat === null || !context ? null : auditionPartAt(context, beat),
	);
}
