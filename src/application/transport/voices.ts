import type { PlayedNote } from '@domain/accompaniment/played-note';
import { endOf } from '@domain/song/song';
import type { Beats, Seconds } from '@domain/units';
import type { AudioEngine } from '../ports/audio-engine';
import type { BeatClock } from './beat-clock';

interface Voice {
	readonly note: PlayedNote;
	readonly onTime: Seconds;
	/** Unwrapped, so that a note can tie over the loop's end. */
	readonly endBeat: Beats;
	offTime: Seconds | null;
}

/**
 * The notes handed to the engine. A note-off is sent only when its beat comes into the look-ahead,
 * so a long note follows a tempo change or an edit, and every note gets exactly one.
 */
interface Voices {
	start(note: PlayedNote, beat: Beats): void;
	/** Brings in, part way through, those of these notes that are not sounding already. */
	join(notes: readonly PlayedNote[], beat: Beats): void;
	/** Ends the notes that are due by this beat, each at its own time. */
	releaseDue(beat: Beats): void;
	/** Ends the chosen notes early. */
	cut(beat: Beats, chosen: (note: PlayedNote) => boolean): void;
	withdrawFrom(time: Seconds): void;
	forgetEndedBy(time: Seconds): void;
}

export function sameKey(a: PlayedNote, b: PlayedNote): boolean {
	return a.track === b.track && a.pitch === b.pitch;
}

export function createVoices(engine: AudioEngine, clock: BeatClock): Voices {
	let voices: Voice[] = [];
	const held = (): Voice[] => voices.filter(({ offTime }) => offTime === null);
	const outlasts = ({ offTime }: Voice, time: Seconds): boolean =>
		offTime === null || offTime > time;

	function release(voice: Voice, time: Seconds): void {
		voice.offTime = time;
		engine.noteOff(voice.note.track, voice.note.pitch, time);
	}

	function releaseDue(beat: Beats): void {
		for (const voice of held()) {
			if (voice.endBeat <= clock.unwrap(beat))
				release(voice, clock.timeOfUnwrapped(voice.endBeat));
		}
	}

	function cut(beat: Beats, chosen: (note: PlayedNote) => boolean): void {
		for (const voice of held()) {
			if (chosen(voice.note)) release(voice, clock.timeOf(beat));
		}
	}

	function start(note: PlayedNote, beat: Beats): void {
		releaseDue(beat);
		cut(beat, (other) => sameKey(other, note));
		const onTime = clock.timeOf(beat);
		engine.setInstrument(note.track, note.instrument);
		engine.noteOn(note.track, note.pitch, note.velocity, onTime);
		voices.push({ note, onTime, endBeat: clock.unwrap(endOf(note)), offTime: null });
	}

	return {
		start,
		releaseDue,
		cut,
		join: (notes, beat) => {
			const sounding = voices.filter((voice) => outlasts(voice, clock.timeOf(beat)));
			for (const note of notes) {
				if (!sounding.some((voice) => sameKey(voice.note, note))) start(note, beat);
			}
		},
		withdrawFrom: (time) => {
			engine.withdrawFrom(time);
			voices = voices.filter(({ onTime }) => onTime < time);
		},
		forgetEndedBy: (time) => {
			voices = voices.filter((voice) => outlasts(voice, time));
		},
	};
}
