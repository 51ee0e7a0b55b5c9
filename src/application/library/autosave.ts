import type { Song } from '@domain/song/song';
import type { Editor } from '../editor/editor';
import type { Device } from '../ports/device';

export const SAVE_PAUSE_MS = 1000;
/** Edits that follow one another without a pause would otherwise never be saved. */
export const LONGEST_WAIT_MS = 10_000;

interface AutosaveNeeds {
	readonly editor: Pick<Editor, 'store'>;
	readonly device: Pick<Device, 'now' | 'onInactive'>;
	/** Told of every edit at once. */
	keep(song: Song): void;
	save(): void;
}

/** Saves a second after the last edit, and at once on leaving the song or the app. */
export function startAutosave({ editor, device, keep, save }: AutosaveNeeds): void {
	let pause: ReturnType<typeof setTimeout> | undefined;
	let deadline: ReturnType<typeof setTimeout> | undefined;

	function saveNow(): void {
		clearTimeout(pause);
		clearTimeout(deadline);
		deadline = undefined;
		save();
	}

	editor.store.subscribe(({ song }, { song: previous }) => {
		if (!previous || song === previous) return;
		if (song?.id !== previous.id) return saveNow();
		keep({ ...song, updatedAt: device.now() });
		clearTimeout(pause);
		pause = setTimeout(saveNow, SAVE_PAUSE_MS);
		deadline ??= setTimeout(saveNow, LONGEST_WAIT_MS);
	});
	device.onInactive(saveNow);
}
