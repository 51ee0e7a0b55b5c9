import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';
import { PART_LOOKS } from '@/components/chord/part-looks';
import { Group, GroupRow, ToggleRow } from '@/components/ui/group';
import { EXPORT_TRACKS, TRACK_NAMES, type ExportTrack } from '@domain/midi/export-tracks';
import { trackContents } from '@domain/midi/track-contents';
import type { Song } from '@domain/song/song';

interface TrackListProps {
	readonly song: Song;
	readonly ticked: readonly ExportTrack[];
	readonly onChange: (track: ExportTrack, ticked: boolean) => void;
}

const TRACK_LOOKS = {
	...PART_LOOKS,
	chords: { title: TRACK_NAMES.chords, icon: Rows3 },
};

export function TrackList({ song, ticked, onChange }: TrackListProps): ReactNode {
	return (
		<Group title="Tracks">
			{EXPORT_TRACKS.map((track) => {
				const { isEmpty, words } = trackContents(song, track);
				const { icon, title } = TRACK_LOOKS[track];
				const row = { icon, title, subtitle: words };
				return isEmpty ? (
					<GroupRow key={track} titleColor="onSurfaceVariant" {...row} />
				) : (
					<ToggleRow
						key={track}
						role="checkbox"
						checked={ticked.includes(track)}
						onChange={(checked) => onChange(track, checked)}
						{...row}
					/>
				);
			})}
		</Group>
	);
}
