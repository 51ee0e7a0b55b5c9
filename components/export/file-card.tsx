import type { ReactNode } from 'react';
import { SongCover } from '@/components/ui/cover/cover';
import { ListRow } from '@/components/ui/list-row';
import { midiFileName } from '@domain/midi/file-name';
import { describeSong } from '@domain/song/describe-song';
import type { Song } from '@domain/song/song';

interface FileCardProps {
	readonly song: Song;
	readonly typedName: string;
}

/** The file as it will be named, which shows as one types what a file name cannot hold. */
export function FileCard({ song, typedName }: FileCardProps): ReactNode {
	return (
		<ListRow
			leading={<SongCover song={song} size={52} />}
			title={midiFileName(typedName)}
			subtitle={describeSong(song)}
		/>
	);
}
