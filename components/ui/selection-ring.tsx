import type { ReactNode } from 'react';
import { FadeIn } from './fade-in';
import { themedStyles } from '@/lib/theme/theme';

const OUTSET = 3;

/** Rings its parent, whose corners have this radius, without moving anything. */
export function SelectionRing({ radius }: { readonly radius: number }): ReactNode {
	return <FadeIn style={[useStyles().ring, { borderRadius: radius + OUTSET }]} />;
}

const useStyles = themedStyles(({ colors }) => ({
	ring: {
		position: 'absolute',
		inset: -OUTSET,
		borderWidth: 2,
		borderColor: colors.primary,
		pointerEvents: 'none',
	},
}));
