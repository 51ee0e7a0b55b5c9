import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles, useTheme } from '@/lib/theme/theme';

const NO_TRACK = { true: 'transparent', false: 'transparent' };

/** A browser has no switch of its own, and the stand-in's thin track is Material 2's. */
export function SwitchMark({ checked }: { readonly checked: boolean }): ReactNode {
	const styles = useStyles();
	const { colors } = useTheme();
	return (
		<View style={[styles.track, checked && styles.on]}>
			<Switch
				value={checked}
				color={colors.onPrimary}
				thumbColor={colors.outline}
				trackColor={NO_TRACK}
			/>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	track: {
		padding: 3,
		borderWidth: 2,
		borderRadius: RADIUS.full,
		borderColor: colors.outline,
		backgroundColor: colors.surfaceContainerHighest,
	},
	on: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
