import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-settings';
import { GUTTER } from '@/lib/theme/shapes';
import { stepNote, type NoteStep } from '@domain/accompaniment/note-steps';
import { deleteNote } from '@domain/song/edits/melody-edits';
import { keyOf, type MelodyNote } from '@domain/song/song';
import { pitchName } from '@domain/theory/naming/pitch-name';
import type { SongProps } from './destinations';

const STEPS = [
	['earlier', ArrowLeft],
	['later', ArrowRight],
	['down', ArrowDown],
	['up', ArrowUp],
] as const;

export function NoteTools({ song, note }: SongProps & { readonly note: MelodyNote }): ReactNode {
	const { editor, liveKeys } = useServices();
	const grid = useSetting('quantize');

	function move(step: NoteStep): void {
		const moved = stepNote(song, note, step, grid);
		liveKeys.sound((moved.notes.find(({ id }) => id === note.id) ?? note).pitch);
		editor.apply(() => moved);
	}

	return (
		<View role="toolbar" aria-label="Selected note" style={styles.tools}>
			<Text variant="titleMedium" aria-live="polite" style={styles.name}>
				{pitchName(note.pitch, keyOf(song))}
			</Text>
			{STEPS.map(([step, icon]) => (
				<IconButton
					key={step}
					icon={icon}
					label={`Move note ${step}`}
					kind="tonal"
					onPress={() => move(step)}
				/>
			))}
			<IconButton
				icon={Trash}
				label="Delete note"
				onPress={() => editor.apply((current) => deleteNote(current, note.id))}
			/>
			<IconButton
				icon={Check}
				label="Done"
				kind="text"
				onPress={() => editor.selectNote(null)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	tools: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: 3,
		paddingVertical: 13,
		paddingLeft: GUTTER,
		paddingRight: 8,
	},
	name: { flex: 1 },
});
