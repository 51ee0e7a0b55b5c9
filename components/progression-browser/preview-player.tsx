import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFadeIn } from '@/lib/theme/motion';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import type { Treatment } from '@domain/accompaniment/progression-song';
import { progressionKey } from '@domain/song/progression';
import { keyName } from '@domain/theory/key';
import { ChordStrip } from './chord-strip';
import { PreviewProgress } from './preview-progress';

interface PreviewPlayerProps {
	readonly treatment: Treatment;
	readonly loading: boolean;
	readonly onStop: () => void;
	readonly onUse: () => void;
}

const CHORDS_SHOWN = 4;

/** The card that floats over the list while a progression plays. */
export function PreviewPlayer({
	treatment,
	loading,
	onStop,
	onUse,
}: PreviewPlayerProps): ReactNode {
	const styles = useStyles();
	const { progression, keyRoot, tempo } = treatment;
	const setting = `${keyName(progressionKey(progression, keyRoot))} · ${tempo} BPM`;
	return (
		<Animated.View role="region" aria-label="Preview" style={[styles.card, useFadeIn()]}>
			<PreviewProgress progression={progression} />
			<View style={styles.row}>
				<IconButton icon={Square} label="Stop preview" kind="accent" onPress={onStop} />
				<View style={styles.texts}>
					<Text variant="titleMedium" numberOfLines={1}>
						{progression.name}
					</Text>
					<Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
						{loading ? 'Loading the band…' : setting}
					</Text>
				</View>
				<Button label="Use this" onPress={onUse} />
			</View>
			<ChordStrip treatment={treatment} pageSize={CHORDS_SHOWN} />
		</Animated.View>
	);
}

const useStyles = themedStyles(({ colors, shadow }) => ({
	card: {
		position: 'absolute',
		left: 12,
		right: 12,
		bottom: 12,
		padding: 10,
		paddingTop: 12,
		gap: 8,
		borderRadius: RADIUS.large,
		overflow: 'hidden',
		backgroundColor: colors.surfaceRaised,
		boxShadow: shadow,
	},
	row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
	texts: { flex: 1 },
}));
