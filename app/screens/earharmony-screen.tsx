import type { ReactNode } from 'react';
import { EarharmonyView } from '@/components/earharmony/earharmony-view';
import type { ScreenProps } from '../navigation/routes';

export function EarharmonyScreen({ navigation }: ScreenProps<'Earharmony'>): ReactNode {
	return <EarharmonyView onBack={navigation.goBack} />;
}
