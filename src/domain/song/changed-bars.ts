import equal from 'fast-deep-equal';
import { bandAt } from './band';
import { sectionAt } from './sections/sections';
import { endOf, spanOfBar, type BarRange, type Song, type Span } from './song';
import { chordsIn, notesIn } from './spans';
import { ticksOf } from './ticks';

/** All that a bar shows, without ids or its place in the song. */
function barContents(song: Song, bar: number): unknown {
	const span = spanOfBar(song, bar);
	const timing = (held: Span): number[] =>
		[Math.max(held.startBeat, span.startBeat - 1), Math.min(endOf(held), endOf(span))].map(
			(beat) => ticksOf(beat - span.startBeat),
		);
	const section = sectionAt(song, bar);
	return [
		chordsIn(song, span).map((chord) => [
			timing(chord),
			[chord.root, chord.quality, chord.bass, chord.voicingOctave],
		]),
		notesIn(song, span).map((note) => [timing(note), note.pitch]),
		bandAt(song, bar),
		section?.fromBar === bar && [section.name, section.energy, section.words],
	];
}

function sameBar(before: Song, was: number, after: Song, is: number): boolean {
	return equal(barContents(before, was), barContents(after, is));
}

/** Where two versions of a song part. If one only goes on for longer, it is the other's end. */
export function firstChangedBar(before: Song, after: Song): number {
	let bar = 0;
	while (bar < Math.min(before.bars, after.bars) && sameBar(before, bar, after, bar)) bar++;
	return bar;
}

/**
 * The bars of a song that differ from an earlier version, or null if none does. Where bars were
 * only taken away, it is the bar beside the gap.
 */
export function changedBars(before: Song, after: Song): BarRange | null {
	const growth = after.bars - before.bars;
	const fromBar = firstChangedBar(before, after);
	if (growth === 0 && fromBar === after.bars) return null;
	let last = after.bars - 1;
	while (last >= fromBar + Math.max(1, growth) && sameBar(before, last - growth, after, last))
		last--;
	return { fromBar: Math.min(fromBar, last), toBar: last + 1 };
}
