import type { ReactNode } from 'react';
import { Image } from 'react-native';

export function AppMark({ size }: { readonly size: number }): ReactNode {
	return (
		<Image
			source={require('../../assets/images/icon.png')}
			aria-hidden
			style={{ width: size, height: size, borderRadius: size * 0.29 }}
		/>
	);
}
