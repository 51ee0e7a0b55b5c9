import type { ReactNode } from 'react';
import { View } from 'react-native';
import { GUTTER } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';

interface FooterProps {
	/** A banner or a switch that belongs with the buttons. */
	readonly above?: ReactNode;
	readonly children: ReactNode;
}

/** A row of buttons that stays at the foot of a screen or a tall sheet while the rest scrolls. */
export function Footer({ above, children }: FooterProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.footer}>
			{above}
			<View style={styles.buttons}>{children}</View>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	footer: {
		paddingHorizontal: GUTTER,
		paddingVertical: 10,
		gap: 8,
		borderTopWidth: 1,
		borderColor: colors.surfaceContainerHighest,
	},
	buttons: { flexDirection: 'row', gap: 8 },
}));
