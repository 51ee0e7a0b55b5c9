import { loadAsync as loadFonts } from 'expo-font';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { ServicesContext } from '@/hooks/use-services';
import { FONT_FILES } from '@/lib/theme/typography';
import { createServices, type Services } from '@application/create-services';
import { createDeviceAudio } from '@infrastructure/audio/device-audio';
import { createSampledEngine } from '@infrastructure/audio/sampled-engine';
import { createDevice } from '@infrastructure/device/device';
import { createFilePicker } from '@infrastructure/files/file-picker';
import { createFileSharer } from '@infrastructure/files/file-sharer';
import { createAsyncStorage } from '@infrastructure/storage/async-storage';
import { Shell } from './shell';
import { startWebApp } from './web-app';

function createRealServices(): Services {
	return createServices({
		engine: createSampledEngine(createDeviceAudio()),
		storage: createAsyncStorage(),
		files: createFileSharer(),
		filePicker: createFilePicker(),
		device: createDevice(),
	});
}

interface Launch {
	readonly services: Services;
	/** The font and the chosen theme are in. */
	readonly ready: Promise<unknown>;
}

function launch(): Launch {
	// Asked for first, so that it is read while the rest starts. The system's font can stand in.
	const fonts = loadFonts(FONT_FILES).catch(() => undefined);
	const services = createRealServices();
	const settings = services.settings.load();
	void services.library.load();
	return { services, ready: Promise.all([fonts, settings, startWebApp(services)]) };
}

/** Builds the services, and holds the splash screen until the first screen can be drawn. */
export function Root(): ReactNode {
	const [{ services, ready }] = useState(launch);
	const [isReady, setIsReady] = useState(false);

	useEffect(() => void ready.then(() => setIsReady(true)), [ready]);

	useEffect(() => {
		if (isReady) hideSplash();
	}, [isReady]);

	return <ServicesContext value={services}>{isReady && <Shell />}</ServicesContext>;
}
