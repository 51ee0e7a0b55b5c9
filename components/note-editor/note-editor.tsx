import { useEffect, type ReactNode } from 'react';
import { useBackPress } from '@/hooks/use-back-press';
import { useServices } from '@/hooks/use-services';
import type { Song } from '@domain/song/song';
import { NoteGrid } from './note-grid';
import { NoteToolbar } from './note-toolbar';

/** The melody lane, opened large. It takes the place of the Editor's timeline and dock. */
export function NoteEditor({ song }: { readonly song: Song }): ReactNode {
	const { liveKeys, noteEditor } = useServices();
	useEffect(() => liveKeys.standBy(), [liveKeys]);
	useBackPress(true, noteEditor.close);
	return (
		<>
			<NoteGrid song={song} />
			<NoteToolbar song={song} />
		</>
	);
}
