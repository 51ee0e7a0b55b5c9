import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { ARTWORK_SIZE } from './song-row';

const ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

/** The list's outline, so that nothing jumps when the songs arrive. */
export function LoadingRows(): ReactNode {
	const styles = useStyles();
	return (
		<View accessible role="progressbar" aria-label="Loading your songs" style={styles.rows}>
			<View style={[styles.blank, styles.search]} />
			{ROW_OPACITIES.map((opacity) => (
				<View key={opacity} style={[styles.row, { opacity }]}>
					<View style={[styles.blank, styles.artwork]} />
					<View style={styles.lines}>
						<View style={[styles.blank, styles.title]} />
						<View style={[styles.blank, styles.subtitle]} />
					</View>
				</View>
			))}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	rows: { paddingHorizontal: GUTTER, gap: 20 },
	row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
	lines: { flex: 1, gap: 10 },
	blank: { borderRadius: RADIUS.full, backgroundColor: colors.surfaceContainerHigh },
	search: { height: 48 },
	artwork: { width: ARTWORK_SIZE, height: ARTWORK_SIZE, borderRadius: RADIUS.medium },
	title: { width: '55%', height: 14 },
	subtitle: { width: '40%', height: 12 },
}));
