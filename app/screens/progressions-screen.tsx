import type { ReactNode } from 'react';
import { ProgressionBrowser } from '@/components/progression-browser/progression-browser';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '../navigation/routes';
import { useStartSong } from '../navigation/use-start-song';

export function ProgressionsScreen({ navigation }: ScreenProps<'Progressions'>): ReactNode {
	const startSong = useStartSong();
	return (
		<Screen hasOwnStop title="Famous progressions" onBack={navigation.goBack}>
			<ProgressionBrowser
				onCreate={startSong}
				onBuild={() => navigation.replace('BuildSong')}
			/>
		</Screen>
	);
}
