import Redo2 from 'lucide-react-native/icons/redo-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MelodyRow } from '@/components/performance/melody-row';
import { MetronomeRow } from '@/components/song-controls/metronome-row';
import { TempoControl } from '@/components/song-controls/tempo-control';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { ValueSlider } from '@/components/ui/value-slider';
import { useOneUndoStep } from '@/hooks/use-editor';
import { useRecordVisit } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { playedBars } from '@domain/song/playhead';
import type { Song } from '@domain/song/song';
import { setTempo } from '@domain/song/tempo';

interface OptionsSheetProps extends OverlayProps {
	readonly song: Song;
	readonly startBar: number;
}

export function RecordOptionsSheet({ song, startBar, ...sheet }: OptionsSheetProps): ReactNode {
	const { editor, recorder } = useServices();
	const canRedo = useRecordVisit((visit) => visit.canRedo);
	useOneUndoStep(sheet.open);
	const { fromBar, toBar } = playedBars(song);
	const closeAnd = (action: () => void) => (): void => {
		sheet.onClose();
		action();
	};
	return (
		<Sheet
			title="Recording options"
			subtitle="Coloured keys fit the chord. Grey ones may clash."
			{...sheet}
		>
			<TempoControl
				tempo={song.tempo}
				timeSig={song.timeSig}
				onChange={(tempo) => editor.apply((open) => setTempo(open, tempo))}
			/>
			{toBar - fromBar > 1 && (
				<ValueSlider
					label="Starting bar"
					reading={`${startBar + 1} of ${song.bars}`}
					value={startBar + 1}
					min={fromBar + 1}
					max={toBar}
					onChange={(bar) => recorder.moveToBar(bar - 1)}
				/>
			)}
			<View style={styles.switches}>
				<MetronomeRow />
				<MelodyRow song={song} />
			</View>
			<View style={styles.buttons}>
				<Button
					grow
					kind="neutral"
					icon={Redo2}
					label="Redo"
					disabled={!canRedo}
					onPress={closeAnd(editor.redo)}
				/>
				<Button
					grow
					kind="neutral"
					icon={Trash}
					label="Clear melody"
					disabled={song.notes.length === 0}
					onPress={closeAnd(recorder.visit.clearMelody)}
				/>
			</View>
		</Sheet>
	);
}

const styles = StyleSheet.create({
	switches: { marginHorizontal: -GUTTER, marginVertical: -8 },
	buttons: { flexDirection: 'row', gap: 8 },
});
