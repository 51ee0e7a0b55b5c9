import type { ReactNode } from 'react';
import { Chip } from '@/components/ui/chip';
import { VOICING_OCTAVES } from '@domain/song/song';
import { tensionChips } from '@domain/theory/catalogue/tension-chips';
import { sameChord, type Chord } from '@domain/theory/chord';
import { bassChoices } from '@domain/theory/chord-notes';
import { thirdOf } from '@domain/theory/diatonic';
import type { Key } from '@domain/theory/key';
import { spokenNote, spokenQuality } from '@domain/theory/naming/speech';

interface ChordChipsProps {
	readonly chord: Chord;
	readonly songKey: Key;
	readonly onChange: (change: { chord: Chord }) => void;
}

interface TensionChipsProps extends ChordChipsProps {
	/** Until a chord is picked, the chips only show what is to come. */
	readonly picked: Chord | null;
}

interface OctaveChipsProps {
	readonly value: number;
	readonly onChange: (change: { voicingOctave: number }) => void;
}

const OCTAVE_NAMES = { 3: 'Low', 4: 'Middle', 5: 'High' };

export function TensionChips({ chord, picked, songKey, onChange }: TensionChipsProps): ReactNode {
	return tensionChips(chord, songKey, thirdOf(picked ?? chord, songKey)).map((chip) => (
		<Chip
			key={chip.label}
			label={chip.label}
			aria-label={`${chip.inScale ? 'Tension' : 'Colour'} ${spokenQuality(chip.label)}`}
			outside={!chip.inScale}
			selected={chip.on}
			disabled={!picked}
			onPress={() => onChange({ chord: chip.toggled })}
		/>
	));
}

export function BassChips({ chord, songKey, onChange }: ChordChipsProps): ReactNode {
	return bassChoices(chord, songKey).map((choice) => (
		<Chip
			key={choice.name}
			label={choice.name}
			aria-label={`${spokenNote(choice.name)} in the bass`}
			outside={!choice.inScale}
			selected={sameChord(choice.chord, chord)}
			onPress={() => onChange({ chord: choice.chord })}
		/>
	));
}

export function OctaveChips({ value, onChange }: OctaveChipsProps): ReactNode {
	return VOICING_OCTAVES.map((voicingOctave) => (
		<Chip
			key={voicingOctave}
			label={`${OCTAVE_NAMES[voicingOctave]} (${voicingOctave})`}
			selected={voicingOctave === value}
			onPress={() => onChange({ voicingOctave })}
		/>
	));
}
