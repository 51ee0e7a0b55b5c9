import type { ReactNode } from 'react';
import { RecordView } from '@/components/record/record-view';
import { MultiTouch } from '@/components/ui/multi-touch';
import { useOpenSong } from '@/hooks/use-editor';
import type { ScreenProps } from '../navigation/routes';

export function RecordScreen({ navigation }: ScreenProps<'Record'>): ReactNode {
	const song = useOpenSong();
	return (
		song && (
			<MultiTouch>
				<RecordView song={song} onBack={navigation.goBack} />
			</MultiTouch>
		)
	);
}
