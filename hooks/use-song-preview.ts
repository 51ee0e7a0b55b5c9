import { useStore } from 'zustand';
import type { Song } from '@domain/song/song';
import { useServices } from './use-services';
import { useIsPlaying } from './use-transport';

/** What the Song List is playing. */
export function useSongPreview(): Song | null {
	const song = useStore(useServices().songPreview.store, (state) => state.song);
	return useIsPlaying('song preview') ? song : null;
}
