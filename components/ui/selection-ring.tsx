import type { ReactNode } from 'react';
import { FadeIn } from './fade-in';
import { themedStyles } from '@/lib/theme/theme';

const OUTSET = 3;

/** Rings its parent, whose corners have this radius, without moving anything. */
export function SelectionRing({ radius }: { readonly radius: number }): ReactNode {
	return <FadeIn style={[useStyles().ring, { borderRadius: radius + OUTSET }]} />;
}

const useStyles = themedStyles(({ colors, isDark }) => ({
	ring: {
		position: 'absolute',
		inset: -OUTSET,
		borderWidth: 2,
		borderColor: colors.primary,
		// In the dark theme the ring is as light as a chord's tile, so a wider gap parts them.
		boxShadow: isDark ? `inset 0 0 0 3px ${colors.surfaceContainer}` : undefined,
		pointerEvents: 'none',
	},
}));
