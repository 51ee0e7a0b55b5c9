import Rows3 from 'lucide-react-native/icons/rows-3';
import type { ReactNode } from 'react';
import { PART_LOOKS } from '@/components/song-controls/part-looks';
import { GroupRow, ToggleRow } from '@/components/ui/group';
import { useExporter } from '@/hooks/use-export';
import { useServices } from '@/hooks/use-services';
import { FORMAT_TRACKS, type ExportPlan } from '@domain/export/export-plan';
import { trackContents } from '@domain/export/track-contents';
import { TRACK_NAMES } from '@domain/midi/export-tracks';

export function TrackList({ plan }: { readonly plan: ExportPlan }): ReactNode {
	const { exporter } = useServices();
	const ticks = useExporter(({ choices }) => choices.ticks);
	return FORMAT_TRACKS[plan.format].map((track) => {
		const { isEmpty, words } = trackContents(plan.song, track);
		const icon = track === 'chords' ? Rows3 : PART_LOOKS[track].icon;
		const row = { icon, title: TRACK_NAMES[track], subtitle: words };
		return isEmpty ? (
			<GroupRow key={track} titleColor="onSurfaceVariant" {...row} />
		) : (
			<ToggleRow
				key={track}
				role="checkbox"
				checked={plan.tracks.includes(track)}
				onChange={(ticked) => exporter.choose({ ticks: { ...ticks, [track]: ticked } })}
				{...row}
			/>
		);
	});
}
