import { expect, type Page } from '@playwright/test';

/** A sample that the browser was really told to play. Times are seconds on the audio clock. */
export interface StartedNote {
	/** An instrument id such as 'piano' or 'standard_kit', or 'click' for the metronome. */
	instrument: string;
	pitch: number;
	/** When it was asked to start. */
	time: number;
	/** The clock when it was asked for. The note is late if this is after `time`. */
	scheduledAt: number;
	/** `performance.now()` when it was asked for, to set beside an event's `timeStamp`. */
	scheduledAtMs: number;
	/** When it was last told to stop, its fade included. */
	stopsAt: number | null;
	/** Taken back before it sounded. */
	withdrawn: boolean;
	ended: boolean;
}

interface Listener {
	notes: StartedNote[];
	now(): number;
	isRunning(): boolean;
	decodedBytes(): number;
}

declare global {
	interface Window {
		sound: Listener;
	}
}

/** Runs in the page. It follows each file from its URL to its bytes, its buffer and its voices. */
function wrapWebAudio() {
	const urls = new WeakMap<object, string>();
	const voices = new WeakMap<object, StartedNote>();
	const buffers: WeakRef<AudioBuffer>[] = [];
	const notes: StartedNote[] = [];
	const clocks = new Set<BaseAudioContext>();

	const { arrayBuffer } = Response.prototype;
	Response.prototype.arrayBuffer = async function () {
		const bytes = await arrayBuffer.call(this);
		urls.set(bytes, decodeURIComponent(this.url));
		return bytes;
	};

	const { decodeAudioData } = BaseAudioContext.prototype;
	BaseAudioContext.prototype.decodeAudioData = async function (bytes) {
		clocks.add(this);
		const buffer = await decodeAudioData.call(this, bytes);
		urls.set(buffer, urls.get(bytes)!);
		buffers.push(new WeakRef(buffer));
		return buffer;
	};

	const { start, stop } = AudioBufferSourceNode.prototype;
	AudioBufferSourceNode.prototype.start = function (time = 0, ...rest) {
		start.call(this, time, ...rest);
		// The mixer's loop of silence comes from no file, and an export is not heard.
		const url = urls.get(this.buffer!);
		if (!url || this.context instanceof OfflineAudioContext) return;
		const [, instrument, root] = /([a-z_]+)_(\d+)\.(?:\w+\.)?flac/.exec(url)!;
		const note: StartedNote = {
			instrument,
			pitch: Number(root) + Math.round(12 * Math.log2(this.playbackRate.value)),
			time,
			scheduledAt: this.context.currentTime,
			scheduledAtMs: performance.now(),
			stopsAt: null,
			withdrawn: false,
			ended: false,
		};
		notes.push(note);
		voices.set(this, note);
		this.addEventListener('ended', () => (note.ended = true), { once: true });
	};
	AudioBufferSourceNode.prototype.stop = function (time = 0) {
		stop.call(this, time);
		const note = voices.get(this);
		if (!note) return;
		note.stopsAt = Math.max(time, this.context.currentTime);
		note.withdrawn = note.stopsAt <= note.time;
	};

	window.sound = {
		notes,
		now: () => [...clocks][0]?.currentTime ?? 0,
		isRunning: () => [...clocks][0]?.state === 'running',
		decodedBytes: () => buffers.reduce((sum, each) => sum + 4 * (each.deref()?.length ?? 0), 0),
	};
}

/** Call before the page loads. It watches the browser's audio calls; the app knows nothing of it. */
export async function listenToSound(page: Page) {
	await page.addInitScript(wrapWebAudio);
}

/** Every note since `forgetNotes`, in the order asked for, withdrawn ones included. */
export function startedNotes(page: Page) {
	return page.evaluate(() => window.sound.notes);
}

/** The notes since `forgetNotes` that have begun to sound, in time order. */
export function heardNotes(page: Page) {
	return page.evaluate(() =>
		window.sound.notes
			.filter((note) => !note.withdrawn && note.time <= window.sound.now())
			.sort((a, b) => a.time - b.time || a.pitch - b.pitch),
	);
}

export async function forgetNotes(page: Page) {
	await page.evaluate(() => void (window.sound.notes.length = 0));
}

/** Waits until the notes heard are enough, then gives them. */
export async function hearUntil(
	page: Page,
	enough = (notes: StartedNote[]) => notes.length > 0,
	timeout = 30_000,
) {
	let notes: StartedNote[] = [];
	const listen = async () => enough((notes = await heardNotes(page)));
	await expect.poll(listen, { timeout, intervals: [100], message: `heard ${enough}` }).toBe(true);
	return notes;
}

/** How many of the notes since `forgetNotes` are sounding or waiting to, on a running clock. */
export function liveVoices(page: Page) {
	return page.evaluate(() =>
		window.sound.isRunning()
			? window.sound.notes.filter((note) => !note.ended && !note.withdrawn).length
			: 0,
	);
}

export async function expectSilence(page: Page) {
	await expect.poll(() => liveVoices(page), { message: 'voices left' }).toBe(0);
}

export function audioNow(page: Page) {
	return page.evaluate(() => window.sound.now());
}

/** The size of the decoded samples that have not been garbage-collected. */
export function decodedBytes(page: Page) {
	return page.evaluate(() => window.sound.decodedBytes());
}

export const isDrum = (note: StartedNote) => note.instrument.endsWith('_kit');
export const isBass = (note: StartedNote) => note.instrument.endsWith('_bass');
export const isClick = (note: StartedNote) => note.instrument === 'click';
/** The default melody instrument, which no pattern uses. */
export const isMelody = (note: StartedNote) => note.instrument === 'flute';
export const isHarmony = (note: StartedNote) =>
	![isDrum, isBass, isClick, isMelody].some((is) => is(note));
