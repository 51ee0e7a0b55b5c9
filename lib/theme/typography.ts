import { GoogleSansFlex_400Regular } from '@expo-google-fonts/google-sans-flex/400Regular';
import { GoogleSansFlex_500Medium } from '@expo-google-fonts/google-sans-flex/500Medium';
import { GoogleSansFlex_700Bold } from '@expo-google-fonts/google-sans-flex/700Bold';
import { Platform } from 'react-native';

export const FONT_FILES = {
	GoogleSansFlex_400Regular,
	GoogleSansFlex_500Medium,
	GoogleSansFlex_700Bold,
};

export const FONTS = {
	regular: 'GoogleSansFlex_400Regular',
	medium: 'GoogleSansFlex_500Medium',
	bold: 'GoogleSansFlex_700Bold',
} as const satisfies Record<string, keyof typeof FONT_FILES>;

export const MONOSPACE = Platform.select({ ios: 'Menlo', default: 'monospace' });

/** The Material 3 type scale, with bold headings. */
export const TYPE_SCALE = {
	headlineMedium: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 36 },
	titleLarge: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28 },
	titleMedium: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
	titleSmall: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
	bodyLarge: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 24 },
	bodyMedium: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
	bodySmall: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 16 },
	labelLarge: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20 },
	labelMedium: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
	labelSmall: { fontFamily: FONTS.medium, fontSize: 11, lineHeight: 14 },
} as const;

export type TextVariant = keyof typeof TYPE_SCALE;
