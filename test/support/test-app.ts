import { createServices } from '@application/create-services';
import { createStandInEngine } from '../stand-ins/audio-engine';
import { createStandInDevice } from '../stand-ins/device';
import { createMemoryFiles } from '../stand-ins/memory-files';
import { createMemoryStorage } from '../stand-ins/memory-storage';

/** The whole app behind the screens, on stand-ins. Pass an earlier app's storage to relaunch. */
export function createTestApp(storage = createMemoryStorage()) {
	const adapters = {
		storage,
		engine: createStandInEngine(),
		files: createMemoryFiles(),
		device: createStandInDevice(),
	};
	return { ...createServices(adapters), ...adapters };
}
