import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlayPosition } from '@/hooks/use-transport';
import { themedStyles } from '@/lib/theme/theme';
import { progressionBeats, type Progression } from '@domain/song/progressions/progression';

const STEPS = 200;

/** A line along the player's top edge, which fills once for each time round. */
export function PreviewProgress({ progression }: { readonly progression: Progression }): ReactNode {
	const styles = useStyles();
	const beats = progressionBeats(progression);
	const share = usePlayPosition(
		'progression preview',
		(beat) => Math.floor(((beat ?? 0) / beats) * STEPS) / STEPS,
	);
	return <View style={[styles.line, { transform: [{ scaleX: share }] }]} />;
}

const useStyles = themedStyles(({ colors }) => ({
	line: {
		position: 'absolute',
		top: 0,
		left: 0,
		right: 0,
		height: 3,
		transformOrigin: 'left',
		backgroundColor: colors.primary,
	},
}));
