import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ChordCards } from '@/components/performance/chord-cards';
import { Keyboard } from '@/components/performance/keyboard';
import { useIsShortScreen } from '@/components/ui/app-size';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SongBanners } from '@/components/ui/song-banners';
import { ClearOfToast } from '@/components/ui/toast-clearance';
import { usePerformance, useRecordVisit, type Performance } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { heardNotes } from '@domain/song/heard-notes';
import { barAt, type Song } from '@domain/song/song';
import { MIDDLE_C } from '@domain/theory/octave';
import { counted } from '@domain/wording';
import { KeyboardBar } from './keyboard-bar';
import { RecordOptionsSheet } from './options-sheet';
import { ReplaceOffer } from './replace-offer';
import { TakeButtons } from './take-buttons';
import { TakeLane } from './take-lane';

interface RecordViewProps {
	readonly song: Song;
	readonly onBack: () => void;
}

function describeProgress({ activity, song }: Performance): string {
	const { takes } = song;
	if (activity === 'recording') return `Recording take ${takes.length + 1}`;
	if (takes.length === 0) return 'Coloured keys fit the chord';
	return `${counted(takes.length, 'take')} · ${counted(heardNotes(song).length, 'note')}`;
}

export function RecordView({ song, onBack }: RecordViewProps): ReactNode {
	const { editor, noteEditor, recorder } = useServices();
	const performance = usePerformance(song);
	const [lowest, setLowest] = useState(MIDDLE_C);
	const [optionsOpen, setOptionsOpen] = useState(false);
	const spacing = useIsShortScreen() ? styles.tight : styles.roomy;
	const canUndo = useRecordVisit((visit) => visit.canUndo);
	const offersReplace = useRecordVisit((visit) => visit.offersReplace);
	const startBar = barAt(song, performance.startBeat);
	const recording = performance.activity === 'recording';

	useEffect(() => recorder.visit.begin(), [recorder]);
	useEffect(() => recorder.stop, [recorder]);

	function tapNotesIn(): void {
		recorder.stop();
		noteEditor.open(startBar);
		onBack();
	}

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
			hasOwnStop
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
					<View>
						<ChordCards performance={performance} />
						{offersReplace && performance.activity === 'idle' && <ReplaceOffer />}
					</View>
					<TakeLane performance={performance} onTapNotes={tapNotesIn} />
				</ScrollView>
				<TakeButtons performance={performance} />
				<KeyboardBar performance={performance} lowest={lowest} onShift={setLowest} />
				<ClearOfToast style={styles.keys}>
					<Keyboard performance={performance} lowest={lowest} />
				</ClearOfToast>
			</View>
			<RecordOptionsSheet
				song={song}
				startBar={startBar}
				open={optionsOpen}
				onClose={() => setOptionsOpen(false)}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	// Scrolls only when a banner would otherwise squeeze the keys.
	display: { flexGrow: 0 },
	content: { flex: 1, paddingHorizontal: GUTTER },
	keys: { flexGrow: 1, paddingBottom: 10 },
	roomy: { gap: 12 },
	tight: { gap: 8 },
});
