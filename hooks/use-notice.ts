import { useStore } from 'zustand';
import type { Notice } from '@application/notices';
import { useServices } from './use-services';

export function useNotice(): Notice | null {
	return useStore(useServices().notices.store, (state) => state.current);
}
