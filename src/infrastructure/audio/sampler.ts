import type { Channel } from '@application/ports/audio-engine';
import { DRUM_NOTES } from '@domain/accompaniment/instrument';
import type { Beats, Bpm, Pitch, Seconds } from '@domain/units';
import { isTune, MIX, noteGain } from './mix';
import { chooseSample, type SampledNote } from './sample';
import type { DecodedSample } from './sample-cache';
import type { Strike, Voice } from './voice';

/** On a phone each voice holds its own copy of its sample. */
export const MAX_VOICES = 48;
/** The quickest fade that does not click. */
const QUICK_FADE: Seconds = 0.03;
/** Slow fades are cut to this, so that one chord does not blur into the next at a fast tempo. */
const LONGEST_FADE: Beats = 0.5;
const HI_HATS: readonly Pitch[] = [DRUM_NOTES.hat, DRUM_NOTES.pedalHat, DRUM_NOTES.openHat];

interface PlayingNote extends SampledNote {
	readonly voice: Voice;
	/** Infinity while it is held. */
	offTime: Seconds;
}

export interface Sampler {
	play(note: SampledNote, samples: readonly DecodedSample[]): void;
	release(channel: Channel, pitch: Pitch, time: Seconds, tempo: Bpm, fade?: Seconds): void;
	damp(channel: Channel, pitch: Pitch, time: Seconds): void;
	withdrawFrom(time: Seconds): void;
	stopAll(): void;
}

function ringsOut(note: SampledNote): boolean {
	return MIX[note.sound].release === null;
}

/**
 * Decides how every note sounds and when it ends, and leaves it to `startVoice` where that is.
 * Voices end by the clock, not by `onEnded`, so a late or lost event can never strand one.
 */
export function createSampler(
	now: () => Seconds,
	startVoice: (note: SampledNote, strike: Strike) => Voice,
): Sampler {
	let notes: PlayingNote[] = [];
	const notesOn = (channel: Channel, pitch: Pitch): PlayingNote[] =>
		notes.filter((note) => note.channel === channel && note.pitch === pitch);

	function damp(channel: Channel, pitch: Pitch, time: Seconds): void {
		for (const note of notesOn(channel, pitch)) {
			if (note.time < time && note.offTime <= time) note.voice.fadeOut(time, QUICK_FADE);
		}
	}

	/** The oldest voice that is already dying away is the least missed, and the tune the most. */
	function makeRoom(time: Seconds): void {
		const lasting = notes.filter(({ voice }) => voice.endsAt() > time + QUICK_FADE);
		if (lasting.length < MAX_VOICES) return;
		const spared =
			lasting.find(({ offTime }) => offTime < time) ??
			lasting.find(({ channel }) => !isTune(channel)) ??
			lasting[0];
		spared.voice.fadeOut(time, QUICK_FADE);
	}

	function silence({ voice }: PlayingNote): void {
		if (voice.startsAt > now()) voice.cancel();
		else voice.fadeOut(now(), QUICK_FADE);
	}

	return {
		damp,
		play(note, samples) {
			const { channel, pitch, time } = note;
			const present = now();
			notes = notes.filter(
				({ offTime, voice }) => Math.max(offTime, voice.endsAt()) > present,
			);
			if (ringsOut(note) && HI_HATS.includes(pitch)) damp(channel, DRUM_NOTES.openHat, time);
			makeRoom(Math.max(present, time));
			const strike = { ...chooseSample(samples, pitch), gain: noteGain(note), time };
			const offTime = ringsOut(note) ? time : Infinity;
			notes.push({ ...note, voice: startVoice(note, strike), offTime });
		},
		release(channel, pitch, time, tempo, fade) {
			const note = notesOn(channel, pitch).find(({ offTime }) => offTime === Infinity);
			if (!note) return;
			note.offTime = time;
			const longest = (LONGEST_FADE * 60) / tempo;
			note.voice.fadeOut(time, fade ?? Math.min(MIX[note.sound].release ?? 0, longest));
		},
		withdrawFrom(time) {
			for (const note of notes.filter(({ channel }) => channel !== 'live')) {
				if (note.time >= time) silence(note);
				else note.voice.withdrawFade(time);
				if (note.offTime > time) note.offTime = Infinity;
			}
			notes = notes.filter((note) => note.channel === 'live' || note.time < time);
		},
		stopAll() {
			notes.forEach(silence);
			notes = [];
		},
	};
}
