import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { assistedPress } from '@/components/ui/assisted-press';
import { selectedState } from '@/components/ui/selected-state';
import { SelectionRing } from '@/components/ui/selection-ring';
import { useSelectedNote } from '@/hooks/use-note-editor';
import { useServices } from '@/hooks/use-services';
import { UNSEEN_GROUND } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { spokenMelodyNote } from '@domain/song/describe-note';
import { endOf, spanOfBars, type MelodyNote, type Song } from '@domain/song/song';
import { notesIn } from '@domain/song/spans';
import type { GridProps } from './grid-ground';
import { BEAT_WIDTH, ROW_HEIGHT } from './grid-size';
import { HANDLE_WIDTH, useNoteDrag } from './use-note-drag';

interface NoteProps {
	readonly song: Song;
	readonly note: MelodyNote;
	readonly row: number;
	readonly selected: boolean;
}

const GAP = 2;
const MARGIN = 4;

function Note({ song, note, row, selected }: NoteProps): ReactNode {
	const { noteEditor } = useServices();
	const place = {
		top: row * ROW_HEIGHT + MARGIN,
		left: note.startBeat * BEAT_WIDTH + GAP,
		width: Math.max(2 * GAP, note.lengthBeats * BEAT_WIDTH - 2 * GAP),
	};
	return (
		<View
			accessible
			role="button"
			aria-label={spokenMelodyNote(song, note)}
			testID="note"
			style={[useStyles().note, place]}
			{...assistedPress(() => noteEditor.select(note))}
			{...selectedState(selected)}
		>
			{selected && <SelectionRing radius={RADIUS.small} />}
		</View>
	);
}

/** The notes, and a handle at the selected one's end. A drag that starts elsewhere scrolls. */
export function GridNotes({ song, rows, drawn }: GridProps): ReactNode {
	const styles = useStyles();
	const selected = useSelectedNote(song);
	const heard = notesIn(song, spanOfBars(song, drawn));
	// The selected note shows even while it passes under another.
	const notes = selected && !heard.includes(selected) ? [...heard, selected] : heard;
	return (
		<GestureDetector gesture={useNoteDrag(song, rows, selected)}>
			<View collapsable={false} style={styles.notes}>
				{selected && (
					<View
						testID="note-handle"
						style={[
							styles.handle,
							{
								top: rows.indexOf(selected.pitch) * ROW_HEIGHT,
								left: endOf(selected) * BEAT_WIDTH,
							},
						]}
					>
						<View style={styles.grip} />
					</View>
				)}
				{notes.map((note) => (
					<Note
						key={note.id}
						song={song}
						note={note}
						row={rows.indexOf(note.pitch)}
						selected={note === selected}
					/>
				))}
			</View>
		</GestureDetector>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	notes: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
	note: {
		position: 'absolute',
		height: ROW_HEIGHT - 2 * MARGIN,
		borderRadius: RADIUS.small,
		backgroundColor: colors.primary,
		cursor: 'pointer',
		touchAction: 'none',
	},
	handle: {
		position: 'absolute',
		width: HANDLE_WIDTH,
		height: ROW_HEIGHT,
		paddingLeft: 5,
		justifyContent: 'center',
		backgroundColor: UNSEEN_GROUND,
		cursor: 'pointer',
		touchAction: 'none',
	},
	grip: {
		width: 4,
		height: 16,
		borderRadius: RADIUS.full,
		backgroundColor: colors.onSurfaceVariant,
		pointerEvents: 'none',
	},
}));
