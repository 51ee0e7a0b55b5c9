import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { BarRangeControl } from '@/components/ui/bar-range-control';
import { Chip } from '@/components/ui/chip';
import { Sheet } from '@/components/ui/sheet';
import { useServices } from '@/hooks/use-services';
import { loopBars, setLoop, setLoopOn } from '@domain/song/loop';
import { rangeChoices } from '@domain/song/range-choices';
import type { BarRange } from '@domain/song/song';
import type { SongSheetProps } from './destinations';

export function LoopSheet({ song, ...sheet }: SongSheetProps): ReactNode {
	const { editor } = useServices();
	const change = (bars: BarRange): boolean => editor.apply((current) => setLoop(current, bars));
	return (
		<Sheet title="Loop" subtitle="The bars that play round and round." {...sheet}>
			<BarRangeControl
				song={song}
				bars={loopBars(song)}
				choices={rangeChoices(song)}
				onChange={change}
			/>
			<Chip
				icon={Repeat}
				label={song.loopOn ? 'Loop is on' : 'Loop is off'}
				selected={song.loopOn}
				onPress={() => editor.apply((current) => setLoopOn(current, !current.loopOn))}
			/>
		</Sheet>
	);
}
