import { useStore } from 'zustand';
import type { Pitch } from '@domain/units';
import { useServices } from './use-services';

export function useIsKeyHeld(pitch: Pitch): boolean {
	return useStore(useServices().liveKeys.store, ({ held }) => held.includes(pitch));
}
