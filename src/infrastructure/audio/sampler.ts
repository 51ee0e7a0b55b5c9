import type { AudioContext, AudioNode } from 'react-native-audio-api';
import type { Channel } from '@application/ports/audio-engine';
import { DRUM_NOTES } from '@domain/accompaniment/instrument';
import type { Pitch, Seconds } from '@domain/units';
import { MIX, noteGain } from './mix';
import { chooseSample, type SoundId } from './sample';
import type { DecodedSample } from './sample-cache';
import { startVoice, type Voice } from './voice';

/** On a phone each voice holds its own copy of its sample. */
export const MAX_VOICES = 48;
/** The quickest fade that does not click. */
export const QUICK_FADE: Seconds = 0.03;
const HI_HATS: readonly Pitch[] = [DRUM_NOTES.hat, DRUM_NOTES.pedalHat, DRUM_NOTES.openHat];

export interface Note {
	readonly channel: Channel;
	readonly sound: SoundId;
	readonly pitch: Pitch;
	readonly velocity: number;
	readonly time: Seconds;
}

interface PlayingNote extends Note {
	readonly voice: Voice;
	held: boolean;
}

export interface Sampler {
	play(note: Note, samples: readonly DecodedSample[]): void;
	release(channel: Channel, pitch: Pitch, time: Seconds, longestFade: Seconds): void;
	withdrawFrom(time: Seconds): void;
	stopAll(): void;
	isSounding(): boolean;
}

function ringsOut(note: Note): boolean {
	return MIX[note.sound].release === null;
}

/** Voices end by the clock, not by `onEnded`, so a late or lost event can never strand one. */
export function createSampler(context: AudioContext, output: AudioNode): Sampler {
	let notes: PlayingNote[] = [];

	function closeHiHat(time: Seconds): void {
		for (const note of notes) {
			const open = ringsOut(note) && note.pitch === DRUM_NOTES.openHat && note.time < time;
			if (open) note.voice.fadeOut(time, QUICK_FADE);
		}
	}

	/** The oldest voice that is already dying away is the least missed. */
	function makeRoom(time: Seconds): void {
		const lasting = notes.filter(({ voice }) => voice.endsAt() > time + QUICK_FADE);
		if (lasting.length < MAX_VOICES) return;
		const dying = lasting.find(
			(note) => (ringsOut(note) ? note.voice.startsAt : note.voice.fadesAt()) < time,
		);
		(dying ?? lasting[0]).voice.fadeOut(time, QUICK_FADE);
	}

	function silence({ voice }: PlayingNote): void {
		const now = context.currentTime;
		if (voice.startsAt > now) voice.cancel();
		else voice.fadeOut(now, QUICK_FADE);
	}

	return {
		play(note, samples) {
			const now = context.currentTime;
			notes = notes.filter(({ held, voice }) => held || voice.endsAt() > now);
			if (ringsOut(note) && HI_HATS.includes(note.pitch)) closeHiHat(note.time);
			makeRoom(Math.max(now, note.time));
			const voice = startVoice(context, output, {
				...chooseSample(samples, note.pitch),
				gain: noteGain(note.sound, note.pitch, note.velocity),
				time: note.time,
			});
			notes.push({ ...note, voice, held: !ringsOut(note) });
		},
		release(channel, pitch, time, longestFade) {
			const note = notes.find(
				(each) => each.held && each.channel === channel && each.pitch === pitch,
			);
			if (!note) return;
			note.held = false;
			note.voice.fadeOut(time, Math.min(MIX[note.sound].release ?? 0, longestFade));
		},
		withdrawFrom(time) {
			notes.filter((note) => note.time >= time).forEach(silence);
			notes = notes.filter((note) => note.time < time);
		},
		stopAll() {
			notes.forEach(silence);
			notes = [];
		},
		isSounding() {
			const now = context.currentTime;
			return notes.some(({ voice }) => voice.endsAt() > now);
		},
	};
}
