import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export interface LayerProps extends ViewProps {
	readonly inReach: boolean;
}

/** Out of reach, it is closed to screen readers. */
export function Layer({ inReach, ...props }: LayerProps): ReactNode {
	return (
		<View
			collapsable={false}
			accessibilityElementsHidden={!inReach}
			importantForAccessibility={inReach ? 'auto' : 'no-hide-descendants'}
			{...props}
		/>
	);
}
