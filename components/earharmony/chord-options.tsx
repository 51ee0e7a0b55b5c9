import Drum from 'lucide-react-native/icons/drum';
import Headphones from 'lucide-react-native/icons/headphones';
import Music from 'lucide-react-native/icons/music';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsCrowded } from '@/components/ui/app-size';
import { Chip } from '@/components/ui/chip';
import { ToggleRow } from '@/components/ui/group';
import { IconButton } from '@/components/ui/icon-button';
import { Sheet } from '@/components/ui/sheet';
import { useTrialSound } from '@/hooks/use-earharmony';
import { useServices } from '@/hooks/use-services';
import { halves } from '@domain/song/edits/chord-edits';
import type { ChordTrialProps } from './chord-stage';

/** In the header: how much of the chord to replace, and what to hear beside it. */
export function ChordOptions({ trial: { song, secondHalf }, chord }: ChordTrialProps): ReactNode {
	const { earharmony } = useServices();
	const backing = useTrialSound((sound) => sound.backing);
	const isCrowded = useIsCrowded();
	const [open, setOpen] = useState(false);
	return (
		<>
			<Chip
				label={isCrowded ? '½' : '2nd half'}
				snug
				style={!isCrowded && styles.half}
				aria-label="Second half only"
				selected={secondHalf}
				disabled={!halves(song, chord)}
				onPress={() => earharmony.tryOut({ secondHalf: !secondHalf })}
			/>
			<IconButton icon={Headphones} label="Listen with" onPress={() => setOpen(true)} />
			<Sheet flush open={open} onClose={() => setOpen(false)} title="Listen with">
				<ToggleRow
					role="switch"
					icon={Drum}
					title="Band"
					subtitle="In place of the piano alone"
					checked={backing.band}
					onChange={(band) => earharmony.setBacking({ band })}
				/>
				{song.notes.length > 0 && (
					<ToggleRow
						role="switch"
						icon={Music}
						title="Melody"
						checked={backing.melody}
						onChange={(melody) => earharmony.setBacking({ melody })}
					/>
				)}
			</Sheet>
		</>
	);
}

const styles = StyleSheet.create({ half: { width: 70 } });
