import { createStore, type StoreApi } from 'zustand/vanilla';
import { instrumentsOf } from '@domain/accompaniment/arrange';
import {
	lengthRefusal,
	missingStep,
	NO_CHOICES,
	planExport,
	type ExportChoices,
	type ExportPlan,
} from '@domain/export/export-plan';
import type { ExportFormat } from '@domain/settings';
import { writeSheet } from '@domain/song/sheet/write-sheet';
import type { Editor } from '../editor/editor';
import type { Notices } from '../notices';
import type { AudioEngine } from '../ports/audio-engine';
import type { Device } from '../ports/device';
import type { FileSharer, ShareOutcome } from '../ports/file-sharer';
import type { SettingsService } from '../settings';
import type { Transport } from '../transport/transport';
import { exportFile, exportName } from './export-file';

type Outcome = ShareOutcome | 'no sound';

const ERRORS: Readonly<Partial<Record<Outcome, string>>> = {
	full: 'Export failed: storage full',
	failed: 'Could not write file',
	'no sound': 'Export failed: the instruments did not load',
};

export interface ExporterState {
	/** They last while the song is open. */
	readonly choices: ExportChoices;
	/** From the tap until the share sheet has closed. */
	readonly isBusy: boolean;
	/** From 0 to 1, while audio is being made. */
	readonly progress: number | null;
	readonly error: string | null;
}

/** Hands over the open song, as the kind of file that the settings remember. */
export interface Exporter {
	readonly store: StoreApi<ExporterState>;
	setFormat(format: ExportFormat): void;
	choose(changes: Partial<ExportChoices>): void;
	start(): Promise<void>;
	cancel(): void;
	copySheet(): Promise<void>;
}

interface ExporterNeeds {
	readonly editor: Editor;
	readonly settings: SettingsService;
	readonly transport: Transport;
	readonly engine: AudioEngine;
	readonly files: FileSharer;
	readonly device: Device;
	readonly notices: Notices;
}

const AT_REST = { isBusy: false, progress: null, error: null };

export function createExporter(needs: ExporterNeeds): Exporter {
	const { editor, settings, transport, files, device, notices } = needs;
	const store = createStore<ExporterState>(() => ({ choices: NO_CHOICES, ...AT_REST }));
	let job = new AbortController();
	let lastShare: Promise<ShareOutcome> | undefined;

	async function handOver(plan: ExportPlan, signal: AbortSignal): Promise<Outcome> {
		function onProgress(progress: number | null): void {
			if (!signal.aborted) store.setState({ progress });
		}
		if (plan.format === 'audio') {
			// The band would stumble beside a render.
			transport.stop();
			onProgress(0);
			if (!(await transport.output.keep('playing', instrumentsOf(plan.song))))
				return 'no sound';
		}
		// A cancelled export may have yet to delete its file, which has this one's name.
		await lastShare;
		if (signal.aborted) return 'cancelled';
		lastShare = files.share(exportFile(plan, { ...needs, signal, onProgress }), signal);
		return lastShare;
	}

	function cancel(): void {
		if (store.getState().progress !== null) notices.show('Export cancelled');
		job.abort();
		store.setState(AT_REST);
	}

	store.subscribe(({ progress }, before) => {
		if ((progress === null) !== (before.progress === null)) device.keepAwake(progress !== null);
	});
	editor.store.subscribe(({ song }, before) => {
		if (song?.id !== before.song?.id) store.setState({ choices: NO_CHOICES });
	});

	return {
		store,
		cancel,
		setFormat(exportFormat) {
			settings.change({ exportFormat });
			store.setState({ error: null });
		},
		choose: (changes) =>
			store.setState(({ choices }) => ({ choices: { ...choices, ...changes } })),
		async start() {
			const { song } = editor.store.getState();
			const { choices, isBusy } = store.getState();
			const plan = song && planExport(song, settings.store.getState().exportFormat, choices);
			if (!plan || isBusy || missingStep(plan) || lengthRefusal(plan)) return;
			const { signal } = (job = new AbortController());
			notices.dismiss();
			store.setState({ isBusy: true, error: null });
			const outcome = await handOver(plan, signal);
			if (signal.aborted) return;
			store.setState({ ...AT_REST, error: ERRORS[outcome] ?? null });
			if (outcome === 'downloaded') notices.show(`Downloaded ${exportName(plan)}`);
		},
		async copySheet() {
			const { song } = editor.store.getState();
			const isCopied = song && (await device.writeClipboard(writeSheet(song)));
			notices.show(isCopied ? 'Chord sheet copied' : 'Could not copy. Export it instead.');
		},
	};
}
