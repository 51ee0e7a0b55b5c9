import { useStore } from 'zustand';
import type { Settings } from '@domain/song/settings';
import { useServices } from './use-services';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
	return useStore(useServices().settings.store, (settings) => settings[name]);
}
