import HardDrive from 'lucide-react-native/icons/hard-drive';
import Music from 'lucide-react-native/icons/music';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useLibrary } from '@/hooks/use-library';
import { useServices } from '@/hooks/use-services';
import { LoadingRows } from './loading-rows';
import { NewSongButton } from './new-song-button';
import { SongBrowser, type SongListProps } from './song-browser';

export function SongList(props: SongListProps): ReactNode {
	const { library } = useServices();
	const status = useLibrary((state) => state.status);
	const hasSongs = useLibrary((state) => state.entries.length > 0);

	if (status === 'loading') return <LoadingRows />;
	if (status === 'failed') {
		return (
			<EmptyState
				icon={HardDrive}
				title="Could not read your songs"
				message="Nothing has been changed or deleted. Try again, or restart Chordlark."
			>
				<Button label="Try again" icon={RotateCw} onPress={library.load} />
			</EmptyState>
		);
	}
	if (hasSongs) return <SongBrowser {...props} />;
	return (
		<EmptyState
			icon={Music}
			title="No songs yet"
			message="Start from a famous progression or build your own, and hear a band play it."
		>
			<NewSongButton onPress={props.onNewSong} />
		</EmptyState>
	);
}
