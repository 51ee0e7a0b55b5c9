import { clamp } from '../numbers';
import { barAt, barBeats, songBeats, type BarRange, type Song, type Span } from './song';
import { spanBetween } from './spans';

export function loopSpan(song: Song): Span {
	return spanBetween(song.loopStartBeat, song.loopEndBeat);
}

export type Loop = Pick<Song, 'loopOn' | 'loopStartBeat' | 'loopEndBeat' | 'timeSig' | 'bars'>;

export function loopBars(song: Loop): BarRange {
	return { fromBar: barAt(song, song.loopStartBeat), toBar: barAt(song, song.loopEndBeat) };
}

export function loopsWholeSong(song: Loop): boolean {
	return song.loopStartBeat === 0 && song.loopEndBeat === songBeats(song);
}

/** Snaps to bar lines inside the song, and keeps at least one bar. */
export function setLoop(song: Song, bars: BarRange): Song {
	const fromBar = clamp(Math.round(bars.fromBar), 0, song.bars - 1);
	const toBar = clamp(Math.round(bars.toBar), fromBar + 1, song.bars);
	const loopStartBeat = fromBar * barBeats(song);
	const loopEndBeat = toBar * barBeats(song);
	const unchanged = loopStartBeat === song.loopStartBeat && loopEndBeat === song.loopEndBeat;
	return unchanged ? song : { ...song, loopStartBeat, loopEndBeat };
}

export function setLoopOn(song: Song, loopOn: boolean): Song {
	return song.loopOn === loopOn ? song : { ...song, loopOn };
}

/** Moves one end to the nearest bar line. It stops a bar short of the other end, which stays put. */
export function moveLoopEdge(song: Song, edge: keyof BarRange, barLine: number): Song {
	const loop = loopBars(song);
	const limited = edge === 'fromBar' ? Math.min(barLine, loop.toBar - 1) : barLine;
	return setLoop(song, { ...loop, [edge]: limited });
}

/**
 * The loop once the song has grown or shrunk at a bar. It stays on its own bars; one whose bars are
 * all gone, or that held the song, holds the song.
 */
export function loopAfterSplice(song: Song, atBar: number, growth: number): BarRange {
	const loop = loopBars(song);
	const moved = (bar: number): number => Math.max(atBar, bar + growth);
	const fromBar = loop.fromBar >= atBar ? moved(loop.fromBar) : loop.fromBar;
	const toBar = loop.toBar > atBar ? moved(loop.toBar) : loop.toBar;
	return loopsWholeSong(song) || toBar <= fromBar
		? { fromBar: 0, toBar: song.bars + growth }
		: { fromBar, toBar };
}
