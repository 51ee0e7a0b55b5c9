import { arrangeTrack } from '../accompaniment/arrange';
import { heldChords } from '../accompaniment/auditions/audition';
import { INSTRUMENTS, type InstrumentId } from '../accompaniment/instrument';
import type { PlayedNote } from '../accompaniment/played-note';
import { memoise } from '../memoise';
import { LEVEL_DECIBELS } from '../song/levels';
import { setLoopOn } from '../song/loop';
import { barAt, barBeats, keyOf, songBeats, type Song } from '../song/song';
import { TICKS_A_BEAT, ticksOf } from '../song/ticks';
import { chordId, type Chord } from '../theory/chord';
import { chordSymbol } from '../theory/naming/spelling';
import {
	defaultTracks,
	EXPORT_TRACKS,
	exportLevel,
	TRACK_NAMES,
	type ExportTrack,
} from './export-tracks';
import { keySignature, marker, tempo, timeSignature, trackName } from './meta-events';
import { midiBytes } from './midi-bytes';
import { TrackWriter } from './track-writer';

/** Counted from 0, so music software shows the drums on channel 10. */
const CHANNELS: Readonly<Record<ExportTrack, number>> = {
	melody: 0,
	harmony: 1,
	bass: 2,
	chords: 3,
	drums: 9,
};

function conductorTrack(song: Song): TrackWriter {
	const writer = new TrackWriter();
	const key = keyOf(song);
	writer.meta(0, trackName(song.title));
	writer.meta(0, tempo(song.tempo));
	writer.meta(0, timeSignature(song.timeSig));
	writer.meta(0, keySignature(key));
	const markerOf = memoise((chord: Chord) => marker(chordSymbol(chord, key)), chordId);
	const markers = [
		...song.sections.map(({ fromBar, name }) => ({
			beat: fromBar * barBeats(song),
			event: marker(name),
		})),
		...song.chords.map((chord) => ({ beat: chord.startBeat, event: markerOf(chord) })),
	].sort((a, b) => a.beat - b.beat);
	for (const { beat, event } of markers) writer.meta(ticksOf(beat), event);
	return writer;
}

function partTrack(song: Song, track: ExportTrack, notes: readonly PlayedNote[]): TrackWriter {
	const writer = new TrackWriter(CHANNELS[track]);
	writer.meta(0, trackName(TRACK_NAMES[track]));
	writer.volume(0, LEVEL_DECIBELS[exportLevel(song, track)]);
	let current: InstrumentId | null = null;
	for (const { instrument, startBeat, lengthBeats, pitch, velocity } of notes) {
		if (instrument !== current) {
			const bar = current === null ? 0 : barAt(song, startBeat);
			writer.program(ticksOf(bar * barBeats(song)), INSTRUMENTS[instrument].program);
			current = instrument;
		}
		writer.note(ticksOf(startBeat), ticksOf(startBeat + lengthBeats), pitch, velocity);
	}
	return writer;
}

function notesOf(song: Song, track: ExportTrack): PlayedNote[] {
	return track === 'chords'
		? arrangeTrack(heldChords(song, ['harmony']), 'harmony', 0, songBeats(song))
		: arrangeTrack(song, track, 0, songBeats(song));
}

/**
 * The song from start to end as a Standard MIDI File. A track without notes is left out. The others
 * last to the final bar line, so that the file loops in other software.
 */
export function songToMidi(
	song: Song,
	tracks: readonly ExportTrack[] = defaultTracks(song),
): Uint8Array<ArrayBuffer> {
	const unlooped = setLoopOn(song, false);
	const parts = EXPORT_TRACKS.filter((track) => tracks.includes(track)).flatMap((track) => {
		const notes = notesOf(unlooped, track);
		return notes.length > 0 ? partTrack(song, track, notes) : [];
	});
	const end = ticksOf(songBeats(song));
	const data = [conductorTrack(song), ...parts].map((writer) => writer.finish(end));
	return midiBytes(data, TICKS_A_BEAT);
}
