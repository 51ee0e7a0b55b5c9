import { TurboModuleRegistry } from 'react-native';
import type * as AudioLibrary from 'react-native-audio-api';

/**
 * The import throws where the native module is missing, as in Expo Go. Metro treats a throw from a
 * late import as fatal, whoever catches it, so the module is looked for first.
 */
export async function loadAudioLibrary(): Promise<typeof AudioLibrary> {
	TurboModuleRegistry.getEnforcing('AudioAPIModule');
	// eslint-disable-next-line @typescript-eslint/no-require-imports -- React Native's lazy import
	return require('react-native-audio-api');
}
