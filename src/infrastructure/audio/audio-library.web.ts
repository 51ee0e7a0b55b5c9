import type * as AudioLibrary from 'react-native-audio-api';

export function loadAudioLibrary(): Promise<typeof AudioLibrary> {
	return import('react-native-audio-api');
}
