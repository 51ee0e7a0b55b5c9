import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { MenuSheet, type MenuItem } from '@/components/ui/menu-sheet';
import { RenameDialog } from '@/components/ui/rename-dialog';
import { useServices } from '@/hooks/use-services';
import type { LibraryEntry } from '@domain/song/library-entry';
import { PROBLEM_WORDS } from './problem-words';

interface SongActionsProps {
	readonly entry: LibraryEntry;
	readonly open: boolean;
	readonly onClose: () => void;
}

/** A song's menu and the dialogs that it leads to. A song with a problem can only be deleted. */
export function SongActions({
	entry: { id, title, problem },
	...menu
}: SongActionsProps): ReactNode {
	const { library } = useServices();
	const [dialog, setDialog] = useState<'rename' | 'delete' | null>(null);
	const closeDialog = (): void => setDialog(null);

	const edits: MenuItem[] = [
		{ icon: Pencil, label: 'Rename', onPress: () => setDialog('rename') },
		{ icon: Copy, label: 'Duplicate', onPress: () => void library.duplicate(id) },
	];
	const removal: MenuItem = {
		icon: Trash,
		label: 'Delete',
		destructive: true,
		onPress: () => setDialog('delete'),
	};

	return (
		<>
			<MenuSheet
				{...menu}
				title={title}
				subtitle={problem ? PROBLEM_WORDS[problem].explanation : undefined}
				items={problem ? [removal] : [...edits, removal]}
			/>
			<RenameDialog
				open={dialog === 'rename'}
				onClose={closeDialog}
				title={title}
				onRename={(newTitle) => void library.rename(id, newTitle)}
			/>
			<ConfirmDialog
				open={dialog === 'delete'}
				onClose={closeDialog}
				title="Delete this song?"
				message={`“${title}” will be deleted with its chords, melody and band. This cannot be undone.`}
				confirmLabel="Delete"
				destructive
				onConfirm={() => void library.remove(id)}
			/>
		</>
	);
}
