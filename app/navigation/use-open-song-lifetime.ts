import { useEffect } from 'react';
import { useIsPastFirstPaint } from '@/hooks/timing/use-is-past-first-paint';
import { useServices } from '@/hooks/use-services';
import type { ScreenProps } from './routes';

/**
 * The song's instruments load once the Editor has been drawn, and leaving it closes the song. When
 * another browser tab replaces or deletes it, the sheets and screens at work on the old one close.
 */
export function useOpenSongLifetime(
	navigation: ScreenProps<'Editor'>['navigation'],
	closeSheets: () => void,
): void {
	const { library, playback } = useServices();
	const isDrawn = useIsPastFirstPaint();
	useEffect(() => {
		if (isDrawn) playback.prepare();
	}, [isDrawn, playback]);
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
