import type { Pitch } from '../units';
import type { Ticks } from './midi-bytes';
import { END_OF_TRACK, type MetaEvent } from './meta-events';

const STATUS = { noteOff: 0x80, noteOn: 0x90, control: 0xb0, programChange: 0xc0, meta: 0xff };
const VOLUME_CONTROL = 7;
const DEFAULT_VOLUME = 100;
const FIRST_CAPACITY = 4096;
/** A time, a status, a type and a length, before a meta event's own data. */
const MOST_EVENT_BYTES = 10;

interface SoundingNote {
	readonly pitch: Pitch;
	readonly off: Ticks;
}

/** Takes one track's events and notes in time order, and puts each note-off in its place. */
export class TrackWriter {
	private data = new Uint8Array(FIRST_CAPACITY);
	private length = 0;
	private now: Ticks = 0;
	/** The next to end comes last. */
	private readonly sounding: SoundingNote[] = [];
	private readonly channel: number;

	constructor(channel = 0) {
		this.channel = channel;
	}

	meta(tick: Ticks, { type, data }: MetaEvent): void {
		this.releaseUntil(tick);
		this.begin(tick, STATUS.meta, type, data.length);
		this.variableLength(data.length);
		for (const byte of data) this.data[this.length++] = byte;
	}

	program(tick: Ticks, program: number): void {
		this.releaseUntil(tick);
		this.begin(tick, STATUS.programChange | this.channel, program);
	}

	/** General MIDI's gain goes with the square of the volume. */
	volume(tick: Ticks, decibels: number): void {
		this.begin(tick, STATUS.control | this.channel, VOLUME_CONTROL);
		this.data[this.length++] = Math.round(DEFAULT_VOLUME * 10 ** (decibels / 40));
	}

	note(on: Ticks, off: Ticks, pitch: Pitch, velocity: number): void {
		this.releaseUntil(on);
		this.begin(on, STATUS.noteOn | this.channel, pitch);
		this.data[this.length++] = velocity;
		const { sounding } = this;
		let place = sounding.length;
		for (; place > 0 && sounding[place - 1].off <= off; place--) {
			sounding[place] = sounding[place - 1];
		}
		sounding[place] = { pitch, off };
	}

	/** Ends the track at this tick, or with its last note if that is later. */
	finish(tick: Ticks): Uint8Array {
		this.meta(Math.max(tick, this.sounding.at(0)?.off ?? 0), END_OF_TRACK);
		return this.data.subarray(0, this.length);
	}

	private releaseUntil(tick: Ticks): void {
		const { sounding } = this;
		while (sounding.length > 0 && sounding[sounding.length - 1].off <= tick) {
			const { pitch, off } = sounding[sounding.length - 1];
			sounding.pop();
			this.begin(off, STATUS.noteOff | this.channel, pitch);
			this.data[this.length++] = 0;
		}
	}

	/** Makes room for an event, and opens it with the time since the last, its status and a byte. */
	private begin(tick: Ticks, status: number, first: number, dataBytes = 0): void {
		while (this.length + MOST_EVENT_BYTES + dataBytes > this.data.length) this.grow();
		if (tick === this.now) this.data[this.length++] = 0;
		else this.variableLength(tick - this.now);
		this.now = tick;
		this.data[this.length++] = status;
		this.data[this.length++] = first;
	}

	/** Seven bits a byte, with the top bit set on all but the last: 480 is 83 60. */
	private variableLength(value: number, topBit = 0): void {
		if (value > 0x7f) this.variableLength(value >> 7, 0x80);
		this.data[this.length++] = topBit | (value & 0x7f);
	}

	private grow(): void {
		const larger = new Uint8Array(2 * this.data.length);
		larger.set(this.data);
		this.data = larger;
	}
}
