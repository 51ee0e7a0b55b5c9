import type { InstrumentId } from '@domain/accompaniment/instrument';
import type { AudioEngine } from '../ports/audio-engine';

/** Long enough that the focus is kept while someone listens, thinks and tries the next chord. */
export const AUDIO_IDLE_MS = 30_000;

/** A touch on a chord can come at any moment. */
const ALWAYS_LOADED: readonly InstrumentId[] = ['piano'];

/** The open song's instruments stay loaded through a preview, so Play is at once afterwards. */
type Purpose = 'open song' | 'playing' | 'keys';

/** Decides which instruments are in memory and when the app holds the audio focus. */
export interface AudioOutput {
	/** Loads these in place of those last kept for the purpose. False when there is no audio. */
	keep(purpose: Purpose, instruments: readonly InstrumentId[]): Promise<boolean>;
	/** Gets ready for a sound that may follow, and leaves other apps playing. */
	warmUp(): void;
	/**
	 * Takes the focus, and calls back once these kept instruments can play or audio has failed. It
	 * does so before returning if it can, as a promise would wait behind the screen's redraw.
	 */
	wake(instruments: readonly InstrumentId[], then: (working: boolean) => void): void;
	/** Keeps the focus until the returned function is called, and for a while after. */
	hold(): () => void;
	sleep(): void;
}

export function createAudioOutput(engine: AudioEngine, onFailure: () => void): AudioOutput {
	const kept = new Map<Purpose, readonly InstrumentId[]>();
	let holds = 0;
	let idleTimer: ReturnType<typeof setTimeout> | undefined;

	function load(): Promise<void> {
		return engine.load([...new Set([ALWAYS_LOADED, ...kept.values()].flat())]);
	}

	async function attempt(work: Promise<unknown>): Promise<boolean> {
		try {
			await work;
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

	function sleepWhenIdle(): void {
		clearTimeout(idleTimer);
		if (holds === 0) idleTimer = setTimeout(sleep, AUDIO_IDLE_MS);
	}

	return {
		keep: (purpose, instruments) => {
			kept.set(purpose, instruments);
			return attempt(load());
		},
		warmUp: () => {
			if (engine.isReady([])) return;
			engine.warmUp();
			sleepWhenIdle();
		},
		wake: (instruments, then) => {
			const activating = engine.activate();
			if (engine.isReady(instruments)) then(true);
			else
				void attempt(
					activating.then(async () => engine.isReady(instruments) || load()),
				).then(then);
		},
		hold: () => {
			holds++;
			clearTimeout(idleTimer);
			return () => {
				holds--;
				sleepWhenIdle();
			};
		},
		sleep,
	};
}
