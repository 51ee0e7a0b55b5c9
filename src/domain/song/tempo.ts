import { clamp } from '../numbers';
import { METERS, type TimeSig } from '../theory/meter';
import type { Bpm, Seconds } from '../units';
import { MAX_TEMPO, MIN_TEMPO, songBeats, type Song } from './song';

export function setTempo(song: Song, bpm: Bpm): Song {
	const tempo = clamp(Math.round(bpm), MIN_TEMPO, MAX_TEMPO);
	return tempo === song.tempo ? song : { ...song, tempo };
}

export function songSeconds(song: Pick<Song, 'bars' | 'timeSig' | 'tempo'>): Seconds {
	return (songBeats(song) * 60) / song.tempo;
}

/** "90 BPM", or "90 BPM, 60 pulses" where the foot does not tap quarter notes. */
export function describeTempo(tempo: Bpm, timeSig: TimeSig): string {
	const { pulseBeats } = METERS[timeSig];
	return pulseBeats === 1
		? `${tempo} BPM`
		: `${tempo} BPM, ${Math.round(tempo / pulseBeats)} pulses`;
}
