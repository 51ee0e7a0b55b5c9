import { pulseAt } from '../theory/meter';
import type { Beats } from '../units';
import { blockAt, nextBlock, type Block } from './blocks';
import { loopBars } from './loop';
import { allBars, barAt, barBeats, endOf, type BarRange, type Song, type Span } from './song';

/** The bars that playing can start in: the loop's while it is on. */
export function playedBars(song: Song): BarRange {
	return song.loopOn ? loopBars(song) : allBars(song);
}

/** Where playing starts: at the playhead, unless the loop is on and leaves it out. */
export function startingBeat(song: Song, playhead: Beats): Beats {
	const inLoop = playhead >= song.loopStartBeat && playhead < song.loopEndBeat;
	return song.loopOn && !inLoop ? song.loopStartBeat : playhead;
}

/** Whether the loop stops a band that is now at this beat from ever playing the span. */
export function loopKeepsFrom(song: Song, playhead: Beats, span: Span): boolean {
	if (!song.loopOn) return false;
	const passed = playhead >= endOf(span);
	if (endOf(span) <= song.loopStartBeat) return passed;
	return span.startBeat >= song.loopEndBeat && (passed || playhead < song.loopEndBeat);
}

/** A count-in leads to the start of that bar. */
export function countedInBeat(song: Song, playhead: Beats): Beats {
	return barAt(song, startingBeat(song, playhead)) * barBeats(song);
}

/** The number that a count-in has reached, from 1, or null once it is over. */
export function countInNumber(song: Song, beatsPlayed: Beats): number | null {
	if (beatsPlayed >= 0) return null;
	return pulseAt(song.timeSig, Math.max(0, beatsPlayed + barBeats(song))) + 1;
}

/** The block that is heard after this one, round the loop if it is on. */
export function comingBlock(song: Song, block: Block): Block | null {
	const wraps = song.loopOn && endOf(block) >= song.loopEndBeat;
	return wraps ? blockAt(song, song.loopStartBeat) : nextBlock(song, block);
}
