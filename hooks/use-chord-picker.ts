import type { PickerVisit } from '@application/chord-picker/picker-visit';
import { useServices } from './use-services';
import { useVisit } from './use-visit';

export type { PickerVisit };

export function usePickerVisit(open: boolean): PickerVisit | null {
	return useVisit(useServices().chordPicker, open);
}
