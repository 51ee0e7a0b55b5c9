import { createOfflineHost } from '@/test/stand-ins/offline-audio';
import { createStandInEngine } from '@/test/stand-ins/audio-engine';
import { createSampledEngine } from '@infrastructure/audio/sampled-engine';
import { createTestApp } from './test-app';

/** The app with a song open and a kind of file chosen. Its audio is rendered by the real engine. */
export function aboutToExport(song, format, choices = {}) {
	const [standIn, real] = [createStandInEngine(), createSampledEngine(createOfflineHost())];
	const loads = [standIn.load, real.load];
	const load = (instruments) => Promise.all(loads.map((each) => each(instruments)));
	const app = createTestApp(undefined, Object.assign(standIn, { load, render: real.render }));
	const { editor, exporter, files, notices } = app;
	editor.open(song);
	exporter.setFormat(format);
	exporter.choose(choices);
	return {
		...app,
		state: () => exporter.store.getState(),
		notice: () => notices.store.getState().current?.message,
		async exported() {
			await exporter.start();
			return files.shared.at(-1);
		},
	};
}
