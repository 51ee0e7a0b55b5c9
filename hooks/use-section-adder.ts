import { useStore } from 'zustand';
import type { AdderState } from '@application/sections/section-adder';
import { useServices } from './use-services';

export function useSectionAdder(): AdderState {
	return useStore(useServices().sectionAdder.store);
}
