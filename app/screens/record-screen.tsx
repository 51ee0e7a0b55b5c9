import type { ReactNode } from 'react';
import { RecordView } from '@/components/record/record-view';
import { MultiTouch } from '@/components/ui/multi-touch';
import { useOpenSong } from '@/hooks/use-editor';
import { useSettingState } from '@/hooks/use-settings';
import type { ScreenProps } from '../navigation/routes';

export function RecordScreen({ navigation }: ScreenProps<'Record'>): ReactNode {
	const song = useOpenSong();
	const [instrument, setInstrument] = useSettingState('ownInstrument');

	function openShapes(): void {
		if (instrument === 'keys') setInstrument('guitar');
		navigation.replace('PlayAlong');
	}

	return (
		song && (
			<MultiTouch>
				<RecordView song={song} onBack={navigation.goBack} onOpenShapes={openShapes} />
			</MultiTouch>
		)
	);
}
