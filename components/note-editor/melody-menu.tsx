import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import ChevronsUp from 'lucide-react-native/icons/chevrons-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Rows from 'lucide-react-native/icons/rows-4';
import { useState, type ReactNode } from 'react';
import { IconButton } from '@/components/ui/icon-button';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import { useNoteRows } from '@/hooks/use-note-editor';
import { useServices } from '@/hooks/use-services';
import { allRows } from '@domain/song/note-rows';
import type { Song } from '@domain/song/song';

/** A button for what concerns the melody as a whole. */
export function MelodyMenu({ song }: { readonly song: Song }): ReactNode {
	const { noteEditor } = useServices();
	const [menuOpen, setMenuOpen] = useState(false);
	const isEmpty = song.notes.length === 0;
	const hasAllRows = useNoteRows().length >= allRows(song).length;
	const items: MenuItem[] = [
		{
			icon: ChevronsUp,
			label: 'Octave up',
			detail: 'The whole melody, higher',
			disabled: isEmpty,
			onPress: () => noteEditor.moveByOctave(1),
		},
		{
			icon: ChevronsDown,
			label: 'Octave down',
			detail: 'The whole melody, lower',
			disabled: isEmpty,
			onPress: () => noteEditor.moveByOctave(-1),
		},
		{
			icon: Rows,
			label: 'Show all twelve notes',
			detail: 'Adds rows for the notes outside the key',
			disabled: hasAllRows,
			onPress: noteEditor.showAllRows,
		},
	];
	return (
		<>
			<IconButton icon={Ellipsis} label="Melody options" onPress={() => setMenuOpen(true)} />
			<MenuSheet
				title="Melody"
				items={items}
				open={menuOpen}
				onClose={() => setMenuOpen(false)}
			/>
		</>
	);
}
