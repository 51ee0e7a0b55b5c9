import { SAMPLE_RATE } from '@domain/audio/waveform';
import type { Seconds } from '@domain/units';
import { ROOM_TAIL } from '../room';
import { cueEnd, type Cue } from './cue';

/** A phone's offline context hangs for ever when it is given more than about 255. */
const VOICES_A_PIECE = 100;
/** Holds whole slices, and whole blocks of the 128 frames that a context renders at a time. */
const GRID_FRAMES = 1920;
const LONGEST_FRAMES = 200 * GRID_FRAMES;

/** A stretch of a render job, in frames, with the voices that start in it. */
export interface AudioPiece {
	readonly from: number;
	readonly to: number;
	/** Where all that has started so far has died away, or `to` if that is later. */
	readonly silentFrom: number;
	readonly cues: readonly Cue[];
}

function onGrid(time: Seconds, round: (value: number) => number): number {
	return round((time * SAMPLE_RATE) / GRID_FRAMES) * GRID_FRAMES;
}

/** Deals time-ordered cues into pieces that follow one another, for `seconds` at least. */
export function* piecesOf(cues: Iterable<Cue>, seconds: Seconds): Generator<AudioPiece> {
	let from = 0;
	let silentFrom = 0;
	let dealt: Cue[] = [];

	function closeBy(frame: number): AudioPiece {
		const to = Math.min(frame, from + LONGEST_FRAMES);
		const piece = { from, to, silentFrom: Math.max(to, silentFrom), cues: dealt };
		from = to;
		dealt = [];
		return piece;
	}

	for (const cue of cues) {
		const start = onGrid(cue.strike.time, Math.floor);
		while (dealt.length === VOICES_A_PIECE || start >= from + LONGEST_FRAMES)
			yield closeBy(start);
		dealt.push(cue);
		silentFrom = Math.max(silentFrom, onGrid(cueEnd(cue) + ROOM_TAIL, Math.ceil));
	}
	const end = Math.max(silentFrom, onGrid(seconds, Math.ceil));
	while (from < end) yield closeBy(end);
}
