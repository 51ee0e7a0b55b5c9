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

/** Headings are large already, so they grow less, as the system's own do. */
const MAX_HEADING_SCALE = 1.15;

export function Text({
	variant = 'bodyMedium',
	color = 'onSurface',
	style,
	...props
}: TextProps): ReactNode {
	const { colors } = useTheme();
	const isHeading = TYPE_SCALE[variant].fontSize >= TYPE_SCALE.titleLarge.fontSize;
	return (
		<NativeText
			maxFontSizeMultiplier={isHeading ? MAX_HEADING_SCALE : MAX_TEXT_SCALE}
			style={[variants[variant], { color: colors[color] }, style]}
			{...props}
		/>
	);
}

const variants = StyleSheet.create(TYPE_SCALE);
