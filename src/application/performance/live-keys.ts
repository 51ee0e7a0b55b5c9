import { createStore, type StoreApi } from 'zustand/vanilla';
import { MELODY_VELOCITY } from '@domain/song/edits/melody-edits';
import { MELODY_INSTRUMENTS } from '@domain/song/song';
import type { Pitch, Seconds } from '@domain/units';
import type { Editor } from '../editor/editor';
import type { AudioEngine } from '../ports/audio-engine';
import type { Device } from '../ports/device';
import type { Transport } from '../transport/transport';

const SHORT_NOTE: Seconds = 0.35;
const SOUND_CHECK_NOTE: Pitch = 72;

export interface LiveKeysState {
	readonly held: readonly Pitch[];
}

/** The notes that a finger plays. They alone go straight to the engine. */
export interface LiveKeys {
	readonly store: StoreApi<LiveKeysState>;
	/** Keeps the engine ready for a keyboard on screen, until the returned function is called. */
	standBy(): () => void;
	press(pitch: Pitch): void;
	release(pitch: Pitch): void;
	/** A short note, as when one is picked in the piano roll. */
	sound(pitch: Pitch): void;
	/** A note to judge the volume by. */
	soundCheck(): void;
}

interface LiveKeysNeeds {
	readonly engine: AudioEngine;
	readonly device: Pick<Device, 'vibrate' | 'onBackground'>;
	readonly editor: Pick<Editor, 'store'>;
	readonly transport: Pick<Transport, 'output'>;
}

export function createLiveKeys({ engine, device, editor, transport }: LiveKeysNeeds): LiveKeys {
	const { output } = transport;
	const store = createStore<LiveKeysState>(() => ({ held: [] }));
	/** A key waits while the engine wakes, and may be let go before it has sounded. */
	const keys = new Map<Pitch, 'waiting' | 'sounding'>();
	const publish = (): void => store.setState({ held: [...keys.keys()] });

	/** Keys sound as the open song's melody does. */
	function whenReady(play: () => void): void {
		const instrument = editor.store.getState().song?.melodyInstrument ?? MELODY_INSTRUMENTS[0];
		const letGo = output.hold();
		void output.keep('keys', [instrument]);
		output.wake([instrument], (working) => {
			engine.setInstrument('live', instrument);
			if (working) play();
			letGo();
		});
	}

	function noteOn(pitch: Pitch): void {
		engine.noteOn('live', pitch, MELODY_VELOCITY, engine.now());
	}

	function release(pitch: Pitch): void {
		if (keys.get(pitch) === 'sounding') engine.noteOff('live', pitch, engine.now());
		if (keys.delete(pitch)) publish();
	}

	function sound(pitch: Pitch): void {
		void whenReady(() => {
			noteOn(pitch);
			engine.noteOff('live', pitch, engine.now() + SHORT_NOTE);
		});
	}

	function releaseAll(): void {
		store.getState().held.forEach(release);
	}

	engine.onInterruption(releaseAll);
	device.onBackground(releaseAll);

	return {
		store,
		release,
		standBy: () => {
			const letGo = output.hold();
			whenReady(() => {});
			return () => {
				releaseAll();
				letGo();
			};
		},
		press: (pitch) => {
			release(pitch);
			keys.set(pitch, 'waiting');
			void whenReady(() => {
				if (keys.get(pitch) !== 'waiting') return;
				keys.set(pitch, 'sounding');
				noteOn(pitch);
			});
			publish();
			device.vibrate('key');
		},
		sound,
		soundCheck: () => sound(SOUND_CHECK_NOTE),
	};
}
