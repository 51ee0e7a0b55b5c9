import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TempoButton } from '@/components/song-controls/tempo-button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePlayheadBar } from '@/hooks/use-playback';
import { useServices } from '@/hooks/use-services';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { barNumbers, describeBars } from '@domain/song/bar-range';
import { loopBars, setLoopOn } from '@domain/song/loop';
import type { OpenProps, SongProps } from './destinations';
import { PlayButton } from './play-button';

function PlayheadBar({ song }: SongProps): ReactNode {
	return <Text variant="titleMedium" numberOfLines={1}>{`Bar ${usePlayheadBar(song) + 1}`}</Text>;
}

export function TransportBar({ song, onOpen }: SongProps & OpenProps): ReactNode {
	const { editor } = useServices();
	const loop = loopBars(song);
	return (
		<View style={styles.bar}>
			<PlayButton />
			<IconButton
				icon={Repeat}
				label="Loop"
				kind={song.loopOn ? 'accent' : 'neutral'}
				selected={song.loopOn}
				onPress={() => editor.apply((current) => setLoopOn(current, !current.loopOn))}
			/>
			<TempoButton song={song} style={styles.tempo} onPress={() => onOpen('tempo')} />

			<Touchable
				aria-label={`Loop range, ${describeBars(loop)}`}
				style={styles.position}
				onPress={() => onOpen('loop')}
			>
				<PlayheadBar song={song} />
				{song.loopOn && (
					<Text
						variant="labelMedium"
						color="primary"
						numberOfLines={1}
					>{`Loop ${barNumbers(loop)}`}</Text>
				)}
			</Touchable>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: 8,
		paddingLeft: GUTTER,
		paddingRight: GUTTER - 6,
	},
	tempo: { minHeight: TOUCH_TARGET, paddingHorizontal: 11 },
	position: {
		flex: 1,
		minHeight: TOUCH_TARGET,
		marginLeft: -6,
		paddingRight: 6,
		borderRadius: RADIUS.small,
		alignItems: 'flex-end',
		justifyContent: 'center',
	},
});
