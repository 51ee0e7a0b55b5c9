import { useDeferredValue, useEffect, useState } from 'react';
import { defaultBand } from '@domain/accompaniment/patterns/pattern-library';
import type { SongDraft } from '@domain/song/create-song';
import type { SheetReading } from '@domain/song/sheet/read-sheet';
import { readSongSheet, sheetDraft, type SongChordSheet } from '@domain/song/sheet/sheet-as-song';
import type { SheetChoices } from '@domain/song/sheet/sheet-choices';
import { useUntitledName } from '../use-library';
import { useServices } from '../use-services';
import { useSheetText, type SheetText } from './use-sheet-text';

export interface PastedSheet extends SheetText {
	/** The text of the reading, which gives way to typing. */
	readonly readText: string;
	readonly reading: SheetReading<SongChordSheet>;
	readonly choices: SheetChoices;
	/** Null while the sheet cannot be read. */
	readonly draft: SongDraft | null;
	readonly setChoices: (choices: SheetChoices) => void;
	readonly paste: () => Promise<void>;
	readonly clear: () => void;
}

const PRACTICE_SHEET = 'Title\nKey: C\n\n[Verse]\nC Am7\nSome words\n| F | G |';
/** The screen has slid in by then. */
const PRACTISE_AFTER_MS = 300;

function useReading(
	text: string,
	choices: SheetChoices,
): Pick<PastedSheet, 'readText' | 'reading'> {
	const readText = useDeferredValue(text);
	useEffect(() => {
		// The reader's first run is its slowest, so it gets that over with before the user pastes.
		const timer = setTimeout(() => readSongSheet(PRACTICE_SHEET, {}), PRACTISE_AFTER_MS);
		return () => clearTimeout(timer);
	}, []);
	return { readText, reading: readSongSheet(readText, choices) };
}

export function usePastedSheet(): PastedSheet {
	const { device, notices } = useServices();
	const untitled = useUntitledName();
	const field = useSheetText();
	const { text } = field;
	const [choices, setChoices] = useState<SheetChoices>({});
	const { readText, reading } = useReading(text, choices);
	const { sheet } = reading;

	function setText(typed: string): void {
		// An Undo that is still on offer would now overwrite this text.
		notices.dismiss();
		field.setText(typed);
		if (typed === '') setChoices({});
	}

	return {
		...field,
		readText,
		reading,
		choices,
		draft: sheet.ok
			? { ...sheetDraft(sheet.value, untitled), band: defaultBand(sheet.value.timeSig) }
			: null,
		setChoices,
		setText,
		clear: () => {
			setText('');
			notices.show('Sheet cleared', { label: 'Undo', run: () => setText(text) });
		},
		paste: async () => {
			const copied = await device.readClipboard();
			if (copied.trim() === '')
				notices.show(
					'Nothing to paste. Copy a sheet first, or hold the field and choose Paste.',
				);
			else setText(copied);
		},
	};
}
