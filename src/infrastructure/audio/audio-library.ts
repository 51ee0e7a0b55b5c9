import { TurboModuleRegistry } from 'react-native';
import type * as AudioLibrary from 'react-native-audio-api';

/**
 * The import throws where the native module is missing, as in Expo Go. Metro treats a throw from a
 * late import as fatal, whoever catches it, so the module is looked for first.
 */
export async function loadAudioLibrary(): Promise<typeof AudioLibrary> {
	TurboModuleRegistry.getEnforcing('AudioAPIModule');
	return import('react-native-audio-api');
}
