import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';
import { Text } from './text';

export function SectionTitle(props: TextProps): ReactNode {
	return (
		<Text
			role="heading"
			aria-level={2}
			variant="titleSmall"
			color="onSurfaceVariant"
			{...props}
		/>
	);
}
