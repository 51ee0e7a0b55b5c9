import HardDrive from 'lucide-react-native/icons/hard-drive';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Frozen } from '@/components/ui/frozen';
import { useNow } from '@/hooks/timing/use-now';
import { useLibrary } from '@/hooks/use-library';
import { useServices } from '@/hooks/use-services';
import { LoadingRows } from './loading-rows';
import { NoSongs } from './no-songs';
import { SongBrowser, type SongBrowserProps } from './song-browser';

function LibraryView(props: SongBrowserProps): ReactNode {
	const { library } = useServices();
	const status = useLibrary((state) => state.status);

	if (status === 'loading') return <LoadingRows />;
	if (status === 'failed') {
		return (
			<EmptyState
				icon={HardDrive}
				title="Could not read your songs"
				message="Nothing has been changed or deleted. Try again, or restart Chordlark."
			>
				<Button label="Retry" icon={RotateCw} onPress={library.load} />
			</EmptyState>
		);
	}
	if (props.entries.length > 0) return <SongBrowser {...props} />;
	return <NoSongs onNewSong={props.onNewSong} />;
}

interface SongListProps extends Omit<SongBrowserProps, 'entries' | 'now'> {
	/** Under another screen the rows stand still: redrawing them would make the band stumble. */
	readonly covered: boolean;
}

export function SongList({ covered, ...actions }: SongListProps): ReactNode {
	const entries = useLibrary((state) => state.entries);
	const now = useNow();
	return (
		<Frozen when={covered}>
			<LibraryView entries={entries} now={now} {...actions} />
		</Frozen>
	);
}
