import { createStore, type StoreApi } from 'zustand/vanilla';
import { setLoopOn } from '@domain/song/loop';
import type { Song } from '@domain/song/song';
import type { Editor } from '../editor/editor';
import type { Library } from '../library/library';
import type { Transport } from '../transport/transport';

interface SongPreviewState {
	/** What plays, or last did. */
	readonly song: Song | null;
}

/** Plays a song of the Song List without opening it. */
export interface SongPreview {
	readonly store: StoreApi<SongPreviewState>;
	/** Once from start to end, whatever its loop. */
	play(id: string): Promise<void>;
	stop(): void;
}

interface SongPreviewNeeds {
	readonly library: Pick<Library, 'store' | 'read'>;
	readonly editor: Pick<Editor, 'store'>;
	readonly transport: Transport;
}

export function createSongPreview({ library, editor, transport }: SongPreviewNeeds): SongPreview {
	const store = createStore<SongPreviewState>(() => ({ song: null }));
	let wantedId: string | null = null;

	function stop(): void {
		wantedId = null;
		transport.stop('song preview');
	}

	library.store.subscribe(({ entries }) => {
		const { song } = store.getState();
		if (!song || !transport.isPlaying('song preview')) return;
		const title = entries.find(({ id }) => id === song.id)?.title;
		if (title === undefined) stop();
		else if (title !== song.title) store.setState({ song: { ...song, title } });
	});

	return {
		store,
		stop,
		async play(id) {
			wantedId = id;
			const song = await library.read(id);
			// The user may have moved on while it was read.
			if (!song || id !== wantedId || editor.store.getState().song) return;
			transport.play({ song: setLoopOn(song, false), source: 'song preview' });
			store.setState({ song });
		},
	};
}
