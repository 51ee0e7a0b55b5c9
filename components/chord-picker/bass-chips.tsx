import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { useServices } from '@/hooks/use-services';
import { DEFAULT_VOICING_OCTAVE, VOICING_OCTAVES } from '@domain/song/song';
import { sameChord, type Chord } from '@domain/theory/chord';
import { bassChoices } from '@domain/theory/chord-notes';
import type { Key } from '@domain/theory/key';
import { spokenNote } from '@domain/theory/naming/speech';
import { chipGrid } from './chip-grid';

interface BassChipsProps {
	readonly chord: Chord;
	readonly voicingOctave: number;
	readonly songKey: Key;
}

const [LOW, , HIGH] = VOICING_OCTAVES;

/** Each row has six bass notes and then an octave. With neither octave on, it is the middle one. */
export function BassChips({ chord, voicingOctave, songKey }: BassChipsProps): ReactNode {
	const { adjust } = useServices().chordPicker;
	const notes = bassChoices(chord, songKey).map((choice) => (
		<Chip
			key={choice.name}
			snug
			label={choice.name}
			aria-label={`${spokenNote(choice.name)} in the bass`}
			outside={!choice.inScale}
			selected={sameChord(choice.chord, chord)}
			onPress={() => adjust({ chord: choice.chord })}
			style={chipGrid.cell}
		/>
	));
	const octaveChip = (label: string, octave: number): ReactNode => (
		<Chip
			snug
			label={label}
			aria-label={`${label} octave`}
			selected={voicingOctave === octave}
			onPress={() =>
				adjust({
					voicingOctave: voicingOctave === octave ? DEFAULT_VOICING_OCTAVE : octave,
				})
			}
			style={chipGrid.cell}
		/>
	);
	return (
		<View style={chipGrid.rows}>
			{notes.slice(0, 6)}
			{octaveChip('High', HIGH)}
			{notes.slice(6)}
			{octaveChip('Low', LOW)}
		</View>
	);
}
