import type { PlayedNote } from '@domain/accompaniment/played-note';
import { endOf } from '@domain/song/song';
import type { Beats, Seconds } from '@domain/units';
import type { NotePlayer } from '../ports/audio-engine';
import type { BeatClock } from './beat-clock';

/** A note that was let go longer ago than this has faded away. */
const LONGEST_FADE: Seconds = 0.3;

interface SentNote {
	note: PlayedNote;
	readonly onTime: Seconds;
	/** Unwrapped, so that a note can tie over the loop's end. */
	endBeat: Beats;
	offTime: Seconds | null;
}

/**
 * The notes handed to the engine. A note-off is sent only when its beat comes into the look-ahead,
 * and can be withdrawn, so a long note follows a tempo change or an edit.
 */
interface SentNotes {
	start(note: PlayedNote, beat: Beats): void;
	/** Brings in, part way through, those of these notes that are not sounding already. */
	join(notes: readonly PlayedNote[], beat: Beats): void;
	/** Ends the notes that are due by this beat, each at its own time. */
	releaseDue(beat: Beats): void;
	/** Ends the chosen notes early. */
	cut(beat: Beats, chosen: (note: PlayedNote) => boolean): void;
	/** After an edit, each sounding note takes its new length, or is silenced if it has gone. */
	revise(beat: Beats, edited: (note: PlayedNote) => PlayedNote | undefined): void;
	withdrawFrom(time: Seconds): void;
	forgetFadedBy(time: Seconds): void;
}

export function sameTrackAndPitch(a: PlayedNote, b: PlayedNote): boolean {
	return a.track === b.track && a.pitch === b.pitch;
}

/** `fadeOf` gives the time that a note takes to die away, where that is not its instrument's own. */
export function createSentNotes(
	engine: NotePlayer,
	clock: BeatClock,
	fadeOf: (note: PlayedNote) => Seconds | undefined,
): SentNotes {
	let all: SentNote[] = [];
	const held = (): SentNote[] => all.filter(({ offTime }) => offTime === null);
	const outlasts = ({ offTime }: SentNote, time: Seconds): boolean =>
		offTime === null || offTime > time;

	function release(sent: SentNote, time: Seconds): void {
		sent.offTime = time;
		engine.noteOff(sent.note.track, sent.note.pitch, time, fadeOf(sent.note));
	}

	function releaseDue(beat: Beats): void {
		for (const sent of held()) {
			if (sent.endBeat <= clock.unwrap(beat))
				release(sent, clock.timeOfUnwrapped(sent.endBeat));
		}
	}

	function cut(beat: Beats, chosen: (note: PlayedNote) => boolean): void {
		for (const sent of held()) {
			if (chosen(sent.note)) release(sent, clock.timeOf(beat));
		}
	}

	function start(note: PlayedNote, beat: Beats): void {
		releaseDue(beat);
		cut(beat, (other) => sameTrackAndPitch(other, note));
		const onTime = clock.timeOf(beat);
		engine.setInstrument(note.track, note.instrument);
		engine.noteOn(note.track, note.pitch, note.velocity, onTime);
		all.push({ note, onTime, endBeat: clock.unwrap(endOf(note)), offTime: null });
	}

	function revise(sent: SentNote, beat: Beats, edited: PlayedNote | undefined): void {
		if (edited) {
			const gained = endOf(edited) - endOf(sent.note);
			sent.note = edited;
			sent.endBeat += gained;
			if (gained >= 0 || sent.endBeat > clock.unwrap(beat)) return;
		}
		if (sent.offTime === null) release(sent, clock.timeOf(beat));
		engine.damp(sent.note.track, sent.note.pitch, clock.timeOf(beat));
	}

	return {
		start,
		releaseDue,
		cut,
		join: (notes, beat) => {
			const sounding = all.filter((sent) => outlasts(sent, clock.timeOf(beat)));
			for (const note of notes) {
				if (!sounding.some((sent) => sameTrackAndPitch(sent.note, note))) start(note, beat);
			}
		},
		revise: (beat, edited) => {
			for (const sent of all) {
				if (sent.note.track !== 'drums') revise(sent, beat, edited(sent.note));
			}
		},
		withdrawFrom: (time) => {
			engine.withdrawFrom(time);
			all = all.filter(({ onTime }) => onTime < time);
			for (const sent of all) if (outlasts(sent, time)) sent.offTime = null;
		},
		forgetFadedBy: (time) => {
			all = all.filter((sent) => outlasts(sent, time - LONGEST_FADE));
		},
	};
}
