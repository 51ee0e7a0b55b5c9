import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { RADIUS } from '@/lib/theme/shapes';
import { useEmphasis, type Emphasis } from './emphasis';
import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface TileButtonProps {
	readonly label: string;
	readonly icon: LucideIcon;
	readonly kind?: Emphasis;
	readonly style?: ViewStyle;
	readonly disabled?: boolean;
	readonly onPress: () => void;
}

/** Four labels must share a small phone's width. */
const MAX_LABEL_SCALE = 1.2;

/** An icon over its label. Several share the width of a row, as their labels need. */
export function TileButton({
	label,
	icon,
	kind = 'neutral',
	style,
	...props
}: TileButtonProps): ReactNode {
	const { ground, ink } = useEmphasis(kind);
	return (
		<Touchable aria-label={label} style={[styles.button, ground, style]} {...props}>
			<Icon icon={icon} size={20} color={ink} />
			<Text
				variant="labelMedium"
				color={ink}
				maxFontSizeMultiplier={MAX_LABEL_SCALE}
				style={styles.label}
			>
				{label}
			</Text>
		</Touchable>
	);
}

const styles = StyleSheet.create({
	button: {
		flexGrow: 1,
		flexShrink: 1,
		minHeight: 54,
		paddingVertical: 3,
		gap: 2,
		borderRadius: RADIUS.large,
		alignItems: 'center',
		justifyContent: 'center',
	},
	label: { textAlign: 'center' },
});
