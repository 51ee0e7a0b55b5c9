import type { AudioManager } from 'react-native-audio-api';

const POLL_MS = 400;

/** The library sends no route changes on Android, so this looks for an output that has gone. */
export function watchHeadphones(manager: typeof AudioManager, onOut: () => void): () => void {
	let outputs = 0;

	async function look(): Promise<void> {
		const { availableOutputs } = await manager.getDevicesInfo();
		if (availableOutputs.length < outputs) onOut();
		outputs = availableOutputs.length;
	}

	void look();
	const timer = setInterval(look, POLL_MS);
	return () => clearInterval(timer);
}
