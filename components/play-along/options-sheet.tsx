import Music from 'lucide-react-native/icons/music';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { MetronomeRow } from '@/components/song-controls/metronome-row';
import { GroupRow, ToggleRow } from '@/components/ui/group';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { useRecorderState } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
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
	const { recorder } = useServices();
	const muted = useRecorderState((state) => state.melodyMuted);
	return (
		<Sheet flush title="Options" subtitle={showsShapes ? SHAPES_HELP : KEYS_HELP} {...sheet}>
			<GroupRow
				icon={Repeat}
				title="Loop"
				subtitle={
					song.loopOn ? describeRange(song, loopBars(song)) : 'Off: plays to the end'
				}
				onPress={onOpenLoop}
			/>
			<MetronomeRow />
			{song.notes.length > 0 && song.levels.melody !== 'off' && (
				<ToggleRow
					role="switch"
					icon={Music}
					title="Melody"
					subtitle="Turn it off to sing it yourself"
					checked={!muted}
					onChange={(heard) => recorder.setMelodyMuted(!heard)}
				/>
			)}
		</Sheet>
	);
}
