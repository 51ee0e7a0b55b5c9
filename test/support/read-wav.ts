import { OfflineAudioContext } from 'node-web-audio-api';

/** Reads a WAV file with node-web-audio-api's decoder, which shares nothing with the app's writer. */
export async function readWav(bytes) {
	const decoder = new OfflineAudioContext(1, 1, 48_000);
	const decoded = await decoder.decodeAudioData(new Uint8Array(bytes).buffer);
	const channels = Array.from({ length: decoded.numberOfChannels }, (_, channel) =>
		decoded.getChannelData(channel).slice(),
	);
	return { channels, duration: decoded.duration };
}
