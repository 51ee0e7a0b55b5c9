import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { SongForm } from '@/components/new-song/song-form';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Screen } from '@/components/ui/screen';
import { useSongForm } from '@/hooks/use-song-form';
import type { ScreenProps } from '../navigation/routes';
import { useStartSong } from '../navigation/use-start-song';

export function BuildSongScreen({ navigation }: ScreenProps<'BuildSong'>): ReactNode {
	const form = useSongForm();
	const startSong = useStartSong();
	const [leaving, setLeaving] = useState<NavigationAction | null>(null);

	// Starting the song resets the stack. Any other way out would lose the title.
	usePreventRemove(form.hasTypedTitle, ({ data: { action } }) =>
		action.type === 'RESET' ? navigation.dispatch(action) : setLeaving(action),
	);

	return (
		<Screen title="Build my own" onBack={navigation.goBack}>
			<SongForm form={form} onCreate={() => form.draft.ok && startSong(form.draft.value)} />
			<ConfirmDialog
				open={leaving !== null}
				title="Discard this song?"
				message="It has not been created yet, so its title will be lost."
				destructive
				confirmLabel="Discard"
				onClose={() => setLeaving(null)}
				onConfirm={() => leaving && navigation.dispatch(leaving)}
			/>
		</Screen>
	);
}
