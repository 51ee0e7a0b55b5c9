import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { ChipRow } from '@/components/ui/chip-row';
import { SectionTitle } from '@/components/ui/section-title';
import type { PickerVisit } from '@/hooks/use-chord-picker';
import { useIsSongPlaying } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { keyOf } from '@domain/song/song';
import { diatonicTriads } from '@domain/theory/diatonic';
import { spokenNote } from '@domain/theory/naming/speech';
import { bassName, chordSymbol } from '@domain/theory/naming/spelling';
import { OutsideLegend } from './outside-legend';
import { BassChips, OctaveChips, TensionChips } from './tool-chips';

type Tool = 'tension' | 'bass' | 'octave';

/** One row of chips builds on the chord: its tensions, or on request its bass note or octave. */
export function ChordTools({ visit }: { readonly visit: PickerVisit }): ReactNode {
	const { chordPicker, playback } = useServices();
	const playing = useIsSongPlaying();
	const { song, block, picked, chord, voicingOctave } = visit;
	const songKey = keyOf(song);

	// Picking another chord, or moving on, brings the tensions back.
	const [opened, setOpened] = useState({ tool: 'tension' as Tool, picked, block });
	const tool = opened.picked === picked && opened.block === block ? opened.tool : 'tension';
	const toolChip = (own: Tool, label: string, spoken: string): ReactNode => (
		<Chip
			label={label}
			aria-label={spoken}
			trailingIcon={tool === own ? ChevronUp : ChevronDown}
			selected={tool === own}
			disabled={!chord}
			onPress={() => setOpened({ tool: tool === own ? 'tension' : own, picked, block })}
		/>
	);

	const bass = chord && bassName(chord, songKey);
	const titles: Record<Tool, string> = {
		tension: picked
			? `Add tension to ${chordSymbol(picked, songKey)}`
			: 'Pick a chord, then add tension',
		bass: 'The lowest note',
		octave: 'How high the chord is played',
	};
	return (
		<>
			<View style={styles.titles}>
				<SectionTitle style={styles.title}>{titles[tool]}</SectionTitle>
				{chord && tool !== 'octave' && <OutsideLegend />}
			</View>
			<ChipRow key={tool} scrollEnabled={chord !== null}>
				{tool === 'tension' && (
					<TensionChips
						chord={chord ?? diatonicTriads(songKey)[0]}
						picked={picked}
						songKey={songKey}
						onChange={chordPicker.adjust}
					/>
				)}
				{tool === 'bass' && chord && (
					<BassChips chord={chord} songKey={songKey} onChange={chordPicker.adjust} />
				)}
				{tool === 'octave' && (
					<OctaveChips value={voicingOctave} onChange={chordPicker.adjust} />
				)}
			</ChipRow>
			<ChipRow>
				{toolChip(
					'bass',
					bass ? `Bass ${bass}` : 'Bass',
					bass ? `Bass note: ${spokenNote(bass)}` : 'Bass note',
				)}
				{toolChip('octave', `Octave ${voicingOctave}`, `Octave: ${voicingOctave}`)}
				<Chip
					label={playing ? 'Stop' : 'Band'}
					aria-label={playing ? 'Stop the band' : 'Hear it with the band'}
					icon={playing ? Square : Play}
					onPress={playing ? playback.stop : chordPicker.playIntoBlock}
				/>
			</ChipRow>
		</>
	);
}

const styles = StyleSheet.create({
	titles: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingHorizontal: GUTTER },
	title: { flex: 1 },
});
