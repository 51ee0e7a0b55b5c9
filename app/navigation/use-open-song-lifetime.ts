import { useEffect } from 'react';
import { useServices } from '@/hooks/use-services';
import type { ScreenProps } from './routes';

/**
 * Leaving the Editor closes the song. When another browser tab replaces or deletes it, the sheets and
 * screens that were at work on the old version close.
 */
export function useOpenSongLifetime(
	navigation: ScreenProps<'Editor'>['navigation'],
	closeSheets: () => void,
): void {
	const { library } = useServices();
	useEffect(
		() => navigation.addListener('beforeRemove', () => void library.close()),
		[navigation, library],
	);
	useEffect(
		() =>
			library.onOpenSongReplaced((song) => {
				closeSheets();
				navigation.popTo(song ? 'Editor' : 'SongList');
			}),
		[navigation, library, closeSheets],
	);
}
