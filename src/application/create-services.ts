import { createBackup, type Backup } from './backup/backup';
import { createFileOpener, type FileOpener } from './backup/file-opener';
import { createChordPicker, type ChordPickerService } from './chord-picker/chord-picker';
import { createEarharmony, type Earharmony } from './earharmony/earharmony';
import { createAudibleEdits, type AudibleEdits } from './editor/audible-edits';
import { createEditor, type Editor } from './editor/editor';
import { createInHand, type InHand } from './editor/in-hand';
import { createPlayback, type Playback } from './editor/playback';
import { createExporter, type Exporter } from './export/exporter';
import { createLibrary, type Library } from './library/library';
import { createNoteEditor, type NoteEditorService } from './note-editor/note-editor';
import { createNotices, type Notices } from './notices';
import {
	createPatternSelector,
	type PatternSelectorService,
} from './pattern-selector/pattern-selector';
import { createLiveKeys, type LiveKeys } from './performance/live-keys';
import { createMusicStand, type MusicStand } from './performance/music-stand';
import { createRecorder, type Recorder } from './performance/recorder';
import type { AudioEngine } from './ports/audio-engine';
import type { Device } from './ports/device';
import type { FilePicker } from './ports/file-picker';
import type { FileSharer } from './ports/file-sharer';
import type { KeyValueStorage } from './ports/key-value-storage';
import { createProgressionPreview, type ProgressionPreview } from './previews/progression-preview';
import { createSongPreview, type SongPreview } from './previews/song-preview';
import { createSectionAdder, type SectionAdder } from './sections/section-adder';
import { createSectionPlayer, type SectionPlayer } from './sections/section-player';
import { createSettings, type SettingsService } from './settings';
import { createTransport, type Transport } from './transport/transport';

interface Adapters {
	readonly engine: AudioEngine;
	readonly storage: KeyValueStorage;
	readonly files: FileSharer;
	readonly filePicker: FilePicker;
	readonly device: Device;
}

export interface Services {
	readonly device: Device;
	readonly notices: Notices;
	readonly settings: SettingsService;
	readonly editor: Editor;
	readonly library: Library;
	readonly transport: Transport;
	readonly playback: Playback;
	readonly inHand: InHand;
	readonly audibleEdits: AudibleEdits;
	readonly songPreview: SongPreview;
	readonly progressionPreview: ProgressionPreview;
	readonly chordPicker: ChordPickerService;
	readonly patternSelector: PatternSelectorService;
	readonly sectionAdder: SectionAdder;
	readonly sectionPlayer: SectionPlayer;
	readonly earharmony: Earharmony;
	readonly liveKeys: LiveKeys;
	readonly recorder: Recorder;
	readonly musicStand: MusicStand;
	readonly noteEditor: NoteEditorService;
	readonly exporter: Exporter;
	readonly backup: Backup;
	readonly fileOpener: FileOpener;
}

/** Builds the whole app behind the screens, on real adapters or on stand-ins. */
export function createServices(adapters: Adapters): Services {
	const { device } = adapters;
	const notices = createNotices();
	const settings = createSettings({ ...adapters, notices });
	const editor = createEditor({ device, notices });
	const core = { device, notices, settings, editor };
	const transport = createTransport({ ...adapters, ...core });
	const library = createLibrary({ ...adapters, ...core, transport });
	const needs = { ...adapters, ...core, library, transport };
	const players = { playback: createPlayback(needs), liveKeys: createLiveKeys(needs) };
	const inHand = createInHand({ ...core, ...players });
	const recorder = createRecorder({ ...needs, ...players });
	return {
		...core,
		...players,
		library,
		transport,
		inHand,
		recorder,
		audibleEdits: createAudibleEdits({ ...core, ...players }),
		songPreview: createSongPreview(needs),
		progressionPreview: createProgressionPreview(transport),
		chordPicker: createChordPicker({ ...core, ...players }),
		patternSelector: createPatternSelector({ ...needs, ...players, inHand }),
		sectionAdder: createSectionAdder({ ...needs, ...players, inHand }),
		sectionPlayer: createSectionPlayer({ ...needs, ...players }),
		earharmony: createEarharmony({ ...needs, inHand }),
		musicStand: createMusicStand({ ...needs, ...players, recorder }),
		noteEditor: createNoteEditor({ ...needs, ...players, inHand }),
		exporter: createExporter(needs),
		backup: createBackup(needs),
		fileOpener: createFileOpener(needs),
	};
}
