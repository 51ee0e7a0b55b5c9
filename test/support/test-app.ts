import { createStandInEngine } from '@/test/stand-ins/audio-engine';
import { createStandInDevice } from '@/test/stand-ins/device';
import { createStandInPicker } from '@/test/stand-ins/file-picker';
import { createMemoryFiles } from '@/test/stand-ins/memory-files';
import { createMemoryStorage } from '@/test/stand-ins/memory-storage';
import { createServices } from '@application/create-services';

/** The whole app behind the screens, on stand-ins. Pass an earlier app's storage to relaunch. */
export function createTestApp(storage = createMemoryStorage(), engine = createStandInEngine()) {
	const adapters = {
		storage,
		engine,
		files: createMemoryFiles(),
		filePicker: createStandInPicker(),
		device: createStandInDevice(),
	};
	return { ...createServices(adapters), ...adapters };
}
