import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/lib/theme/shapes';
import { useTheme } from '@/lib/theme/theme';
import { roleWords } from '@domain/theory/naming/speech';
import { ROLES } from '@domain/theory/role';
import { capitalised } from '@domain/wording';

/** What the four chord colours mean. A screen reader hears the same words on each chord. */
export function ColourKey(): ReactNode {
	const { roles } = useTheme();
	return (
		<View aria-hidden style={styles.key}>
			{ROLES.map((role) => (
				<View key={role} style={styles.entry}>
					<View style={[styles.swatch, { backgroundColor: roles[role].solid }]} />
					<Text variant="bodySmall" color="onSurfaceVariant">
						{capitalised(roleWords(role))}
					</Text>
				</View>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	key: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		rowGap: 4,
		paddingTop: 4,
		paddingBottom: 12,
		paddingHorizontal: GUTTER + 2,
	},
	entry: { flexGrow: 1, flexBasis: 130, flexDirection: 'row', alignItems: 'center', gap: 6 },
	swatch: { width: 10, height: 10, borderRadius: 3 },
});
