import * as Note from '@tonaljs/note';
import { tonicName, type Key, type ScaleType } from '../theory/key';
import { METERS, type TimeSig } from '../theory/meter';
import type { Bpm } from '../units';
import { bigEndian, textBytes, type ByteList } from './midi-bytes';

export interface MetaEvent {
	readonly type: number;
	readonly data: ByteList;
}

const META = {
	trackName: 0x03,
	marker: 0x06,
	endOfTrack: 0x2f,
	tempo: 0x51,
	timeSignature: 0x58,
	keySignature: 0x59,
};

const MICROSECONDS_PER_MINUTE = 60_000_000;
const CLOCKS_PER_BEAT = 24;
const THIRTY_SECONDS_PER_BEAT = 8;

/** How many more sharps a scale's signature has than that of the major on the same tonic. */
const EXTRA_SHARPS: Readonly<Record<ScaleType, number>> = {
	lydian: 1,
	major: 0,
	ionian: 0,
	mixolydian: -1,
	dorian: -2,
	minor: -3,
	aeolian: -3,
	'harmonic minor': -3,
	'melodic minor': -3,
	phrygian: -4,
	locrian: -5,
};

export const END_OF_TRACK: MetaEvent = { type: META.endOfTrack, data: [] };

export function trackName(name: string): MetaEvent {
	return { type: META.trackName, data: textBytes(name) };
}

export function marker(text: string): MetaEvent {
	return { type: META.marker, data: textBytes(text) };
}

/** Rounded down, because rounding up makes some programs show 164 BPM as 163. */
export function tempo(bpm: Bpm): MetaEvent {
	return { type: META.tempo, data: bigEndian(Math.floor(MICROSECONDS_PER_MINUTE / bpm), 3) };
}

export function timeSignature(timeSig: TimeSig): MetaEvent {
	const [count, unit] = timeSig.split('/').map(Number);
	const click = METERS[timeSig].pulseBeats * CLOCKS_PER_BEAT;
	return {
		type: META.timeSignature,
		data: [count, Math.log2(unit), click, THIRTY_SECONDS_PER_BEAT],
	};
}

/** MIDI knows only major and minor, so the other modes are written as their parent major. */
export function keySignature(key: Key): MetaEvent {
	const [fifthsAboveC = 0] = Note.get(tonicName(key)).coord;
	const sharps = fifthsAboveC + EXTRA_SHARPS[key.scale];
	const isMinor = EXTRA_SHARPS[key.scale] === EXTRA_SHARPS.minor;
	return { type: META.keySignature, data: [sharps & 0xff, Number(isMinor)] };
}
