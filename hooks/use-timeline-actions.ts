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
	const { device, editor, inHand, liveKeys, playback, transport } = useServices();
	return useMemo(() => {
		const withBlock = (act: (block: Block) => void) => (beat: Beats) => {
			const { song } = editor.store.getState();
			if (song) act(blockAt(song, beat));
		};
		return {
			onSeek: inHand.moveTo,
			onPressBlock: withBlock((block) => {
				if (block.chord) playback.audition(block, block.chord);
				editor.selectBlock(block.startBeat);
				onOpenPicker();
			}),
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
	}, [device, editor, inHand, liveKeys, playback, transport, onOpenPicker, onOpenMenu]);
}
