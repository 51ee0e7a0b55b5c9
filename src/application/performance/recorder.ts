import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Quantize } from '@domain/settings';
import { temporaryId } from '@domain/song/create-song';
import { countedInBeat } from '@domain/song/playhead';
import { addTake, jamBacking, takeBacking, type CapturedNote } from '@domain/song/recording/take';
import { barBeats, MAX_BARS, type Levels, type Song } from '@domain/song/song';
import type { Beats } from '@domain/units';
import type { Editor } from '../editor/editor';
import { tellIfMelodyIsOff } from '../editor/melody-off';
import type { Playback } from '../editor/playback';
import type { Library } from '../library/library';
import type { Notices } from '../notices';
import type { Device } from '../ports/device';
import type { SettingsService } from '../settings';
import type { EndReason } from '../transport/play-request';
import type { Transport } from '../transport/transport';
import type { LiveKeys } from './live-keys';
import { createRecordVisit, type RecordVisit } from './record-visit';
import { createTakeCapture, type TakeCapture } from './take-capture';

const COUNTED_IN = { countIn: true, metronome: true };

export interface RecorderState {
	/** Starts as the default in Settings for each song. */
	readonly quantize: Quantize;
	readonly melodyMuted: boolean;
	/** While recording, the song that the band plays, which may run past the open song's end. */
	readonly backing: Song | null;
	/** The take so far. It enters the song, as one undo step, when recording ends. */
	readonly take: readonly CapturedNote[];
}

/** Jams and takes over the editor's open song. Both start with a bar's count-in. */
export interface Recorder {
	readonly store: StoreApi<RecorderState>;
	readonly visit: RecordVisit;
	playAlong(): void;
	record(): void;
	/** Ends a jam, or ends a take and keeps it, and lets a muted melody be heard again. */
	stop(): void;
	/** Moves the playhead. A jam counts in again from there. */
	moveToBar(bar: number): void;
	setQuantize(quantize: Quantize): void;
	setMelodyMuted(muted: boolean): void;
}

interface RecorderNeeds {
	readonly device: Pick<Device, 'now' | 'newId' | 'onInactive'>;
	readonly notices: Notices;
	readonly settings: Pick<SettingsService, 'store'>;
	readonly editor: Editor;
	readonly library: Pick<Library, 'save' | 'saveUnfinished'>;
	readonly transport: Transport;
	readonly playback: Pick<Playback, 'playhead' | 'seek'>;
	readonly liveKeys: Pick<LiveKeys, 'store'>;
}

export function createRecorder(needs: RecorderNeeds): Recorder {
	const { device, notices, settings, editor, library, transport, playback, liveKeys } = needs;
	const store = createStore<RecorderState>(() => ({
		quantize: settings.store.getState().quantize,
		melodyMuted: false,
		backing: null,
		take: [],
	}));
	let capture: TakeCapture | null = null;

	const openSong = (): Song | null => editor.store.getState().song;
	const isJamming = (): boolean => transport.isPlaying('jam');
	const levels = (): Partial<Levels> => (store.getState().melodyMuted ? { melody: 'off' } : {});
	const heardNow = (): Beats | null =>
		transport.elapsed(settings.store.getState().recordingDelayMs / 1000);

	function firstBeat(song: Song): Beats {
		const playhead = (isJamming() ? transport.position() : null) ?? playback.playhead();
		return countedInBeat(song, playhead);
	}

	function playAlong(): void {
		transport.stop('take');
		const song = openSong();
		if (!song) return;
		const range = { song: jamBacking(song), fromBeat: firstBeat(song) };
		transport.play({ ...range, ...COUNTED_IN, levels: levels(), source: 'jam' });
	}

	function refreshBand(): void {
		const { backing, take } = store.getState();
		const song = openSong();
		if (backing) {
			// Round a loop, the passes already played are heard under the next.
			const heard = backing.loopOn ? take.filter((note) => !note.held) : [];
			transport.update(addTake(backing, heard, temporaryId, 0));
		} else if (song && isJamming()) {
			transport.update(jamBacking(song));
		}
	}

	function setMelodyMuted(melodyMuted: boolean): void {
		store.setState({ melodyMuted });
		// This also reaches a song that is still playing from the Editor.
		transport.setLevels(levels());
	}

	function keepTake(ended: TakeCapture, songId: string, reason: EndReason): void {
		for (const pitch of liveKeys.store.getState().held) ended.keyUp(pitch, heardNow() ?? 0);
		capture = null;
		store.setState({ backing: null, take: [] });
		const before = openSong();
		if (before?.id !== songId) return;
		editor.apply((song, newId) => addTake(song, ended.notes(), newId, device.now()));
		// In the background the app may be ended before an autosave comes round.
		if (reason === 'interrupted') void library.save();
		const bars = openSong()?.bars ?? 0;
		if (reason === 'finished')
			notices.show(`A song holds up to ${MAX_BARS} bars, so recording has stopped.`);
		else if (bars > before.bars)
			notices.show(`The song grew to ${bars} bars to hold your melody.`);
		else if (openSong() !== before) tellIfMelodyIsOff(needs);
	}

	liveKeys.store.subscribe(({ held }, { held: before }) => {
		const elapsed = heardNow();
		if (!capture || elapsed === null) return;
		for (const pitch of before.filter((key) => !held.includes(key)))
			capture.keyUp(pitch, elapsed);
		for (const pitch of held.filter((key) => !before.includes(key))) {
			const result = capture.keyDown(pitch, elapsed, store.getState().quantize);
			if (result.ok) continue;
			transport.stop('take');
			return notices.show(result.message);
		}
		store.setState({ take: capture.notes() });
		if (held.length < before.length && store.getState().backing?.loopOn) refreshBand();
	});
	// A take runs on under iOS's app switcher, from which the app can be ended.
	device.onInactive(() => {
		const song = openSong();
		const { take } = store.getState();
		if (song && take.length > 0)
			void library.saveUnfinished(addTake(song, take, device.newId, device.now()));
	});
	editor.store.subscribe(({ song }, before) => {
		if (song?.id !== before.song?.id)
			store.setState({ quantize: settings.store.getState().quantize });
		if (song !== before.song) refreshBand();
	});
	settings.store.subscribe(({ quantize }, before) => {
		if (quantize !== before.quantize) store.setState({ quantize });
	});

	return {
		store,
		visit: createRecordVisit(needs),
		playAlong,
		record: () => {
			const song = openSong();
			if (!song || capture) return;
			const backing = takeBacking(song);
			const range = { song: backing, fromBeat: firstBeat(song) };
			const started = createTakeCapture(backing, range.fromBeat);
			const onEnd = (reason: EndReason): void => keepTake(started, song.id, reason);
			transport.play({ ...range, ...COUNTED_IN, levels: levels(), source: 'take', onEnd });
			capture = started;
			store.setState({ backing });
			// An Undo still on offer would change the song under the take.
			notices.dismiss();
		},
		stop: () => {
			transport.stop('jam');
			transport.stop('take');
			setMelodyMuted(false);
		},
		moveToBar: (bar) => {
			const song = openSong();
			if (song) playback.seek(bar * barBeats(song));
			if (!isJamming()) return transport.setLevels(levels());
			transport.stop();
			playAlong();
		},
		setQuantize: (quantize) => store.setState({ quantize }),
		setMelodyMuted,
	};
}
