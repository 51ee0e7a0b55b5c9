import { useDeferredValue, useState, type ReactNode } from 'react';
import { Frozen } from '@/components/ui/frozen';
import { PanelSheet, useIsPanelDrawn, useIsPanelOpen } from '@/components/ui/panel-sheet';
import type { OverlayProps } from '@/components/ui/sheet-frame';
import { useSheetText } from '@/hooks/forms/use-sheet-text';
import { usePickerVisit, type PickerVisit } from '@/hooks/use-chord-picker';
import { useServices } from '@/hooks/use-services';
import { keyOf } from '@domain/song/song';
import type { ChordGroup } from '@domain/theory/catalogue/catalogue';
import { ChordBrowser } from './chord-browser';
import { ChordTray } from './chord-tray';
import { ChordTyping } from './chord-typing';
import { MelodyAbove } from './melody-above';
import { PickerActions } from './picker-actions';
import { PickerHeader } from './picker-header';

interface ChordPickerProps extends OverlayProps {
	readonly onReharmonize: () => void;
	/** Opens the block's menu: split, length and delete. */
	readonly onMore: () => void;
}

/** Chooses a chord for the editor's selected block. */
export function ChordPicker({ open, onClose, onReharmonize, onMore }: ChordPickerProps): ReactNode {
	const { chordPicker } = useServices();
	const keepingChord = (goOn: () => void) => () => {
		// Going on dismisses toasts, and keeping the chord may have a word to say.
		goOn();
		chordPicker.keep();
	};
	return (
		<PanelSheet open={open} onClose={onClose} label="Chord Picker">
			<Visit
				onClose={onClose}
				onReharmonize={keepingChord(onReharmonize)}
				onMore={keepingChord(onMore)}
			/>
		</PanelSheet>
	);
}

/** Watches the tried chord from inside the sheet, so that a touch does not render the sheet itself. */
function Visit(props: Omit<ChordPickerProps, 'open'>): ReactNode {
	const open = useIsPanelOpen();
	const visit = usePickerVisit(open);
	return useIsPanelDrawn() && visit && <Pages visit={visit} open={open} {...props} />;
}

function Pages({
	visit,
	open,
	onClose,
	onReharmonize,
	onMore,
}: ChordPickerProps & { readonly visit: PickerVisit }): ReactNode {
	const { keyRoot, scaleType } = visit.song;
	const songKey = keyOf({ keyRoot, scaleType });
	const [group, setGroup] = useState<ChordGroup>('diatonic');
	const [typing, setTyping] = useState(false);
	// Typed text outlasts the sheet until it is written, so that a stray swipe loses nothing.
	const { text, refusal, setText } = useSheetText();

	// In another block the header changes at once, and the rest follows while the sheet rises.
	const earlier = useDeferredValue(visit);
	const below = earlier.block === visit.block ? visit : earlier;

	const [wasOpen, setWasOpen] = useState(open);
	if (open !== wasOpen) {
		setWasOpen(open);
		if (open) {
			setGroup('diatonic');
			setTyping(false);
		}
	}

	function finishTyping(): void {
		setText('');
		onClose();
	}

	const page = typing ? (
		<ChordTyping
			song={visit.song}
			startBeat={visit.block.startBeat}
			songKey={songKey}
			text={text}
			refusal={refusal}
			onChangeText={setText}
			onBack={() => setTyping(false)}
			onWritten={finishTyping}
		/>
	) : (
		<>
			<PickerHeader visit={visit} songKey={songKey} onMore={onMore} onClose={onClose} />
			<ChordBrowser
				visit={below}
				songKey={songKey}
				group={group}
				onGroupChange={setGroup}
				onSearch={() => setTyping(true)}
			/>
			<ChordTray visit={below} songKey={songKey}>
				<PickerActions
					hasChord={visit.chord !== null}
					onReharmonize={onReharmonize}
					onClose={onClose}
				/>
			</ChordTray>
		</>
	);
	return (
		<Frozen when={!open}>
			<MelodyAbove song={below.song} block={below.block}>
				{page}
			</MelodyAbove>
		</Frozen>
	);
}
