import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { SongCover } from '@/components/ui/cover/cover';
import { FloatingPlayer } from '@/components/ui/floating-player';
import { ClearOfToast } from '@/components/ui/toast-clearance';
import { useSongPreview } from '@/hooks/use-song-preview';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { describeMoment } from '@domain/song/describe-song';
import { songBeats } from '@domain/song/song';

/** What the list leaves free at its end, so that the dock never covers its last row. */
export const DOCK_ROOM = 168;

interface ListDockProps {
	readonly onNewSong: () => void;
	readonly onOpen: (id: string) => void;
}

/** What floats over the list: New Song, and under it the song that is playing. */
export function ListDock({ onNewSong, onOpen }: ListDockProps): ReactNode {
	const styles = useStyles();
	const song = useSongPreview();
	return (
		<ClearOfToast style={styles.dock}>
			<Button label="New Song" icon={Plus} onPress={onNewSong} style={styles.newSong} />
			{song && (
				<FloatingPlayer
					source="song preview"
					title={song.title}
					cover={<SongCover song={song} size={48} />}
					beats={songBeats(song)}
					describe={(beat) => describeMoment(song, beat)}
					onOpen={() => onOpen(song.id)}
				/>
			)}
		</ClearOfToast>
	);
}

const useStyles = themedStyles(({ shadow }) => ({
	dock: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'box-none' },
	newSong: {
		alignSelf: 'flex-end',
		minHeight: 56,
		marginRight: GUTTER,
		marginBottom: GUTTER,
		paddingHorizontal: 22,
		borderRadius: RADIUS.large,
		boxShadow: shadow,
	},
}));
