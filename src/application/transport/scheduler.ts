import { arrange } from '@domain/accompaniment/arrange';
import { notesHeldAt } from '@domain/accompaniment/held-notes';
import { scoreOf } from '@domain/accompaniment/score/score';
import type { Levels, Song } from '@domain/song/song';
import type { Beats, Seconds } from '@domain/units';
import type { NotePlayer } from '../ports/audio-engine';
import { createCursor } from './cursor';
import { playClicks } from './metronome';
import { createNoteFeed } from './note-feed';
import type { PlayRange } from './play-request';
import { LEAD } from './start-lead';

const LOOK_AHEAD: Seconds = 0.12;
const TOP_UP: Seconds = 0.7;
/** A note later than this would sound out of time, and is dropped. */
const TOO_LATE: Seconds = 0.03;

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

/** Keeps the notes and clicks of one range a little ahead of the engine's clock. */
export function createScheduler(
	engine: NotePlayer,
	range: PlayRange,
	firstLevels: Levels,
	metronomeOn: () => boolean,
): Scheduler {
	const { fromBeat = 0, lead = LEAD } = range;
	// Scoring a long song and its first chord takes a while, so it is done before the clock is read.
	notesHeldAt(range.song, fromBeat, false);
	arrange(range.song, fromBeat, fromBeat + 1);
	const startTime = engine.now() + lead;
	const cursor = createCursor(engine, range, startTime, () => feed.reachEnd());
	const feed = createNoteFeed(engine, cursor, firstLevels);
	const { clock } = cursor;

	const scheduledUntil = (): Seconds => clock.timeOf(cursor.beat());
	const elapsedAt = (time: Seconds): Beats => clock.unwrappedAt(time) - fromBeat;

	function playWindow(untilBeat: Beats): void {
		const countingIn = cursor.travelled() < 0;
		if (countingIn || metronomeOn())
			playClicks(engine, clock, cursor.song().timeSig, cursor.beat(), untilBeat);
		if (!countingIn) feed.playUntil(untilBeat);
	}

	function scheduleAhead(seconds: Seconds): void {
		const now = engine.now();
		feed.forgetFadedBy(now);
		cursor.advance(now - TOO_LATE, feed.skipUntil);
		cursor.advance(now + seconds, playWindow);
	}

	function update(song: Song, levels: Levels): void {
		scoreOf(song);
		// An edit can arrive at the end of a stall, ahead of the next tick.
		scheduleAhead(LEAD);
		const reached = scheduledUntil();
		// The next beat may lie inside the look-ahead, and a new tempo must not miss it.
		const heardFrom = engine.now() + (song.tempo === cursor.song().tempo ? LOOK_AHEAD : LEAD);
		if (heardFrom < reached) {
			cursor.rewindTo(heardFrom);
			feed.catchUp();
		}
		cursor.setSong(song);
		feed.followEdit(levels);
		cursor.advance(Math.max(reached, engine.now() + LOOK_AHEAD), playWindow);
	}

	cursor.advance(engine.now() + LOOK_AHEAD, playWindow);

	return {
		tick: () => scheduleAhead(LOOK_AHEAD),
		topUp: () => scheduleAhead(TOP_UP),
		update,
		hasFinished: () =>
			cursor.beat() >= cursor.endBeat() && engine.now() >= scheduledUntil() + feed.tail(),
		beatAt: (time) =>
			elapsedAt(time) < 0 ? fromBeat : clock.beatAt(Math.min(time, scheduledUntil() - LEAD)),
		elapsedAt,
	};
}
