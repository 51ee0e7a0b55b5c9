import { useEffect, type ReactNode } from 'react';
import { ExportForm } from '@/components/export/export-form';
import { Screen } from '@/components/ui/screen';
import { useOpenSong } from '@/hooks/use-editor';
import { useServices } from '@/hooks/use-services';
import type { ScreenProps } from '../navigation/routes';

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactNode {
	const { exporter } = useServices();
	const song = useOpenSong();
	// Leaving ends an export, whose share sheet would otherwise open over other work.
	useEffect(() => exporter.cancel, [exporter]);
	return (
		<Screen title="Export" onBack={navigation.goBack}>
			{song && <ExportForm song={song} />}
		</Screen>
	);
}
