import { useFonts } from 'expo-font';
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

/** Builds the services, and holds the splash screen until the font and the chosen theme are in. */
export function Root(): ReactNode {
	const [services] = useState(createRealServices);
	const [fontsLoaded, fontError] = useFonts(FONT_FILES);
	const [started, setStarted] = useState(false);
	const ready = started && (fontsLoaded || fontError !== null);

	useEffect(() => {
		const settingsLoaded = services.settings.load();
		void services.library.load();
		void Promise.all([settingsLoaded, startWebApp(services)]).then(() => setStarted(true));
	}, [services]);

	useEffect(() => {
		if (ready) hideSplash();
	}, [ready]);

	return <ServicesContext value={services}>{ready && <Shell />}</ServicesContext>;
}
