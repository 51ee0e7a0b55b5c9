import type { ReactNode } from 'react';
import { View } from 'react-native';
import { coverRadius } from '@/components/ui/cover/cover';
import { ROW_COVER_SIZE } from '@/components/ui/cover/playable-cover';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';

const ROW_OPACITIES = [1, 0.75, 0.5, 0.25];

/** The list's outline, so that nothing jumps when the songs arrive. */
export function LoadingRows(): ReactNode {
	const styles = useStyles();
	return (
		<View accessible role="progressbar" aria-label="Loading your songs" style={styles.rows}>
			{ROW_OPACITIES.map((opacity) => (
				<View key={opacity} style={[styles.row, { opacity }]}>
					<View style={[styles.blank, styles.cover]} />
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
	rows: { paddingHorizontal: GUTTER, paddingTop: 9, gap: 18 },
	row: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
	lines: { flex: 1, gap: 10 },
	blank: { borderRadius: RADIUS.full, backgroundColor: colors.surfaceContainerHigh },
	cover: {
		width: ROW_COVER_SIZE,
		height: ROW_COVER_SIZE,
		borderRadius: coverRadius(ROW_COVER_SIZE),
	},
	title: { width: '55%', height: 14 },
	subtitle: { width: '40%', height: 12 },
}));
