import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADIUS } from '@/lib/theme/shapes';
import { useEmphasis, type Emphasis } from './emphasis';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface TileButtonProps {
	readonly label: string;
	readonly icon: LucideIcon;
	readonly kind?: Emphasis;
	/** Its share of the row, for a label that is longer or shorter than the others. */
	readonly flex?: number;
	readonly disabled?: boolean;
	readonly onPress: () => void;
}

/** An icon over its label. Several share the width of a row. */
export function TileButton({
	label,
	icon,
	kind = 'neutral',
	flex = 1,
	...props
}: TileButtonProps): ReactNode {
	const { ground, ink } = useEmphasis(kind);
	return (
		<Touchable aria-label={label} style={[styles.button, ground, { flex }]} {...props}>
			<Icon icon={icon} size={20} color={ink} />
			<Text variant="labelMedium" color={ink} style={styles.label}>
				{label}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		minHeight: 54,
		paddingVertical: 3,
		gap: 2,
		borderRadius: RADIUS.large,
		alignItems: 'center',
		justifyContent: 'center',
	},
	label: { textAlign: 'center' },
});
