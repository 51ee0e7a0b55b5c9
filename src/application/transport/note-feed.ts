import { arrange } from '@domain/accompaniment/arrange';
import { endsRinging } from '@domain/accompaniment/form/last-chord';
import { notesHeldAt, notesStruckAt } from '@domain/accompaniment/held-notes';
import type { PlayedNote } from '@domain/accompaniment/played-note';
import { endOf, songBeats, type Levels } from '@domain/song/song';
import type { Beats, Seconds } from '@domain/units';
import type { NotePlayer } from '../ports/audio-engine';
import type { Cursor } from './cursor';
import { createSentNotes, sameTrackAndPitch } from './sent-notes';

/** How long after the song's end the last chord of an Ending dies away. */
const RING_OUT: Seconds = 2.5;

/** Decides which notes start and end at the cursor, and hands them to the engine. */
interface NoteFeed {
	playUntil(beat: Beats): void;
	/** Ends what is due by then, and starts nothing. */
	skipUntil(beat: Beats): void;
	/** Long notes may have been missed, and come in on the next beat. */
	catchUp(): void;
	/** The cursor is about to stop or wrap. */
	reachEnd(): void;
	/** Takes back all that lies beyond the cursor, and fits what is sounding to its new song. */
	followEdit(levels: Levels): void;
	/** How long sound goes on after the cursor has stopped. */
	tail(): Seconds;
	forgetFadedBy(time: Seconds): void;
}

export function createNoteFeed(engine: NotePlayer, cursor: Cursor, levels: Levels): NoteFeed {
	const sent = createSentNotes(engine, cursor.clock, (note) => ringOutFrom(endOf(note)));
	let behind = false;

	const isHeard = (note: PlayedNote): boolean => levels[note.track] !== 'off';
	const heldNotes = (): PlayedNote[] =>
		notesHeldAt(cursor.song(), cursor.beat(), cursor.cameRound()).filter(isHeard);

	function ringOutFrom(beat: Beats): Seconds | undefined {
		const song = cursor.song();
		const isLast = !cursor.loops() && Math.min(beat, cursor.endBeat()) >= songBeats(song);
		return isLast && endsRinging(song) ? RING_OUT : undefined;
	}

	/** The same note in the edited song. It may have been struck before the loop came round. */
	function editedNote(old: PlayedNote): PlayedNote | undefined {
		return [cursor.cameRound(), !cursor.cameRound()]
			.flatMap((afterWrap) =>
				notesStruckAt(cursor.song(), old.track, old.startBeat, afterWrap),
			)
			.find(
				(note) =>
					isHeard(note) &&
					sameTrackAndPitch(note, old) &&
					note.instrument === old.instrument,
			);
	}

	return {
		playUntil: (untilBeat) => {
			const beat = cursor.beat();
			if (cursor.travelled() === 0 || (behind && Number.isInteger(beat))) {
				sent.join(heldNotes(), beat);
				behind = false;
			}
			const notes = arrange(cursor.song(), beat, untilBeat, cursor.cameRound());
			for (const note of notes.filter(isHeard)) sent.start(note, note.startBeat);
			sent.releaseDue(untilBeat);
		},
		skipUntil: (untilBeat) => {
			behind = true;
			sent.releaseDue(untilBeat);
		},
		catchUp: () => {
			behind = true;
		},
		reachEnd: () => {
			// The band's only notes that overhang the loop's end are pushes into its first chord.
			const ties = cursor.loops() && cursor.beat() === cursor.song().loopEndBeat;
			sent.cut(cursor.beat(), (note) => !ties || note.track === 'melody');
			behind ||= cursor.loops();
		},
		followEdit: (nextLevels) => {
			const beat = cursor.beat();
			levels = nextLevels;
			sent.withdrawFrom(cursor.clock.timeOf(beat));
			if (beat >= cursor.endBeat()) return sent.cut(beat, () => true);
			if (cursor.travelled() < 0) return;
			sent.revise(beat, editedNote);
			// A long chord gives way at once, without waiting to be struck again.
			sent.join(
				heldNotes().filter((note) => note.track !== 'melody' && endOf(note) >= beat + 1),
				beat,
			);
		},
		tail: () => ringOutFrom(cursor.beat()) ?? 0,
		forgetFadedBy: sent.forgetFadedBy,
	};
}
