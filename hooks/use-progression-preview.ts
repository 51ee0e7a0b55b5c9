import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import {
	previewTreatment,
	progressionPreview,
	type Treatment,
} from '@domain/accompaniment/progression-song';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import type { Beats } from '@domain/units';
import { useServices } from './use-services';
import { useIsPlaying } from './use-transport';

export const PROGRESSION_SOURCE = 'progression preview';

interface ProgressionPreview {
	readonly playing: Treatment | null;
	readonly loading: boolean;
	readonly play: (treatment: Treatment, fromBeat?: Beats) => void;
	/** The progression that is playing takes the new key or band without a break; any other stops. */
	readonly follow: (treatment: Treatment) => void;
	readonly stop: () => void;
}

/** The sound of the Browser, which ends with it. */
export function useProgressionPreview(): ProgressionPreview {
	const { transport } = useServices();
	const [latest, setLatest] = useState<Treatment | null>(null);
	const playing = useIsPlaying(PROGRESSION_SOURCE) ? latest : null;
	const loading = useStore(transport.store, (state) => state.loading);

	const stop = useCallback(() => transport.stop(PROGRESSION_SOURCE), [transport]);

	const play = useCallback(
		(treatment: Treatment, fromBeat?: Beats) => {
			const song = progressionPreview(treatment);
			transport.play({ song, fromBeat, source: PROGRESSION_SOURCE });
			setLatest(treatment);
		},
		[transport],
	);

	const follow = useCallback(
		(treatment: Treatment) => {
			if (playing?.progression !== treatment.progression) return stop();
			transport.update(progressionPreview(treatment));
			setLatest(treatment);
		},
		[playing, stop, transport],
	);

	useEffect(() => {
		transport.prepare(progressionPreview(previewTreatment(PROGRESSIONS[0])));
		return stop;
	}, [stop, transport]);

	return { playing, loading, play, follow, stop };
}
