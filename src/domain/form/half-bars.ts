import * as Note from '@tonaljs/note';
import { memoiseWeakly } from '../memoise';
import { mean, range } from '../numbers';
import { chordAt } from '../song/blocks';
import { barBeats, type BarRange, type Song } from '../song/song';
import { chordOn, sameChord, withoutRepeats, type ChartEntry, type Chord } from '../theory/chord';
import { qualitySuffix } from '../theory/naming/spelling';
import type { Beats } from '../units';

/** A progression in no metre: the chord of each half of each bar. */
export type HalfBars = readonly Chord[];

const OPENING_HALVES = 8;

/** The one or two chords of each bar. */
function barsOf(halves: HalfBars): Chord[][] {
	return range(0, halves.length / 2).map((bar) =>
		withoutRepeats(halves.slice(2 * bar, 2 * bar + 2)),
	);
}

/** Some bars of a song, in outline. A rest counts as the chord before it. */
export function halfBarsIn(song: Song, { fromBar, toBar }: BarRange): Chord[] {
	const halves: Chord[] = [];
	for (const half of range(2 * fromBar, 2 * toBar)) {
		const chord = chordAt(song, (half * barBeats(song)) / 2) ?? halves.at(-1);
		if (chord) halves.push(chord);
	}
	return halves;
}

export function chartOfHalfBars(halves: HalfBars, beatsInBar: Beats): ChartEntry[] {
	return barsOf(halves).flatMap((bar) =>
		bar.map((chord) => ({ chord, beats: beatsInBar / bar.length })),
	);
}

/** Chords a bar. */
export function paceOf(halves: HalfBars): number {
	const changes = halves.filter(({ root }, half) => root !== halves[half - 1]?.root);
	return (2 * changes.length) / halves.length;
}

export function hasSplitBar(halves: HalfBars): boolean {
	return halves.some((chord, half) => half % 2 === 1 && !sameChord(chord, halves[half - 1]));
}

/** The share of one progression that has the root of another, which comes round as often as needed. */
function overlap(halves: HalfBars, other: HalfBars): number {
	return mean(halves.map(({ root }, half) => Number(root === other[half % other.length]?.root)));
}

const movesOf = memoiseWeakly((halves: HalfBars): Set<number> => {
	const moves = new Set<number>();
	halves.forEach(({ root }, half) => {
		const next = halves[(half + 1) % halves.length].root;
		if (next !== root) moves.add(12 * root + next);
	});
	return moves;
});

/** From 0 to 1. The same round of chords is the same music at any speed and from any starting point. */
export function likeness(halves: HalfBars, other: HalfBars): number {
	const [own, others] = [movesOf(halves), movesOf(other)];
	const shared = [...own].filter((move) => others.has(move)).length;
	const opening = overlap(halves.slice(0, OPENING_HALVES), other);
	return Math.max(opening, overlap(halves, other), shared / Math.max(1, own.size, others.size));
}

/** "C G Am F-G" */
export function writeHalfBars(halves: HalfBars): string {
	const name = ({ root, quality }: Chord): string =>
		Note.pitchClass(Note.fromMidi(root)) + qualitySuffix(quality);
	return barsOf(halves)
		.map((bar) => bar.map(name).join('-'))
		.join(' ');
}

export function readHalfBars(text: string): HalfBars {
	return text.split(' ').flatMap((bar) => {
		const [first, second = first] = bar.split('-').map((name) => {
			const letters = name[1] === 'b' ? 2 : 1;
			return chordOn(Note.chroma(name.slice(0, letters)), name.slice(letters) || 'maj');
		});
		return [first, second];
	});
}
