import { CommonActions, useNavigation } from '@react-navigation/native';
import { useServices } from '@/hooks/use-services';
import type { SongDraft } from '@domain/song/create-song';

/** Creates a song and opens the Editor straight over the Song List, which is where Back then goes. */
export function useStartSong(): (draft: SongDraft) => void {
	const navigation = useNavigation();
	const { library } = useServices();
	return (draft) => {
		// The second tap of a double tap arrives while the screen is leaving.
		if (!navigation.isFocused()) return;
		library.create(draft);
		navigation.dispatch(({ routes: [{ key, name }] }) =>
			CommonActions.reset({ index: 1, routes: [{ key, name }, { name: 'Editor' }] }),
		);
	};
}
