import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import { progressionKey, progressionOutline } from '@domain/song/progressions/progression';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { chordRole } from '@domain/theory/role';

/** The best-known progression as the timeline shows it, with its later bars still to fill. */
export function BarsPicture({ filled }: { readonly filled: number }): ReactNode {
	const styles = useStyles();
	const { roles } = useTheme();
	const [bestKnown] = PROGRESSIONS;
	const key = progressionKey(bestKnown);
	return (
		<View aria-hidden style={styles.bars}>
			{progressionOutline(bestKnown).map((chord, bar) => {
				const { container, text } = roles[chordRole(chord, key)];
				return bar < filled ? (
					<View
						key={bar}
						style={[styles.bar, { backgroundColor: container, borderColor: container }]}
					>
						<Text variant="titleLarge" style={{ color: text }}>
							{chordSymbol(chord, key)}
						</Text>
					</View>
				) : (
					<View key={bar} style={[styles.bar, styles.empty]}>
						<Icon icon={Plus} color="outline" />
					</View>
				);
			})}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	bars: { flexDirection: 'row', gap: 6 },
	bar: {
		flex: 1,
		height: 72,
		borderWidth: 1.5,
		borderRadius: RADIUS.medium,
		alignItems: 'center',
		justifyContent: 'center',
	},
	empty: { borderStyle: 'dashed', borderColor: colors.outlineVariant },
}));
