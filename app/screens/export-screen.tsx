import type { ReactNode } from 'react';
import { ExportForm } from '@/components/export/export-form';
import { Screen } from '@/components/ui/screen';
import { useOpenSong } from '@/hooks/use-editor';
import type { ScreenProps } from '../navigation/routes';

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactNode {
	const song = useOpenSong();
	return (
		<Screen title="Export" onBack={navigation.goBack}>
			{song && <ExportForm song={song} />}
		</Screen>
	);
}
