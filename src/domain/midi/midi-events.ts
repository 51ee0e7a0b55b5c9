import { Note } from 'tonal';
import { tonicName, type Key, type ScaleType } from '../theory/key';
import { METERS, type TimeSig } from '../theory/meter';
import type { Bpm, Pitch } from '../units';
import { bigEndian, textBytes, variableLength, type MidiEvent, type Ticks } from './midi-bytes';

const STATUS = { noteOff: 0x80, noteOn: 0x90, programChange: 0xc0, meta: 0xff };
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

function meta(tick: Ticks, type: number, data: readonly number[]): MidiEvent {
	return { tick, bytes: [STATUS.meta, type, ...variableLength(data.length), ...data] };
}

export function trackName(name: string): MidiEvent {
	return meta(0, META.trackName, textBytes(name));
}

export function marker(tick: Ticks, text: string): MidiEvent {
	return meta(tick, META.marker, textBytes(text));
}

export function endOfTrack(tick: Ticks): MidiEvent {
	return meta(tick, META.endOfTrack, []);
}

/** Rounded down, because rounding up makes some programs show 164 BPM as 163. */
export function tempo(bpm: Bpm): MidiEvent {
	return meta(0, META.tempo, bigEndian(Math.floor(MICROSECONDS_PER_MINUTE / bpm), 3));
}

export function timeSignature(timeSig: TimeSig): MidiEvent {
	const [count, unit] = timeSig.split('/').map(Number);
	const click = METERS[timeSig].pulseBeats * CLOCKS_PER_BEAT;
	return meta(0, META.timeSignature, [count, Math.log2(unit), click, THIRTY_SECONDS_PER_BEAT]);
}

/** MIDI knows only major and minor, so the other modes are written as their parent major. */
export function keySignature(key: Key): MidiEvent {
	const [fifthsAboveC = 0] = Note.get(tonicName(key)).coord;
	const sharps = fifthsAboveC + EXTRA_SHARPS[key.scale];
	const isMinor = EXTRA_SHARPS[key.scale] === EXTRA_SHARPS.minor;
	return meta(0, META.keySignature, [sharps & 0xff, Number(isMinor)]);
}

export function programChange(tick: Ticks, channel: number, program: number): MidiEvent {
	return { tick, bytes: [STATUS.programChange | channel, program] };
}

export function noteOn(tick: Ticks, channel: number, pitch: Pitch, velocity: number): MidiEvent {
	return { tick, bytes: [STATUS.noteOn | channel, pitch, velocity] };
}

export function noteOff(tick: Ticks, channel: number, pitch: Pitch): MidiEvent {
	return { tick, bytes: [STATUS.noteOff | channel, pitch, 0] };
}
