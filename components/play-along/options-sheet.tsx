import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { MelodyRow } from '@/components/performance/melody-row';
import { MetronomeRow } from '@/components/song-controls/metronome-row';
import { GroupRow } from '@/components/ui/group';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { loopBars } from '@domain/song/loop';
import { describeRange } from '@domain/song/range-choices';
import type { Song } from '@domain/song/song';

interface OptionsSheetProps extends OverlayProps {
	/** As the band plays it. */
	readonly song: Song;
	readonly showsShapes: boolean;
	readonly onOpenLoop: () => void;
}

const SHAPES_HELP =
	'In a shape, 1 is your index finger. Let O strings ring, and leave X strings out.';
const KEYS_HELP = 'Coloured keys fit the chord that is sounding.';

export function PlayAlongOptionsSheet({
	song,
	showsShapes,
	onOpenLoop,
	...sheet
}: OptionsSheetProps): ReactNode {
	return (
		<Sheet
			flush
			title="Play along options"
			subtitle={showsShapes ? SHAPES_HELP : KEYS_HELP}
			{...sheet}
		>
			<GroupRow
				icon={Repeat}
				title="Loop"
				subtitle={
					song.loopOn ? describeRange(song, loopBars(song)) : 'Off: plays to the end'
				}
				onPress={onOpenLoop}
			/>
			<MetronomeRow />
			<MelodyRow song={song} />
		</Sheet>
	);
}
