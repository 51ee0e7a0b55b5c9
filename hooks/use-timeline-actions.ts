import type { MelodyNote, Section } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { useServices } from './use-services';

export interface TimelineOpeners {
	readonly onOpenPicker: () => void;
	readonly onOpenMenu: () => void;
	/** The heading of a song with no sections gives null. */
	readonly onPressHeading: (section: Section | null) => void;
}

export interface TimelineActions extends Pick<TimelineOpeners, 'onPressHeading'> {
	readonly onSeek: (bar: number) => void;
	readonly onPressBlock: (beat: Beats) => void;
	readonly onHoldBlock: (beat: Beats) => void;
	readonly onOpenNotes: (bar: number, selected?: MelodyNote) => void;
}

export function useTimelineActions({
	onOpenPicker,
	onOpenMenu,
	onPressHeading,
}: TimelineOpeners): TimelineActions {
	const { audibleEdits, device, editor, inHand, noteEditor, transport } = useServices();
	return {
		onPressHeading,
		onSeek: inHand.moveTo,
		onPressBlock: (beat) => {
			audibleEdits.selectBlock(beat);
			onOpenPicker();
		},
		onHoldBlock: (beat) => {
			device.vibrate('confirm');
			transport.topUp();
			editor.selectBlock(beat);
			onOpenMenu();
		},
		onOpenNotes: (bar, note) => {
			noteEditor.open(bar);
			if (note) noteEditor.select(note);
			else transport.topUp();
		},
	};
}
