import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Inward from 'lucide-react-native/icons/chevrons-right-left';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import Outward from 'lucide-react-native/icons/chevrons-left-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsCrowded, useIsShortScreen } from '@/components/ui/app-size';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { ClearOfToast } from '@/components/ui/toast-clearance';
import { useChangeAnnouncement } from '@/components/ui/use-announcement';
import { useSelectedNote } from '@/hooks/use-note-editor';
import { useServices } from '@/hooks/use-services';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { notePlace, spokenMelodyNote } from '@domain/song/describe-note';
import { pitchNameIn } from '@domain/song/note-rows';
import type { Song } from '@domain/song/song';

const NO_NOTE = 'Tap a row to add a note';
/** A short screen has no heading over the grid to say what its colours mean. */
const NO_NOTE_OR_HEADING = 'Tap to add a note.\nColoured rows fit.';

const DIRECTIONS = [
	['earlier', ArrowLeft],
	['later', ArrowRight],
	['down', ArrowDown],
	['up', ArrowUp],
] as const;

const LENGTHS = [
	['Shorter', -1, Inward],
	['Longer', 1, Outward],
] as const;

/** Every button keeps its place, and those that need a note wait for one to be selected. */
export function NoteToolbar({ song }: { readonly song: Song }): ReactNode {
	const styles = useStyles();
	const { noteEditor } = useServices();
	const { bottom } = useSafeAreaInsets();
	const isCrowded = useIsCrowded();
	const hint = useIsShortScreen() && !isCrowded ? NO_NOTE_OR_HEADING : NO_NOTE;
	const note = useSelectedNote(song);
	useChangeAnnouncement(note ? spokenMelodyNote(song, note) : NO_NOTE);
	const stepper = { kind: 'neutral', repeats: true, disabled: !note } as const;
	return (
		<ClearOfToast
			role="toolbar"
			aria-label="Selected note"
			style={[styles.toolbar, { marginBottom: -bottom, paddingBottom: bottom + 10 }]}
		>
			<View style={styles.row}>
				<View aria-live="polite" style={styles.name}>
					{note && (
						<Text variant="titleMedium">{pitchNameIn(song, note, note.pitch)}</Text>
					)}
					<Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={note ? 1 : 2}>
						{note ? notePlace(song, note) : hint}
					</Text>
				</View>
				<IconButton repeats icon={Plus} label="Add note" onPress={noteEditor.addNext} />
				<IconButton
					icon={Trash}
					label="Delete note"
					disabled={!note}
					onPress={noteEditor.deleteNote}
				/>
				<Button label="Done" style={styles.done} onPress={noteEditor.close} />
			</View>
			<View style={styles.row}>
				{DIRECTIONS.map(([direction, icon]) => (
					<IconButton
						key={direction}
						icon={icon}
						label={`Move note ${direction}`}
						onPress={() => noteEditor.nudge(direction)}
						{...stepper}
					/>
				))}
				{LENGTHS.map(([label, direction, icon]) => {
					const button = {
						...stepper,
						label,
						style: styles.length,
						onPress: () => noteEditor.lengthen(direction),
					};
					return isCrowded ? (
						<IconButton key={label} icon={icon} {...button} />
					) : (
						<Button key={label} {...button} />
					);
				})}
			</View>
		</ClearOfToast>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	toolbar: {
		marginTop: 8,
		paddingTop: 8,
		paddingHorizontal: GUTTER,
		gap: 4,
		borderTopLeftRadius: RADIUS.extraLarge,
		borderTopRightRadius: RADIUS.extraLarge,
		backgroundColor: colors.surfaceContainer,
	},
	row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
	name: { flex: 1, height: 52, paddingLeft: 4, justifyContent: 'center' },
	done: { minHeight: TOUCH_TARGET, marginLeft: 4, paddingHorizontal: 24 },
	length: { flex: 1, minHeight: TOUCH_TARGET, paddingHorizontal: 0 },
}));
