import { useEffect } from 'react';
import { useStore } from 'zustand';
import type { ProgressionSetup } from '@domain/accompaniment/progression-song';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { useServices } from './use-services';
import { useIsPlaying } from './use-transport';

/** What the Browser is playing. The sound ends with the screen. */
export function useProgressionPreview(): ProgressionSetup | null {
	const { progressionPreview } = useServices();
	useEffect(() => {
		progressionPreview.prepare(PROGRESSIONS[0]);
		return progressionPreview.stop;
	}, [progressionPreview]);
	const setup = useStore(progressionPreview.store, (state) => state.setup);
	return useIsPlaying('progression preview') ? setup : null;
}
