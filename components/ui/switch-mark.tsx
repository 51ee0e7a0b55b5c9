import type { ReactNode } from 'react';
import { Switch } from 'react-native-paper';

export function SwitchMark({ checked }: { readonly checked: boolean }): ReactNode {
	return <Switch value={checked} />;
}
