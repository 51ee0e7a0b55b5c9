import Square from 'lucide-react-native/icons/square';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FadeIn } from './fade-in';
import { useServices } from '@/hooks/use-services';
import { useIsBandLoading, usePlayPosition } from '@/hooks/use-transport';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import type { Beats } from '@domain/units';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

export const PLAYER_PADDING = 10;

const PROGRESS_STEPS = 200;

interface Playing {
	readonly source: 'song preview' | 'progression preview';
	/** The length of one time through. */
	readonly beats: Beats;
	/** The line under the title. */
	readonly describe: (beat: Beats) => string;
}

interface FloatingPlayerProps extends Playing {
	readonly title: string;
	readonly cover?: ReactNode;
	/** Makes the cover and the title a button. */
	readonly onOpen?: () => void;
	readonly action?: ReactNode;
	readonly children?: ReactNode;
}

function ProgressLine({ source, beats }: Playing): ReactNode {
	const share = usePlayPosition(
		source,
		(beat) => Math.floor(((beat ?? 0) / beats) * PROGRESS_STEPS) / PROGRESS_STEPS,
	);
	return <View style={[useStyles().line, { transform: [{ scaleX: share }] }]} />;
}

function Detail({ source, describe }: Playing): ReactNode {
	const detail = usePlayPosition(source, (beat) => describe(beat ?? 0));
	return (
		<Text
			variant="bodySmall"
			color="onSurfaceVariant"
			numberOfLines={1}
			style={useStyles().detail}
		>
			{useIsBandLoading() ? 'Loading the band…' : detail}
		</Text>
	);
}

/** The card that floats over a list while one of its rows plays. */
export function FloatingPlayer({
	title,
	cover,
	onOpen,
	action,
	children,
	...playing
}: FloatingPlayerProps): ReactNode {
	const styles = useStyles();
	const { playback } = useServices();
	const subject = (
		<>
			{cover}
			<View style={styles.texts}>
				<Text variant="titleMedium" numberOfLines={cover ? 1 : 2}>
					{title}
				</Text>
				<Detail {...playing} />
			</View>
		</>
	);
	return (
		<>
			<View style={styles.ground} />
			<FadeIn role="region" aria-label="Preview" style={styles.card}>
				<ProgressLine {...playing} />
				<View style={styles.row}>
					{onOpen ? (
						<Touchable
							aria-label={`Open ${title}`}
							onPress={onOpen}
							style={styles.subject}
						>
							{subject}
						</Touchable>
					) : (
						<View style={styles.subject}>{subject}</View>
					)}
					<IconButton
						icon={Square}
						label="Stop preview"
						kind="neutral"
						iconSize={16}
						onPress={playback.silence}
					/>
					{action}
				</View>
				{children}
			</FadeIn>
		</>
	);
}

const useStyles = themedStyles(({ colors, shadow }) => ({
	// Keeps a sliver of the list from showing under the card.
	ground: {
		position: 'absolute',
		bottom: 0,
		width: '100%',
		height: GUTTER + RADIUS.large,
		backgroundColor: colors.background,
	},
	card: {
		margin: GUTTER,
		marginTop: 0,
		padding: PLAYER_PADDING,
		gap: 10,
		borderRadius: RADIUS.large,
		overflow: 'hidden',
		backgroundColor: colors.surfaceRaised,
		boxShadow: shadow,
	},
	line: {
		position: 'absolute',
		top: 0,
		left: 0,
		right: 0,
		height: 3,
		transformOrigin: 'left',
		backgroundColor: colors.primary,
	},
	row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
	subject: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: 8,
		borderRadius: RADIUS.medium,
	},
	texts: { flex: 1, paddingLeft: 4 },
	detail: { fontVariant: ['tabular-nums'] },
}));
