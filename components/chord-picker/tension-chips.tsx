import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';
import { useServices } from '@/hooks/use-services';
import { tensionChips, type TensionChip } from '@domain/theory/catalogue/tension-chips';
import type { Chord } from '@domain/theory/chord';
import { diatonicTriads, thirdOf } from '@domain/theory/diatonic';
import type { Key } from '@domain/theory/key';
import { spokenQuality } from '@domain/theory/naming/speech';
import { chipGrid } from './chip-grid';

interface TensionChipsProps {
	readonly chord: Chord | null;
	/** Until a chord is picked, the chips only show what is to come. */
	readonly picked: Chord | null;
	readonly songKey: Key;
}

export function TensionChips({ chord, picked, songKey }: TensionChipsProps): ReactNode {
	const shown = chord ?? diatonicTriads(songKey)[0];
	return (
		<View style={chipGrid.rows}>
			{tensionChips(shown, songKey, thirdOf(picked ?? shown, songKey)).map(
				({ toggled, ...chip }) => (
					<OneChip key={chip.tone} disabled={!picked || !toggled} {...chip} />
				),
			)}
		</View>
	);
}

function OneChip({
	tone,
	label,
	on,
	inScale,
	disabled,
}: Omit<TensionChip, 'toggled'> & { readonly disabled: boolean }): ReactNode {
	const { chordPicker } = useServices();
	return (
		<Chip
			snug
			label={label}
			aria-label={`${inScale ? 'Tension' : 'Colour'} ${spokenQuality(label)}`}
			outside={!inScale}
			selected={on}
			disabled={disabled}
			onPress={() => chordPicker.toggle(tone)}
			style={chipGrid.cell}
		/>
	);
}
