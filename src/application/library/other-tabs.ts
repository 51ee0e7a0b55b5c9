import { duplicateSong } from '@domain/song/create-song';
import type { Song } from '@domain/song/song';
import { copyName } from '@domain/song/title';
import { versionsDiffer } from '@domain/song/undo-steps';
import type { Editor } from '../editor/editor';
import type { Notices } from '../notices';
import type { Device } from '../ports/device';
import type { SongRepository } from '../storage/song-repository';
import type { Transport } from '../transport/transport';
import type { SongCache } from './song-cache';

/** Browser tabs share one storage. On a phone nothing here ever happens. */
export interface OtherTabs {
	/** Takes up what another tab did to a song. If it was changed here too, both are kept. */
	takeUp(id: string): Promise<void>;
	/** Tells when the editor has been given another tab's song, or none, in place of the open one. */
	onOpenSongReplaced(listener: (song: Song | null) => void): () => void;
}

interface OtherTabsNeeds {
	readonly repository: SongRepository;
	readonly cache: SongCache;
	readonly editor: Editor;
	readonly transport: Pick<Transport, 'stop'>;
	readonly notices: Notices;
	readonly device: Pick<Device, 'newId' | 'now'>;
}

function differs(song: Song | null, other: Song | null): boolean {
	return !song || !other || versionsDiffer(song, other);
}

export function createOtherTabs(needs: OtherTabsNeeds): OtherTabs {
	const { repository, cache, editor, transport, notices, device } = needs;
	const listeners = new Set<(song: Song | null) => void>();
	const isOpen = (id: string): boolean => editor.store.getState().song?.id === id;

	/** Closing first ends the undo history, which would otherwise undo the other tab's work. */
	function replaceOpenSong(song: Song | null): void {
		editor.close();
		if (song) editor.open(song);
		listeners.forEach((listener) => listener(song));
	}

	function keepAsCopy(mine: Song): void {
		const titles = cache.store.getState().entries.map(({ title }) => title);
		const copy = duplicateSong(mine, copyName(mine.title, titles), device.newId, device.now());
		cache.keep(copy);
		if (isOpen(mine.id)) replaceOpenSong(copy);
		notices.show(`Another tab changed this song too, so your version is now “${copy.title}”.`);
	}

	async function takeUp(id: string): Promise<void> {
		const change = await repository.outsideChange(id);
		if (!change) return;
		// A take in progress becomes this tab's change.
		if (isOpen(id)) transport.stop();
		const { before, entry, song: theirs } = change;
		const mine = cache.unsaved(id);
		const isWorthKeeping = mine && differs(before, mine) && differs(theirs, mine);
		if (isWorthKeeping && (!entry || !differs(before, theirs))) return;

		cache.replace(id, entry);
		if (isWorthKeeping) return keepAsCopy(mine);
		if (!isOpen(id)) return;
		replaceOpenSong(theirs);
		notices.show(`This song was ${entry ? 'changed' : 'deleted'} in another tab.`);
	}

	return {
		takeUp,
		onOpenSongReplaced: (listener) => {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
	};
}
