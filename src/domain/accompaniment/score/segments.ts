import { barAt, barBeats, endOf, type ChordEvent, type Song, type Span } from '../../song/song';
import type { Beats, Pitch } from '../../units';
import type { BarPlan } from '../form/bar-plans';
import { bassLine } from './bass-line';
import { voiceChords, type Voicing } from './voicing';

export type PitchedPart = 'bass' | 'harmony';

/** A chord, or the piece of one that lies between changes of band or section and the loop's ends. */
export interface Segment extends Span, Pick<BarPlan, PitchedPart | 'origin' | 'isLastChord'> {
	readonly chord: ChordEvent;
	readonly voicing: Voicing;
	/** Where the bass plays the chord's root or slash note. */
	readonly bassNote: Pitch;
	/** The bass's level is Off, so its notes are not heard. */
	readonly isBassOff: boolean;
	readonly barBeats: Beats;
}

/** A segment and those that are played straight before and after it; a rest leaves null. */
export interface SegmentInContext {
	readonly previous: Segment | null;
	readonly segment: Segment;
	readonly next: Segment | null;
}

function cutsAt(song: Song, plans: readonly BarPlan[], bar: number): boolean {
	const beat = bar * barBeats(song);
	return (
		(song.loopOn && (beat === song.loopStartBeat || beat === song.loopEndBeat)) ||
		plans[bar].origin === beat ||
		plans[bar].bass !== plans[bar - 1].bass ||
		plans[bar].harmony !== plans[bar - 1].harmony
	);
}

function segmentStarts(song: Song, plans: readonly BarPlan[], chord: ChordEvent): Beats[] {
	const starts = [chord.startBeat];
	for (let bar = barAt(song, chord.startBeat) + 1; bar * barBeats(song) < endOf(chord); bar++) {
		if (cutsAt(song, plans, bar)) starts.push(bar * barBeats(song));
	}
	return starts;
}

export function segmentsOf(song: Song, plans: readonly BarPlan[]): Segment[] {
	const voicings = voiceChords(song.chords);
	const bassNotes = bassLine(song);
	const segments: Segment[] = [];
	song.chords.forEach((chord, chordIndex) => {
		segmentStarts(song, plans, chord).forEach((startBeat, index, starts) => {
			const { bass, harmony, origin, isLastChord } = plans[barAt(song, startBeat)];
			segments.push({
				startBeat,
				lengthBeats: (starts.at(index + 1) ?? endOf(chord)) - startBeat,
				chord,
				voicing: voicings[chordIndex],
				bassNote: bassNotes[chordIndex],
				isBassOff: song.levels.bass === 'off',
				barBeats: barBeats(song),
				bass,
				harmony,
				origin,
				isLastChord,
			});
		});
	});
	return segments;
}
