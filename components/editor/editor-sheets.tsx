import type { ReactNode } from 'react';
import { LoopSheet } from '@/components/song-controls/loop-sheet';
import { TempoSheet } from '@/components/song-controls/tempo-sheet';
import type { BarRange } from '@domain/song/song';
import { BarsSheet } from './bars-sheet';
import { BlockMenu } from './block-menu';
import type { SheetsProps } from './destinations';
import { LengthSheet } from './length-sheet';
import { SongSheets } from './song-sheets';

interface EditorSheetsProps extends SheetsProps {
	/** Those under the heading that was last tapped. */
	readonly headingBars: BarRange;
}

/** The Editor's small sheets, of which one at most is shown. */
export function EditorSheets({
	shown,
	headingBars,
	onOpen,
	...shared
}: EditorSheetsProps): ReactNode {
	return (
		<>
			<TempoSheet open={shown === 'tempo'} {...shared} />
			<LoopSheet open={shown === 'loop'} {...shared} />
			<BlockMenu open={shown === 'blockMenu'} onOpen={onOpen} {...shared} />
			<LengthSheet open={shown === 'length'} {...shared} />
			<BarsSheet
				open={shown === 'bars' || shown === 'headingBars' || shown === 'selectedBars'}
				startOn={
					shown === 'bars' ? 'hand' : shown === 'headingBars' ? headingBars : 'selection'
				}
				{...shared}
			/>
			<SongSheets shown={shown} onOpen={onOpen} {...shared} />
		</>
	);
}
