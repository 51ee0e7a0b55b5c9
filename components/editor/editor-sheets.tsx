import type { ReactNode } from 'react';
import { BarsSheet } from './bars-sheet';
import { BlockMenu } from './block-menu';
import type { SheetsProps } from './destinations';
import { LengthSheet } from './length-sheet';
import { LoopSheet } from './loop-sheet';
import { SongSheets } from './song-sheets';
import { TempoSheet } from './tempo-sheet';

/** The Editor's small sheets, of which one at most is shown. */
export function EditorSheets({ shown, onOpen, ...shared }: SheetsProps): ReactNode {
	return (
		<>
			<TempoSheet open={shown === 'tempo'} {...shared} />
			<LoopSheet open={shown === 'loop'} {...shared} />
			<BlockMenu open={shown === 'blockMenu'} onOpen={onOpen} {...shared} />
			<LengthSheet open={shown === 'length'} {...shared} />
			<BarsSheet
				open={shown === 'bars' || shown === 'selectedBars'}
				fromSelection={shown === 'selectedBars'}
				{...shared}
			/>
			<SongSheets shown={shown} onOpen={onOpen} {...shared} />
		</>
	);
}
