import Check from 'lucide-react-native/icons/check';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsCrowded } from '@/components/ui/app-size';
import { Chip } from '@/components/ui/chip';
import { useEarharmonyState, useHearing } from '@/hooks/use-earharmony';
import { useServices } from '@/hooks/use-services';
import type { Trial } from '@domain/harmony/trial';
import { ChordStage } from './chord-stage';
import { VersionStage } from './version-stage';

/** What is being heard, and the switches for how to hear it. */
export function Stage({ trial }: { readonly trial: Trial }): ReactNode {
	const { earharmony } = useServices();
	const { melody, band } = useEarharmonyState((state) => state.backing);
	const hearsOriginal = useHearing() === 'original';
	return (
		<>
			{trial.scope === 'chord' ? (
				<ChordStage trial={trial} />
			) : (
				<VersionStage trial={trial} />
			)}
			<View style={styles.chips}>
				<Chip
					label={useIsCrowded() ? 'Original' : 'Hear original'}
					aria-label="Hear original"
					icon={hearsOriginal ? Square : Play}
					selected={hearsOriginal}
					onPress={hearsOriginal ? earharmony.stop : () => earharmony.replay(true)}
				/>
				{trial.song.notes.length > 0 && (
					<Chip
						label="Melody"
						icon={melody ? Check : undefined}
						selected={melody}
						onPress={() => earharmony.setBacking({ melody: !melody })}
					/>
				)}
				<Chip
					label="Band"
					icon={band ? Check : undefined}
					selected={band}
					onPress={() => earharmony.setBacking({ band: !band })}
				/>
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	chips: {
		padding: 6,
		flexDirection: 'row',
		flexWrap: 'wrap',
		justifyContent: 'center',
		columnGap: 8,
	},
});
