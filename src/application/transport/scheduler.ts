import { arrange } from '@domain/accompaniment/arrange';
import { endsRinging } from '@domain/accompaniment/form/last-chord';
import { notesHeldAt, notesStruckAt } from '@domain/accompaniment/held-notes';
import type { PlayedNote } from '@domain/accompaniment/played-note';
import { scoreOf } from '@domain/accompaniment/score/score';
import { setLoopOn } from '@domain/song/loop';
import { barAt, barBeats, endOf, songBeats, type Levels, type Song } from '@domain/song/song';
import type { Beats, Seconds } from '@domain/units';
import type { NotePlayer } from '../ports/audio-engine';
import { createBeatClock } from './beat-clock';
import { playClicks } from './metronome';
import { createSentNotes, sameKey } from './sent-notes';

const LOOK_AHEAD: Seconds = 0.12;
const TOP_UP: Seconds = 0.7;
/** Time to hand a note to the engine before it is due. */
const LEAD: Seconds = 0.012;
/** A whole band's first beat takes longer to hand over than a tried chord. */
const BAND_LEAD: Seconds = 0.035;
/** A note later than this would sound out of time, and is dropped. */
const TOO_LATE: Seconds = 0.03;
/** How long after the song's end the last chord of an Ending dies away. */
const RING_OUT: Seconds = 2.5;

export interface Passage {
	readonly song: Song;
	readonly fromBeat?: Beats;
	/** Without one, the song plays to its end, or round its loop when that is on. */
	readonly toBeat?: Beats;
	/** A bar of clicks comes first. */
	readonly countIn?: boolean;
	/** The loop is turned off once this many beats have been played. */
	readonly loopsFor?: Beats;
	/** Without one, it starts as soon as it can. */
	readonly startTime?: Seconds;
}

export interface Scheduler {
	/** Hands the engine the notes that have come into the look-ahead. */
	tick(): void;
	topUp(): void;
	update(song: Song, levels: Levels): void;
	hasFinished(): boolean;
	/** The song's beat at a time. It waits at the first beat during a count-in. */
	beatAt(time: Seconds): Beats;
	/** The beats played by a time, through every wrap; negative during a count-in. */
	elapsedAt(time: Seconds): Beats;
}

/** Plays one passage by reading the arrangement in half-open windows, so no note comes twice. */
export function createScheduler(
	engine: NotePlayer,
	passage: Passage,
	levels: Levels,
	metronomeOn: () => boolean,
): Scheduler {
	const { fromBeat = 0, toBeat, countIn = false, loopsFor = Infinity } = passage;
	let { song } = passage;
	/** Everything before this beat has been handed over. */
	let cursor = countIn ? fromBeat - barBeats(song) : fromBeat;
	/** Long notes may have been missed, and come in on the next beat. */
	let behind = false;

	// Scoring a long song takes a while, so it is always done before the clock is read.
	scoreOf(song);
	const startTime = passage.startTime ?? engine.now() + (toBeat === undefined ? BAND_LEAD : LEAD);
	const clock = createBeatClock({ time: startTime, beat: cursor, tempo: song.tempo });
	const sent = createSentNotes(engine, clock, (note) => ringOutFrom(endOf(note)));
	engine.setTempo(song.tempo, clock.timeOf(cursor));

	const loops = (): boolean => song.loopOn && toBeat === undefined;
	const startedPastLoop = (): boolean =>
		passage.song.loopOn &&
		passage.song.loopEndBeat === song.loopEndBeat &&
		fromBeat >= song.loopEndBeat;
	const countingIn = (): boolean => clock.unwrap(cursor) < fromBeat;
	const cameRound = (): boolean => clock.lastWrapWas(song.loopEndBeat, song.loopStartBeat);
	const isHeard = (note: PlayedNote): boolean => levels[note.track] !== 'off';
	const heldNotes = (): PlayedNote[] => notesHeldAt(song, cursor, cameRound()).filter(isHeard);
	const elapsedAt = (time: Seconds): Beats => clock.unwrappedAt(time) - fromBeat;

	function endBeat(): Beats {
		if (!loops()) return toBeat ?? songBeats(song);
		if (cursor < song.loopEndBeat) return song.loopEndBeat;
		// A loop that has been moved behind the playhead takes over at the end of the bar.
		const barEnd = (barAt(song, cursor) + 1) * barBeats(song);
		return startedPastLoop() ? Math.max(barEnd, songBeats(song)) : barEnd;
	}

	function ringOutFrom(beat: Beats): Seconds | undefined {
		const isLast = !loops() && Math.min(beat, endBeat()) >= songBeats(song);
		return isLast && endsRinging(song) ? RING_OUT : undefined;
	}

	function playWindow(untilBeat: Beats): void {
		if (countingIn() || metronomeOn())
			playClicks(engine, clock, song.timeSig, cursor, untilBeat);
		if (countingIn()) return;
		if (clock.unwrap(cursor) === fromBeat || (behind && Number.isInteger(cursor))) {
			sent.join(heldNotes(), cursor);
			behind = false;
		}
		for (const note of arrange(song, cursor, untilBeat, cameRound()).filter(isHeard))
			sent.start(note, note.startBeat);
	}

	function reachEnd(): void {
		// The band's only notes that overhang the loop's end are pushes into its first chord.
		const ties = loops() && cursor === song.loopEndBeat;
		sent.cut(cursor, (note) => !ties || note.track === 'melody');
		if (!loops()) return;
		clock.wrap(cursor, song.loopStartBeat);
		cursor = song.loopStartBeat;
		behind = true;
	}

	/** Moves the cursor up to a time, in windows that never cross a beat or the end. */
	function advance(time: Seconds, visit: (untilBeat: Beats) => void): void {
		while (clock.timeOf(cursor) < time && cursor < Math.min(endBeat(), clock.stepAt(time))) {
			if (Number.isInteger(cursor) && song.tempo !== clock.tempo()) {
				clock.changeTempo(cursor, song.tempo);
				engine.setTempo(song.tempo, clock.timeOf(cursor));
			}
			if (clock.unwrap(cursor) - fromBeat >= loopsFor) song = setLoopOn(song, false);
			const end = endBeat();
			const untilBeat = Math.min(clock.stepAt(time), Math.floor(cursor) + 1, end);
			visit(untilBeat);
			sent.releaseDue(untilBeat);
			cursor = untilBeat;
			if (cursor === end) reachEnd();
		}
	}

	function scheduleAhead(seconds: Seconds): void {
		const now = engine.now();
		sent.forgetFadedBy(now);
		advance(now - TOO_LATE, () => (behind = true));
		advance(now + seconds, playWindow);
	}

	function rewindTo(time: Seconds): void {
		cursor = clock.rewindTo(time);
		engine.setTempo(clock.tempo(), clock.timeOf(cursor));
		behind = true;
	}

	/** The same note in the edited song. It may have been struck before the loop came round. */
	function editedNote(old: PlayedNote): PlayedNote | undefined {
		return [cameRound(), !cameRound()]
			.flatMap((afterWrap) => notesStruckAt(song, old.track, old.startBeat, afterWrap))
			.find(
				(note) => isHeard(note) && sameKey(note, old) && note.instrument === old.instrument,
			);
	}

	/** A long chord gives way to an edit at once, without waiting to be struck again. */
	function followEdit(): void {
		sent.revise(cursor, editedNote);
		sent.join(
			heldNotes().filter((note) => note.track !== 'melody' && endOf(note) >= cursor + 1),
			cursor,
		);
	}

	function update(next: Song, nextLevels: Levels): void {
		scoreOf(next);
		// An edit can arrive at the end of a stall, ahead of the next tick.
		scheduleAhead(LEAD);
		const scheduledUntil = clock.timeOf(cursor);
		// The next beat may lie inside the look-ahead, and a new tempo must not miss it.
		const heardFrom = engine.now() + (next.tempo === song.tempo ? LOOK_AHEAD : LEAD);
		if (heardFrom < scheduledUntil) rewindTo(heardFrom);
		sent.withdrawFrom(clock.timeOf(cursor));
		song = next;
		levels = nextLevels;
		if (cursor >= endBeat()) sent.cut(cursor, () => true);
		else if (!countingIn()) followEdit();
		advance(Math.max(scheduledUntil, engine.now() + LOOK_AHEAD), playWindow);
	}

	advance(engine.now() + LOOK_AHEAD, playWindow);

	return {
		tick: () => scheduleAhead(LOOK_AHEAD),
		topUp: () => scheduleAhead(TOP_UP),
		update,
		hasFinished: () =>
			cursor >= endBeat() &&
			engine.now() >= clock.timeOf(cursor) + (ringOutFrom(cursor) ?? 0),
		beatAt: (time) =>
			elapsedAt(time) < 0
				? fromBeat
				: clock.beatAt(Math.min(time, clock.timeOf(cursor) - LEAD)),
		elapsedAt,
	};
}
