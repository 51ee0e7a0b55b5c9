import { createStore, type StoreApi } from 'zustand/vanilla';
import {
	previewSetup,
	progressionPreview,
	type ProgressionSetup,
} from '@domain/accompaniment/progression-song';
import type { Progression } from '@domain/song/progressions/progression';
import type { Beats } from '@domain/units';
import type { Transport } from '../transport/transport';

interface PreviewState {
	/** What plays, or last did. */
	readonly setup: ProgressionSetup | null;
}

/** Plays a famous progression before there is a song. */
export interface ProgressionPreview {
	readonly store: StoreApi<PreviewState>;
	/** Loads a progression's band ahead of the first touch. */
	prepare(progression: Progression): void;
	play(setup: ProgressionSetup, fromBeat?: Beats): void;
	/** The progression that is playing takes the new key or band without a break; any other stops. */
	follow(setup: ProgressionSetup): void;
	stop(): void;
}

export function createProgressionPreview(transport: Transport): ProgressionPreview {
	const store = createStore<PreviewState>(() => ({ setup: null }));
	const stop = (): void => transport.stop('progression preview');

	return {
		store,
		stop,
		prepare: (progression) => transport.prepare(progressionPreview(previewSetup(progression))),
		play: (setup, fromBeat) => {
			const song = progressionPreview(setup);
			transport.play({ song, fromBeat, source: 'progression preview' });
			store.setState({ setup });
		},
		follow: (setup) => {
			if (!transport.isPlaying('progression preview')) return;
			if (store.getState().setup?.progression !== setup.progression) return stop();
			transport.update(progressionPreview(setup));
			store.setState({ setup });
		},
	};
}
