import {
	barAt,
	barBeats,
	endOf,
	type Band,
	type ChordEvent,
	type Song,
	type Span,
} from '../../song/song';
import type { Beats, Pitch } from '../../units';
import { playedPattern } from '../patterns/held-pattern';
import type { Pattern } from '../patterns/pattern';
import { bassLine } from './bass-line';
import { voiceChords, type Voicing } from './voicing';

export type PitchedPart = 'bass' | 'harmony';

/** A chord, or the piece of one that lies between changes of band and the loop's ends. */
export interface Segment extends Span, Readonly<Record<PitchedPart, Pattern | null>> {
	readonly chord: ChordEvent;
	readonly voicing: Voicing;
	/** Where the bass plays the chord's root or slash note. */
	readonly bassNote: Pitch;
	readonly barBeats: Beats;
}

/** A segment and those that are played straight before and after it; a rest leaves null. */
export interface SegmentInContext {
	readonly previous: Segment | null;
	readonly segment: Segment;
	readonly next: Segment | null;
}

function cutsAt(song: Song, bands: readonly Band[], bar: number): boolean {
	const beat = bar * barBeats(song);
	return (
		(song.loopOn && (beat === song.loopStartBeat || beat === song.loopEndBeat)) ||
		bands[bar].bass !== bands[bar - 1].bass ||
		bands[bar].harmony !== bands[bar - 1].harmony
	);
}

function segmentStarts(song: Song, bands: readonly Band[], chord: ChordEvent): Beats[] {
	const starts = [chord.startBeat];
	for (let bar = barAt(song, chord.startBeat) + 1; bar * barBeats(song) < endOf(chord); bar++) {
		if (cutsAt(song, bands, bar)) starts.push(bar * barBeats(song));
	}
	return starts;
}

/** `bands` holds the band of each of the song's bars. */
export function segmentsOf(song: Song, bands: readonly Band[]): Segment[] {
	const voicings = voiceChords(song.chords);
	const bassNotes = bassLine(song);
	const segments: Segment[] = [];
	song.chords.forEach((chord, chordIndex) => {
		segmentStarts(song, bands, chord).forEach((startBeat, index, starts) => {
			const { bass, harmony } = bands[barAt(song, startBeat)];
			segments.push({
				startBeat,
				lengthBeats: (starts.at(index + 1) ?? endOf(chord)) - startBeat,
				chord,
				voicing: voicings[chordIndex],
				bassNote: bassNotes[chordIndex],
				barBeats: barBeats(song),
				bass: bass === null ? null : playedPattern(bass),
				harmony: harmony === null ? null : playedPattern(harmony),
			});
		});
	});
	return segments;
}
