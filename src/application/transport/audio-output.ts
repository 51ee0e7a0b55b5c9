import { MELODY_INSTRUMENT, type InstrumentId } from '@domain/accompaniment/instrument';
import type { AudioEngine } from '../ports/audio-engine';

/** Long enough that the focus is kept while someone listens, thinks and tries the next chord. */
const IDLE_MS = 30_000;

/** A touch on a chord or a key can come at any moment. */
const ALWAYS_LOADED: readonly InstrumentId[] = ['piano', MELODY_INSTRUMENT];

/** The open song's instruments stay loaded through a preview, so Play is at once afterwards. */
type Purpose = 'open song' | 'playing';

/** Decides which instruments are in memory and when the app holds the audio focus. */
export interface AudioOutput {
	/** Loads these in place of those last kept for the purpose. False when there is no audio. */
	keep(purpose: Purpose, instruments: readonly InstrumentId[]): Promise<boolean>;
	/** Takes the focus and waits for these kept instruments. False when there is no audio. */
	wake(instruments: readonly InstrumentId[]): Promise<boolean>;
	/** Keeps the focus until the returned function is called, and for a while after. */
	hold(): () => void;
	sleep(): void;
}

export function createAudioOutput(engine: AudioEngine, onFailure: () => void): AudioOutput {
	const kept: Record<Purpose, readonly InstrumentId[]> = { 'open song': [], playing: [] };
	let holds = 0;
	let idleTimer: ReturnType<typeof setTimeout> | undefined;

	function load(): Promise<void> {
		return engine.load([...new Set([...ALWAYS_LOADED, ...Object.values(kept).flat()])]);
	}

	async function attempt(work: () => Promise<void>): Promise<boolean> {
		try {
			await work();
			return true;
		} catch {
			onFailure();
			return false;
		}
	}

	function sleep(): void {
		clearTimeout(idleTimer);
		engine.deactivate();
	}

	return {
		keep: (purpose, instruments) => {
			kept[purpose] = instruments;
			return attempt(load);
		},
		wake: (instruments) =>
			attempt(async () => {
				await engine.activate();
				if (!engine.isReady(instruments)) await load();
			}),
		hold: () => {
			holds++;
			clearTimeout(idleTimer);
			return () => {
				holds--;
				if (holds === 0) idleTimer = setTimeout(sleep, IDLE_MS);
			};
		},
		sleep,
	};
}
