import { useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import type { PickerVisit } from '@application/picker-visit';
import { useServices } from './use-services';

export type { PickerVisit };

/** Visits the selected block on opening, and once on mounting, so that the first opening is quick. */
export function usePickerVisit(open: boolean): PickerVisit | null {
	const { chordPicker } = useServices();
	useLayoutEffect(() => chordPicker.begin(), [chordPicker]);
	useLayoutEffect(() => {
		if (!open) return;
		chordPicker.begin();
		return chordPicker.end;
	}, [open, chordPicker]);
	return useStore(chordPicker.store, (state) => state.visit);
}
