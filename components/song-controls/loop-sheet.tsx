import Repeat from 'lucide-react-native/icons/repeat';
import { useState, type ReactNode } from 'react';
import { ToggleRow } from '@/components/ui/group';
import { Sheet } from '@/components/ui/sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { loopBars, loopsWholeSong, setLoop, setLoopOn } from '@domain/song/loop';
import { defaultBars, rangeChoices } from '@domain/song/range-choices';
import type { BarRange, Song } from '@domain/song/song';
import { BarRangeControl } from './bar-range-control';

interface LoopProps {
	readonly song: Song;
	/** Where the user is, on a screen that does not show the bar in hand. */
	readonly bar?: number;
}

const EDGE_TO_EDGE = { marginHorizontal: -GUTTER, marginVertical: -8 };

function LoopForm({ song, bar }: LoopProps): ReactNode {
	const { editor, inHand } = useServices();
	// Until a loop has been chosen, the section in hand is offered.
	const [offered, setOffered] = useState(() =>
		song.loopOn || !loopsWholeSong(song) ? null : defaultBars(song, bar ?? inHand.bar()),
	);
	const bars = offered ?? loopBars(song);

	function change(looped: BarRange, on: boolean): void {
		editor.apply((current) => setLoopOn(setLoop(current, looped), on));
		setOffered(null);
	}

	return (
		<>
			<BarRangeControl
				song={song}
				bars={bars}
				choices={rangeChoices(song)}
				onChange={(chosen) => change(chosen, true)}
			/>
			<ToggleRow
				role="switch"
				icon={Repeat}
				title="Loop these bars"
				checked={song.loopOn}
				onChange={(on) => change(bars, on)}
				style={EDGE_TO_EDGE}
			/>
		</>
	);
}

export function LoopSheet({ song, bar, ...sheet }: OverlayProps & LoopProps): ReactNode {
	return (
		<Sheet title="Loop" subtitle="The bars that play round and round." {...sheet}>
			<LoopForm song={song} bar={bar} />
		</Sheet>
	);
}
