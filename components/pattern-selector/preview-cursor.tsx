import type { ReactNode } from 'react';
import { View } from 'react-native';
import { usePlayPosition } from '@/hooks/use-transport';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { previewBeats } from '@domain/accompaniment/auditions/band-preview';
import { METERS, type TimeSig } from '@domain/theory/meter';
import { PICTURE_WIDTH } from './rhythm-picture';

/** Underlines the pulse of a rhythm picture that the preview is playing. */
export function PreviewCursor({ timeSig }: { readonly timeSig: TimeSig }): ReactNode {
	const styles = useStyles();
	const { pulseBeats } = METERS[timeSig];
	const pulse = usePlayPosition('band preview', (beat) =>
		beat === null ? null : Math.floor(beat / pulseBeats),
	);
	if (pulse === null) return null;
	const width = (PICTURE_WIDTH * pulseBeats) / previewBeats(timeSig);
	return <View style={[styles.cursor, { width, transform: [{ translateX: pulse * width }] }]} />;
}

const useStyles = themedStyles(({ colors }) => ({
	cursor: {
		position: 'absolute',
		left: 0,
		bottom: -6,
		height: 3,
		borderRadius: RADIUS.full,
		backgroundColor: colors.onPrimaryContainer,
	},
}));
