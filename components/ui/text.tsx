import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import { useTheme } from '@/lib/theme/theme';
import { TYPE_SCALE, type TextVariant } from '@/lib/theme/typography';

interface TextProps extends NativeTextProps {
	readonly variant?: TextVariant;
	readonly color?: ColorName;
}

export const MAX_TEXT_SCALE = 1.5;

export function Text({
	variant = 'bodyMedium',
	color = 'onSurface',
	style,
	...props
}: TextProps): ReactNode {
	const { colors } = useTheme();
	return (
		<NativeText
			maxFontSizeMultiplier={MAX_TEXT_SCALE}
			style={[variants[variant], { color: colors[color] }, style]}
			{...props}
		/>
	);
}

const variants = StyleSheet.create(TYPE_SCALE);
