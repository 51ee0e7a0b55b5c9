import type { ReactNode } from 'react';
import { PlayAlongView } from '@/components/play-along/play-along-view';
import { MultiTouch } from '@/components/ui/multi-touch';
import { useOpenSong } from '@/hooks/use-editor';
import type { ScreenProps } from '../navigation/routes';

export function PlayAlongScreen({ navigation }: ScreenProps<'PlayAlong'>): ReactNode {
	const song = useOpenSong();
	return (
		song && (
			<MultiTouch>
				<PlayAlongView song={song} onBack={navigation.goBack} />
			</MultiTouch>
		)
	);
}
