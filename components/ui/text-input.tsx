import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeProps } from 'react-native';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import { FONTS } from '@/lib/theme/typography';
import { MAX_TEXT_SCALE } from './text';

export interface TextInputProps extends NativeProps {
	readonly ref?: Ref<NativeTextInput>;
}

/** The bare themed input inside a search field or a text field, which draw its focus. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
	const { colors, isDark } = useTheme();
	return (
		<NativeTextInput
			maxFontSizeMultiplier={MAX_TEXT_SCALE}
			placeholderTextColor={colors.onSurfaceVariant}
			cursorColor={colors.primary}
			keyboardAppearance={isDark ? 'dark' : 'light'}
			style={[useStyles().input, style]}
			{...props}
		/>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	input: {
		minHeight: 44,
		minWidth: 0,
		fontFamily: FONTS.regular,
		fontSize: 16,
		color: colors.onSurface,
		outlineWidth: 0,
		outlineStyle: 'solid',
	},
}));
