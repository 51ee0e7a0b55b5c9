import type { ReactNode } from 'react';
import { SongForm } from '@/components/new-song/song-form';
import { Screen } from '@/components/ui/screen';
import { useSongForm } from '@/hooks/forms/use-song-form';
import { DiscardDialog } from '../navigation/discard-dialog';
import type { ScreenProps } from '../navigation/routes';
import { useStartSong } from '../navigation/use-start-song';

export function BuildSongScreen({ navigation }: ScreenProps<'BuildSong'>): ReactNode {
	const form = useSongForm();
	const startSong = useStartSong();
	return (
		<Screen title="Build my own" onBack={navigation.goBack}>
			<SongForm form={form} onCreate={() => form.draft.ok && startSong(form.draft.value)} />
			<DiscardDialog atStake={form.hasTypedTitle ? 'its title' : null} />
		</Screen>
	);
}
