import type { OverlayProps } from '@/components/ui/sheet-frame';
import type { Song } from '@domain/song/song';

/** Every sheet, dialog and screen that the Editor leads to. */
export type Destination =
	| 'picker'
	| 'patterns'
	| 'blockMenu'
	| 'length'
	| 'bars'
	| 'headingBars'
	| 'selectedBars'
	| 'section'
	| 'startSection'
	| 'addSection'
	| 'famousSection'
	| 'tempo'
	| 'loop'
	| 'songMenu'
	| 'zoom'
	| 'rename'
	| 'key'
	| 'scale'
	| 'earharmony'
	| 'record'
	| 'playAlong'
	| 'export';

export interface OpenProps {
	readonly onOpen: (destination: Destination) => void;
}

export interface SongProps {
	readonly song: Song;
}

export type SongSheetProps = OverlayProps & SongProps;

export interface SheetsProps extends SongProps, OpenProps {
	readonly shown: Destination | null;
	readonly onClose: () => void;
}
