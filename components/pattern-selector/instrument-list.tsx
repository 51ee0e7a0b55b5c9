import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServices } from '@/hooks/use-services';
import { INSTRUMENTS } from '@domain/accompaniment/instrument';
import { MELODY_INSTRUMENTS, type MelodyInstrument } from '@domain/song/song';
import { PatternRow } from './pattern-row';

const TONES: Readonly<Record<MelodyInstrument, string>> = {
	flute: 'Holds each note, as a voice does',
	piano: 'Clear and familiar',
	electric_piano: 'Soft and warm',
	vibes: 'Rings like a bell',
	steel_guitar: 'Bright and plucked',
	clean_guitar: 'Smooth and round',
};

export function InstrumentList({ chosen }: { readonly chosen: MelodyInstrument }): ReactNode {
	const { patternSelector } = useServices();
	return (
		<View role="radiogroup" aria-label="Melody instrument">
			{MELODY_INSTRUMENTS.map((melodyInstrument) => (
				<PatternRow
					key={melodyInstrument}
					title={INSTRUMENTS[melodyInstrument].name}
					detail={TONES[melodyInstrument]}
					checked={melodyInstrument === chosen}
					onPress={() => patternSelector.choose({ melodyInstrument })}
				/>
			))}
		</View>
	);
}
