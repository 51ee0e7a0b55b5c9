import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCrowded } from '@/components/ui/app-size';
import { Text } from '@/components/ui/text';
import { themedStyles } from '@/lib/theme/theme';

/** Says what a dashed chip means. */
export const OutsideLegend = memo(function OutsideLegend(): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.legend}>
			<View style={styles.swatch} />
			<Text variant="bodySmall" color="onSurfaceVariant">
				{useIsCrowded() ? 'outside' : 'outside the key'}
			</Text>
		</View>
	);
});

const useStyles = themedStyles(({ roles }) => ({
	legend: { flexDirection: 'row', alignItems: 'center', gap: 5 },
	swatch: {
		width: 16,
		height: 13,
		borderRadius: 4,
		borderWidth: 1,
		borderStyle: 'dashed',
		borderColor: roles.outside.solid,
	},
}));
