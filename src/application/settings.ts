import { createStore, type StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, type Settings } from '@domain/settings';
import type { Notices } from './notices';
import type { KeyValueStorage, WriteOutcome } from './ports/key-value-storage';
import { SETTINGS_KEY } from './storage/keys';
import { decodeSettings, encodeSettings } from './storage/settings-format';
import { createStorageQueue } from './storage/storage-queue';

const SAVE_ERRORS = {
	full: 'Storage is full. Your settings will be saved when there is room.',
	failed: 'Could not save your settings. Chordlark will keep trying.',
};

export interface SettingsService {
	readonly store: StoreApi<Settings>;
	load(): Promise<void>;
	/** Takes effect at once, and is saved as soon as the storage allows. */
	change(changes: Partial<Settings>): void;
}

interface SettingsNeeds {
	readonly storage: KeyValueStorage;
	readonly notices: Notices;
}

export function createSettings({ storage, notices }: SettingsNeeds): SettingsService {
	const store = createStore<Settings>(() => DEFAULT_SETTINGS);
	// Only these are written, so neither another tab's choices nor unread ones are ever replaced.
	let unsaved: Partial<Settings> = {};
	let lastOutcome: WriteOutcome = 'written';

	const queue = createStorageQueue(async () => {
		const changes = unsaved;
		const outcome = await storage.getItem(SETTINGS_KEY).then(
			(stored) => storage.setItem(SETTINGS_KEY, encodeSettings(changes, stored)),
			(): WriteOutcome => 'failed',
		);
		if (outcome === 'written' && unsaved === changes) unsaved = {};
		if (outcome !== 'written' && outcome !== lastOutcome) notices.show(SAVE_ERRORS[outcome]);
		lastOutcome = outcome;
		return outcome;
	});

	function load(): Promise<void> {
		return queue.run(() =>
			storage.getItem(SETTINGS_KEY).then(
				(stored) => store.setState({ ...decodeSettings(stored), ...unsaved }),
				() => notices.show('Could not read your settings, so the defaults apply for now.'),
			),
		);
	}

	storage.onOutsideChange?.((key) => {
		if (key === null || key === SETTINGS_KEY) void load();
	});

	return {
		store,
		load,
		change(changes) {
			unsaved = { ...unsaved, ...changes };
			store.setState(changes);
			void queue.save();
		},
	};
}
