import { useMemo } from 'react';
import { blockAt, type Block } from '@domain/song/blocks';
import type { MelodyNote } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { useServices } from './use-services';

export interface BlockOpeners {
	readonly onOpenPicker: () => void;
	readonly onOpenMenu: () => void;
}

export interface TimelineActions {
	readonly onSeek: (bar: number) => void;
	readonly onPressBlock: (beat: Beats) => void;
	readonly onHoldBlock: (beat: Beats) => void;
	readonly onPressNote: (note: MelodyNote) => void;
}

export function useTimelineActions({ onOpenPicker, onOpenMenu }: BlockOpeners): TimelineActions {
	const { audibleEdits, device, editor, inHand, liveKeys, transport } = useServices();
	return useMemo(() => {
		const withBlock = (act: (block: Block) => void) => (beat: Beats) => {
			const { song } = editor.store.getState();
			if (song) act(blockAt(song, beat));
		};
		return {
			onSeek: inHand.moveTo,
			onPressBlock: (beat) => {
				audibleEdits.selectBlock(beat);
				onOpenPicker();
			},
			onHoldBlock: withBlock((block) => {
				device.vibrate('confirm');
				transport.topUp();
				editor.selectBlock(block.startBeat);
				onOpenMenu();
			}),
			onPressNote: (note) => {
				liveKeys.sound(note.pitch);
				transport.topUp();
				editor.selectNote(note.id);
			},
		};
	}, [audibleEdits, device, editor, inHand, liveKeys, transport, onOpenPicker, onOpenMenu]);
}
