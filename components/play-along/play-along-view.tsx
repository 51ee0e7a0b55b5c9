import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useEffect, useState, type ReactNode } from 'react';
import { LoopSheet } from '@/components/song-controls/loop-sheet';
import { TempoSheet } from '@/components/song-controls/tempo-sheet';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { usePerformedBeat, useStandPerformance } from '@/hooks/use-recorder';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-settings';
import { describePosition } from '@domain/song/describe-song';
import { barAt, type Song } from '@domain/song/song';
import { CapoSheet } from './capo-sheet';
import { PlayAlongOptionsSheet } from './options-sheet';
import { PlayerButtons } from './player-buttons';
import { Stand } from './stand';

interface PlayAlongViewProps {
	readonly song: Song;
	readonly onBack: () => void;
}

type SheetName = 'tempo' | 'capo' | 'options' | 'loop';

export function PlayAlongView({ song, onBack }: PlayAlongViewProps): ReactNode {
	const { recorder } = useServices();
	const instrument = useSetting('ownInstrument');
	const performance = useStandPerformance(song);
	const bar = usePerformedBeat(performance, (beat) => Math.min(song.bars - 1, barAt(song, beat)));
	const [shown, setShown] = useState<SheetName | null>(null);
	const close = (): void => setShown(null);
	useEffect(() => recorder.stop, [recorder]);

	return (
		<Screen
			hasOwnStop
			title="Play along"
			subtitle={describePosition(song, bar)}
			onBack={onBack}
			actions={
				<IconButton
					icon={EllipsisVertical}
					label="More options"
					onPress={() => setShown('options')}
				/>
			}
		>
			<Stand performance={performance} />
			<PlayerButtons
				song={song}
				playing={performance.activity !== 'idle'}
				offersCapo={instrument !== 'keys'}
				onOpen={setShown}
			/>
			<TempoSheet song={song} open={shown === 'tempo'} onClose={close} />
			<LoopSheet song={song} bar={bar} open={shown === 'loop'} onClose={close} />
			{instrument !== 'keys' && (
				<CapoSheet
					song={song}
					instrument={instrument}
					open={shown === 'capo'}
					onClose={close}
				/>
			)}
			<PlayAlongOptionsSheet
				song={performance.song}
				showsShapes={instrument !== 'keys'}
				open={shown === 'options'}
				onOpenLoop={() => setShown('loop')}
				onClose={close}
			/>
		</Screen>
	);
}
