import { arrange } from '../accompaniment/arrange';
import { heldChords } from '../accompaniment/audition';
import { INSTRUMENTS } from '../accompaniment/instrument';
import type { PlayedNote } from '../accompaniment/played-note';
import { setLoopOn } from '../song/loop';
import { barAt, barBeats, endOf, keyOf, songBeats, type Song } from '../song/song';
import { chordSymbol } from '../theory/spelling';
import type { Beats } from '../units';
import { EXPORT_TRACKS, TRACK_NAMES, type ExportTrack } from './export-tracks';
import { midiBytes, TICKS_PER_BEAT, type MidiEvent, type Ticks } from './midi-bytes';
import * as event from './midi-events';

/** Counted from 0, so music software shows the drums on channel 10. */
const CHANNELS: Readonly<Record<ExportTrack, number>> = {
	melody: 0,
	harmony: 1,
	bass: 2,
	chords: 3,
	drums: 9,
};

const PITCH_COUNT = 128;

function tickAt(beat: Beats): Ticks {
	return Math.round(beat * TICKS_PER_BEAT);
}

function conductorEvents(song: Song): MidiEvent[] {
	const key = keyOf(song);
	return [
		event.trackName(song.title),
		event.tempo(song.tempo),
		event.timeSignature(song.timeSig),
		event.keySignature(key),
		...song.chords.map((chord) =>
			event.marker(tickAt(chord.startBeat), chordSymbol(chord, key)),
		),
	];
}

function partEvents(song: Song, track: ExportTrack, notes: readonly PlayedNote[]): MidiEvent[] {
	const channel = CHANNELS[track];
	const events = [event.trackName(TRACK_NAMES[track])];
	// Unquantized notes can lie less than a tick apart, and must still neither vanish nor overlap.
	const freeFrom = new Array<Ticks>(PITCH_COUNT).fill(0);
	notes.forEach((note, index) => {
		if (index === 0 || note.instrument !== notes[index - 1].instrument) {
			const bar = index === 0 ? 0 : barAt(song, note.startBeat);
			const { program } = INSTRUMENTS[note.instrument];
			events.push(event.programChange(tickAt(bar * barBeats(song)), channel, program));
		}
		const on = Math.max(tickAt(note.startBeat), freeFrom[note.pitch]);
		const off = Math.max(tickAt(endOf(note)), on + 1);
		freeFrom[note.pitch] = off;
		events.push(event.noteOn(on, channel, note.pitch, note.velocity));
		events.push(event.noteOff(off, channel, note.pitch));
	});
	return events;
}

/** Every track lasts to the last bar line, so that the file loops in other software. */
function closed(song: Song, events: readonly MidiEvent[]): MidiEvent[] {
	const end = events.reduce((last, { tick }) => Math.max(last, tick), tickAt(songBeats(song)));
	return events.concat(event.endOfTrack(end));
}

function playedThrough(song: Song): PlayedNote[] {
	return arrange(setLoopOn(song, false), 0, songBeats(song));
}

/** The song from start to end as a Standard MIDI File. A track without notes is left out. */
export function songToMidi(song: Song, tracks: readonly ExportTrack[]): Uint8Array<ArrayBuffer> {
	const played = playedThrough(song);
	const parts = EXPORT_TRACKS.filter((track) => tracks.includes(track)).flatMap((track) => {
		const notes =
			track === 'chords'
				? playedThrough(heldChords({ ...song, notes: [] }))
				: played.filter((note) => note.track === track);
		return notes.length > 0 ? [partEvents(song, track, notes)] : [];
	});
	return midiBytes([conductorEvents(song), ...parts].map((events) => closed(song, events)));
}
