import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { IconButton } from '@/components/ui/icon-button';
import { useSelectedBlock, useSelectedNote } from '@/hooks/use-editor';
import { keyOf } from '@domain/song/song';
import { spokenChord } from '@domain/theory/naming/speech';
import { chordSymbol } from '@domain/theory/naming/spelling';
import type { OpenProps, SongProps } from './destinations';
import { NoteTools } from './note-tools';

interface TimelineToolsProps extends SongProps, OpenProps {
	/** From 0, the widest view, to `closestZoom`. */
	readonly zoom: number;
	readonly closestZoom: number;
	readonly onZoom: (zoom: number) => void;
}

/** The line under the timeline: bars, the selected chord and zoom, or the selected note's tools. */
export function TimelineTools({
	song,
	zoom,
	closestZoom,
	onZoom,
	onOpen,
}: TimelineToolsProps): ReactNode {
	const chord = useSelectedBlock()?.chord;
	const note = useSelectedNote();
	if (note) return <NoteTools song={song} note={note} />;
	return (
		<View style={styles.tools}>
			<View style={styles.chips}>
				<ChipRow>
					<Chip
						icon={CopyPlus}
						label="Bars"
						aria-label="Repeat, insert or delete bars"
						onPress={() => onOpen('bars')}
					/>
					{chord && (
						<Chip
							label={chordSymbol(chord, keyOf(song))}
							aria-label={`Split, resize or delete ${spokenChord(chord, keyOf(song))}`}
							trailingIcon={Ellipsis}
							onPress={() => onOpen('blockMenu')}
						/>
					)}
				</ChipRow>
			</View>
			<IconButton
				icon={ZoomOut}
				label="Zoom out"
				disabled={zoom === 0}
				onPress={() => onZoom(zoom - 1)}
			/>
			<IconButton
				icon={ZoomIn}
				label="Zoom in"
				disabled={zoom === closestZoom}
				onPress={() => onZoom(zoom + 1)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	tools: { flexDirection: 'row', alignItems: 'center', paddingRight: 8 },
	chips: { flex: 1 },
});
