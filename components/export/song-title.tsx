import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { RenameDialog } from '@/components/ui/rename-dialog';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useExporter } from '@/hooks/use-export';
import { useServices } from '@/hooks/use-services';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { renameSong } from '@domain/song/title';

interface SongTitleProps {
	readonly title: string;
	readonly centred: boolean;
}

/** A tap renames the song, as many are still "Untitled" when they are first shared. */
export function SongTitle({ title, centred }: SongTitleProps): ReactNode {
	const { editor } = useServices();
	const [renaming, setRenaming] = useState(false);
	const isRendering = useExporter(({ progress }) => progress !== null);
	return (
		<>
			<Touchable
				aria-label={`Rename ${title}`}
				disabled={isRendering}
				onPress={() => setRenaming(true)}
				style={[styles.line, centred && styles.centredLine]}
			>
				<Text
					variant="titleLarge"
					numberOfLines={2}
					style={[styles.title, centred && styles.centredTitle]}
				>
					{title}
				</Text>
				<Icon icon={Pencil} size={16} color="onSurfaceVariant" />
			</Touchable>
			<RenameDialog
				open={renaming}
				onClose={() => setRenaming(false)}
				title={title}
				onRename={(name) => editor.apply((song) => renameSong(song, name))}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	line: {
		minHeight: TOUCH_TARGET,
		marginVertical: -8,
		paddingVertical: 8,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 8,
		borderRadius: RADIUS.small,
	},
	centredLine: { justifyContent: 'center' },
	title: { flexShrink: 1 },
	centredTitle: { textAlign: 'center' },
});
