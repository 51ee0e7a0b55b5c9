import { useStore } from 'zustand';
import type { Settings } from '@domain/settings';
import { useServices } from './use-services';

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
	return useStore(useServices().settings.store, (settings) => settings[name]);
}

export function useSettingState<Name extends keyof Settings>(
	name: Name,
): [Settings[Name], (value: Settings[Name]) => void] {
	const { settings } = useServices();
	return [useSetting(name), (value) => settings.change({ [name]: value })];
}
