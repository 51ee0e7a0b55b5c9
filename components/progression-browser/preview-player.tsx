import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useFadeIn } from '@/lib/theme/motion';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import type { Treatment } from '@domain/accompaniment/progression-song';
import { progressionKey } from '@domain/song/progressions/progression';
import { keyName } from '@domain/theory/key';
import type { Beats } from '@domain/units';
import { ChordStrip } from './chord-strip';
import { PreviewProgress } from './preview-progress';

interface PreviewPlayerProps {
	readonly treatment: Treatment;
	readonly loading: boolean;
	readonly onPlayFrom: (beat: Beats) => void;
	readonly onStop: () => void;
	readonly onUse: () => void;
}

const MARGIN = 12;
const PADDING = 12;

/** The card that floats over the list while a progression plays. */
export function PreviewPlayer({
	treatment,
	loading,
	onPlayFrom,
	onStop,
	onUse,
}: PreviewPlayerProps): ReactNode {
	const styles = useStyles();
	const { progression, keyRoot, tempo } = treatment;
	const setting = `${keyName(progressionKey(progression, keyRoot))} · ${tempo} BPM`;
	return (
		<>
			<View style={styles.ground} />
			<Animated.View role="region" aria-label="Preview" style={[styles.card, useFadeIn()]}>
				<PreviewProgress progression={progression} />
				<View style={styles.row}>
					<IconButton icon={Square} label="Stop preview" kind="accent" onPress={onStop} />
					<View style={styles.texts}>
						<Text variant="titleMedium" numberOfLines={2}>
							{progression.name}
						</Text>
						<Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
							{loading ? 'Loading the band…' : setting}
						</Text>
					</View>
					<Button label="Use this" onPress={onUse} />
				</View>
				<ChordStrip
					treatment={treatment}
					inset={MARGIN + PADDING - GUTTER}
					onPlayFrom={onPlayFrom}
				/>
			</Animated.View>
		</>
	);
}

const useStyles = themedStyles(({ colors, shadow }) => ({
	// Keeps a sliver of the list from showing under the card.
	ground: {
		position: 'absolute',
		bottom: 0,
		width: '100%',
		height: MARGIN + RADIUS.large,
		backgroundColor: colors.background,
	},
	card: {
		position: 'absolute',
		left: MARGIN,
		right: MARGIN,
		bottom: MARGIN,
		padding: PADDING,
		gap: 10,
		borderRadius: RADIUS.large,
		overflow: 'hidden',
		backgroundColor: colors.surfaceRaised,
		boxShadow: shadow,
	},
	row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
	texts: { flex: 1 },
}));
