import { setLoopOn } from '@domain/song/loop';
import { barAt, barBeats, songBeats, type Song } from '@domain/song/song';
import type { Beats, Seconds } from '@domain/units';
import type { NotePlayer } from '../ports/audio-engine';
import { createBeatClock, type BeatClock } from './beat-clock';
import type { PlayRange } from './play-request';

/** Finds the way through a song, ahead of what is heard: its count-in, tempo, loop and end. */
export interface Cursor {
	readonly clock: BeatClock;
	song(): Song;
	setSong(song: Song): void;
	/** Everything before this beat has been visited. */
	beat(): Beats;
	/** Where it will next stop or wrap. */
	endBeat(): Beats;
	loops(): boolean;
	cameRound(): boolean;
	/** The beats visited, through every wrap; negative during a count-in. */
	travelled(): Beats;
	/** Moves up to a time, in half-open windows that never cross a beat or the end. */
	advance(time: Seconds, visit: (untilBeat: Beats) => void): void;
	rewindTo(time: Seconds): void;
}

/** `onEndBeat` is called on reaching `endBeat`, before any wrap. */
export function createCursor(
	engine: Pick<NotePlayer, 'setTempo'>,
	range: PlayRange,
	startTime: Seconds,
	onEndBeat: () => void,
): Cursor {
	const { fromBeat = 0, toBeat, countIn = false, loopsFor = Infinity } = range;
	let { song } = range;
	let beat = countIn ? fromBeat - barBeats(song) : fromBeat;
	const clock = createBeatClock({ time: startTime, beat, tempo: song.tempo });

	const sendTempo = (): void => engine.setTempo(clock.tempo(), clock.timeOf(beat));
	const loops = (): boolean => song.loopOn && toBeat === undefined;
	const travelled = (): Beats => clock.unwrap(beat) - fromBeat;
	const startedPastLoop = (): boolean =>
		range.song.loopOn &&
		range.song.loopEndBeat === song.loopEndBeat &&
		fromBeat >= song.loopEndBeat;

	function endBeat(): Beats {
		if (!loops()) return toBeat ?? songBeats(song);
		if (beat < song.loopEndBeat) return song.loopEndBeat;
		// A loop that has been moved behind the playhead takes over at the end of the bar.
		const barEnd = (barAt(song, beat) + 1) * barBeats(song);
		return startedPastLoop() ? Math.max(barEnd, songBeats(song)) : barEnd;
	}

	function reachEnd(): void {
		onEndBeat();
		if (!loops()) return;
		clock.wrap(beat, song.loopStartBeat);
		beat = song.loopStartBeat;
	}

	function advance(time: Seconds, visit: (untilBeat: Beats) => void): void {
		while (clock.timeOf(beat) < time && beat < Math.min(endBeat(), clock.stepAt(time))) {
			if (Number.isInteger(beat) && song.tempo !== clock.tempo()) {
				clock.changeTempo(beat, song.tempo);
				sendTempo();
			}
			if (travelled() >= loopsFor) song = setLoopOn(song, false);
			const end = endBeat();
			const untilBeat = Math.min(clock.stepAt(time), Math.floor(beat) + 1, end);
			visit(untilBeat);
			beat = untilBeat;
			if (beat === end) reachEnd();
		}
	}

	sendTempo();

	return {
		clock,
		endBeat,
		loops,
		travelled,
		advance,
		song: () => song,
		setSong: (next) => {
			song = next;
		},
		beat: () => beat,
		cameRound: () => clock.lastWrapWas(song.loopEndBeat, song.loopStartBeat),
		rewindTo: (time) => {
			beat = clock.rewindTo(time);
			sendTempo();
		},
	};
}
