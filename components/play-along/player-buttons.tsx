import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TempoButton } from '@/components/song-controls/tempo-button';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { useServices } from '@/hooks/use-services';
import { RADIUS } from '@/lib/theme/shapes';
import { describeCapo } from '@domain/fingering/capo';
import type { Song } from '@domain/song/song';

interface PlayerButtonsProps {
	readonly song: Song;
	readonly playing: boolean;
	readonly offersCapo: boolean;
	readonly onOpen: (sheet: 'tempo' | 'capo') => void;
}

export function PlayerButtons({
	song,
	playing,
	offersCapo,
	onOpen,
}: PlayerButtonsProps): ReactNode {
	const { playback, recorder } = useServices();
	return (
		<Footer>
			<TempoButton song={song} style={styles.button} onPress={() => onOpen('tempo')} />
			{offersCapo && (
				<Button
					kind="neutral"
					label={describeCapo(song.capo)}
					style={styles.button}
					onPress={() => onOpen('capo')}
				/>
			)}
			<Button
				grow
				label={playing ? 'Stop' : 'Play'}
				icon={playing ? Square : Play}
				style={styles.button}
				onPress={playing ? playback.silence : recorder.playAlong}
			/>
		</Footer>
	);
}

const styles = StyleSheet.create({
	// A hand that holds a pick has little time to aim.
	button: { minHeight: 56, paddingHorizontal: 14, borderRadius: RADIUS.large },
});
