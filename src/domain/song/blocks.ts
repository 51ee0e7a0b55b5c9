import { clamp } from '../numbers';
import type { Beats } from '../units';
import { loopSpan } from './loop';
import {
	barAt,
	barBeats,
	endOf,
	MIN_CHORD_BEATS,
	songBeats,
	spanOfBar,
	type ChordEvent,
	type Song,
	type Span,
} from './song';
import { chordsIn, indexFrom, spanBetween } from './spans';

/** One place on the chord lane: a whole chord, or a rest that runs to the next chord or bar line. */
export interface Block extends Span {
	readonly chord: ChordEvent | null;
}

interface Neighbours {
	readonly previous: ChordEvent | null;
	readonly next: ChordEvent | null;
}

export function chordAt({ chords }: Pick<Song, 'chords'>, beat: Beats): ChordEvent | null {
	const index = indexFrom(chords, beat);
	if (chords[index]?.startBeat === beat) return chords[index];
	return index > 0 && endOf(chords[index - 1]) > beat ? chords[index - 1] : null;
}

/** The blocks that fill a span of whole bars. The first and last chords may reach beyond it. */
export function blocksIn(song: Pick<Song, 'chords' | 'timeSig'>, span: Span): Block[] {
	const blocks: Block[] = [];
	let cursor = span.startBeat;
	const restUntil = (beat: Beats): void => {
		while (cursor < beat) {
			const end = Math.min(beat, (barAt(song, cursor) + 1) * barBeats(song));
			blocks.push({ ...spanBetween(cursor, end), chord: null });
			cursor = end;
		}
	};
	for (const chord of chordsIn(song, span)) {
		restUntil(chord.startBeat);
		blocks.push({ startBeat: chord.startBeat, lengthBeats: chord.lengthBeats, chord });
		cursor = endOf(chord);
	}
	restUntil(endOf(span));
	return blocks;
}

/** The block at a beat, or the nearest one when the beat lies outside the song. */
export function blockAt(song: Song, beat: Beats): Block {
	const inside = clamp(beat, 0, songBeats(song) - MIN_CHORD_BEATS);
	const blocks = blocksIn(song, spanOfBar(song, barAt(song, inside)));
	return blocks.filter((block) => endOf(block) > inside)[0];
}

/** Null after the song's last block. */
export function nextBlock(song: Song, span: Span): Block | null {
	return endOf(span) < songBeats(song) ? blockAt(song, endOf(span)) : null;
}

/**
 * The chords heard before and after a span, across any rests. In a loop that is on, the last chord
 * and the first are neighbours, unless they are the span itself.
 */
export function neighbours(song: Song, span: Span): Neighbours {
	const loop = loopSpan(song);
	const inLoop = song.loopOn && span.startBeat < endOf(loop) && endOf(span) > loop.startBeat;
	const heard = inLoop ? chordsIn(song, loop) : song.chords;
	const earlier = heard.slice(0, indexFrom(heard, span.startBeat));
	const later = heard.slice(indexFrom(heard, endOf(span)));
	return {
		previous: earlier.at(-1) ?? ((inLoop && later.at(-1)) || null),
		next: later.at(0) ?? ((inLoop && earlier.at(0)) || null),
	};
}
