import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Palette from 'lucide-react-native/icons/palette';
import Pencil from 'lucide-react-native/icons/pencil';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import type { ReactNode } from 'react';
import { ScaleSheet } from '@/components/song-controls/scale-sheet';
import { MenuSheet } from '@/components/ui/menu-sheet';
import { RenameDialog } from '@/components/ui/rename-dialog';
import { useServices } from '@/hooks/use-services';
import { setScale } from '@domain/song/edits/key-edits';
import { keyOf } from '@domain/song/song';
import { renameSong } from '@domain/song/title';
import { tonicName } from '@domain/theory/key';
import type { SheetsProps } from './destinations';
import { KeySheet } from './key-sheet';

/** What the title opens: the song's name, key and scale, and the ways to Bars and Zoom. */
export function SongSheets({ song, shown, onOpen, onClose }: SheetsProps): ReactNode {
	const { editor } = useServices();

	return (
		<>
			<MenuSheet
				open={shown === 'songMenu'}
				onClose={onClose}
				title={song.title}
				items={[
					{ icon: Pencil, label: 'Rename', onPress: () => onOpen('rename') },
					{
						icon: ArrowUpDown,
						label: 'Change key',
						detail: `Now ${tonicName(keyOf(song))} · move the song higher or lower`,
						onPress: () => onOpen('key'),
					},
					{
						icon: Palette,
						label: 'Change scale',
						detail: `Now ${song.scaleType} · choose from other chords`,
						onPress: () => onOpen('scale'),
					},
					{
						icon: CopyPlus,
						label: 'Bars',
						detail: 'Repeat, insert or delete some',
						onPress: () => onOpen('bars'),
					},
					{
						icon: ZoomIn,
						label: 'Zoom',
						detail: 'Show fewer bars in a row',
						onPress: () => onOpen('zoom'),
					},
				]}
			/>
			<RenameDialog
				open={shown === 'rename'}
				onClose={onClose}
				title={song.title}
				onRename={(title) => editor.apply((current) => renameSong(current, title))}
			/>
			<KeySheet open={shown === 'key'} onClose={onClose} song={song} />
			<ScaleSheet
				open={shown === 'scale'}
				onClose={onClose}
				subtitle="Your chords and melody stay as they are."
				value={song.scaleType}
				onChange={(scale) => editor.apply((current) => setScale(current, scale))}
			/>
		</>
	);
}
