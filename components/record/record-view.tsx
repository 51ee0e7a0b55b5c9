import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useIsShortScreen } from '@/components/ui/app-size';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SongBanners } from '@/components/ui/song-banners';
import { useCanUndo } from '@/hooks/use-editor';
import { usePerformance, type Performance } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { barAt, type Song } from '@domain/song/song';
import { MIDDLE_C } from '@domain/theory/octave';
import { counted } from '@domain/wording';
import { ChordCards } from './chord-cards';
import { Keyboard } from './keyboard';
import { KeyboardBar } from './keyboard-bar';
import { OptionsSheet } from './options-sheet';
import { TakeButtons } from './take-buttons';
import { TakeLane } from './take-lane';

interface RecordViewProps {
	readonly song: Song;
	readonly onBack: () => void;
}

function describeProgress({ activity, song: { takes, notes } }: Performance): string {
	if (activity === 'recording') return `Recording take ${takes.length + 1}`;
	if (takes.length === 0) return 'Coloured keys fit the chord';
	return `${counted(takes.length, 'take')} · ${counted(notes.length, 'note')}`;
}

export function RecordView({ song, onBack }: RecordViewProps): ReactNode {
	const { editor, recorder } = useServices();
	const performance = usePerformance(song);
	const [lowest, setLowest] = useState(MIDDLE_C);
	const [optionsOpen, setOptionsOpen] = useState(false);
	const spacing = useIsShortScreen() ? styles.tight : styles.roomy;
	const canUndo = useCanUndo();
	const recording = performance.activity === 'recording';

	useEffect(() => recorder.stop, [recorder]);

	const actions = (
		<>
			<IconButton
				icon={Undo2}
				label="Undo"
				repeats
				disabled={recording || !canUndo}
				onPress={editor.undo}
			/>
			<IconButton
				icon={EllipsisVertical}
				label="More options"
				disabled={recording}
				onPress={() => setOptionsOpen(true)}
			/>
		</>
	);

	return (
		<Screen
			title="Record melody"
			subtitle={describeProgress(performance)}
			onBack={onBack}
			actions={actions}
		>
			<View style={[styles.content, spacing]}>
				<ScrollView
					alwaysBounceVertical={false}
					style={styles.display}
					contentContainerStyle={spacing}
				>
					<SongBanners />
					<ChordCards performance={performance} />
					<TakeLane performance={performance} />
				</ScrollView>
				<TakeButtons performance={performance} />
				<KeyboardBar lowest={lowest} onShift={setLowest} />
				<Keyboard performance={performance} lowest={lowest} />
			</View>
			<OptionsSheet
				song={song}
				startBar={barAt(song, performance.startBeat)}
				open={optionsOpen}
				onClose={() => setOptionsOpen(false)}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	// Scrolls only when a banner would otherwise squeeze the keys.
	display: { flexGrow: 0 },
	content: { flex: 1, paddingHorizontal: GUTTER, paddingBottom: 10 },
	roomy: { gap: 12 },
	tight: { gap: 8 },
});
