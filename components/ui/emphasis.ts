import type { ViewStyle } from 'react-native';
import type { ColorName } from '@/lib/theme/colors';
import { themedStyles } from '@/lib/theme/theme';

const INKS = {
	filled: 'onPrimary',
	accent: 'onPrimaryContainer',
	neutral: 'onSurface',
	outlined: 'onSurface',
	plain: 'onSurface',
	text: 'primary',
	danger: 'onError',
} as const satisfies Record<string, ColorName>;

/** How loudly a control speaks. `accent` is the tint of a chosen tab, so a button has it only while on. */
export type Emphasis = keyof typeof INKS;

const useGrounds = themedStyles(({ colors }) => ({
	filled: { backgroundColor: colors.primary },
	accent: { backgroundColor: colors.primaryContainer },
	neutral: { backgroundColor: colors.surfaceContainerHighest },
	outlined: { borderWidth: 1, borderColor: colors.outlineVariant },
	plain: {},
	text: {},
	danger: { backgroundColor: colors.error },
}));

export function useEmphasis(kind: Emphasis): { ground: ViewStyle; ink: ColorName } {
	return { ground: useGrounds()[kind], ink: INKS[kind] };
}
