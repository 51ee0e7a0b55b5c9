// What a tune says about its chords. A slot is the shortest time that one chord of it can last.
import { modulo, range } from '../../numbers';
import { endOf, PHRASE_BARS, type Span } from '../../song/song';
import { isMinorKey, type Key } from '../../theory/key';
import { METERS, type TimeSig } from '../../theory/meter';
import type { Beats, Pitch, PitchClass } from '../../units';
import { WHOLE_TONE } from '../lines';

export interface Tune {
	readonly key: Key;
	/** Harmonized as older songs are, and not as today's pop. */
	readonly isFolk: boolean;
	readonly timeSig: TimeSig;
	readonly bars: number;
	/** The bar on which its first whole phrase starts. */
	readonly firstBar: number;
	/** In time order, and timed from the first bar line. */
	readonly notes: readonly (Span & { readonly pitch: Pitch })[];
}

/** Each of these is twelve clues, one for each note above `signatureRoot`. */
const NOTE_ROWS = [
	'time',
	'heard',
	'first',
	'leapt',
	'before',
	'after',
	'twoBefore',
	'twoAfter',
	'threeAfter',
	'firstAfter',
	'last',
	'restOfBar',
	'nearby',
	'overall',
] as const;
export const NOTE_CLUES = 12 * NOTE_ROWS.length;

/** Those of the notes; then each half of each bar of a phrase; then nine more about the place and style. */
export const CLUE_COUNT = NOTE_CLUES + 2 * PHRASE_BARS + 9;

/** A note that is played this late is still heard on the beat. */
const LATE: Beats = 0.13;

/** A minor key counts from its relative major, so that the two learn from each other. */
export function signatureRoot(key: Key): PitchClass {
	return (key.root + (isMinorKey(key) ? 3 : 0)) % 12;
}

export function slotBeats(timeSig: TimeSig): Beats {
	return METERS[timeSig].barBeats / METERS[timeSig].strongBeats.length;
}

/** A tune that starts late in its first bar leads up to its first phrase, which starts a bar on. */
export function firstPhraseBar(firstNoteBeat: Beats, timeSig: TimeSig): number {
	return Math.round(firstNoteBeat / METERS[timeSig].barBeats);
}

/** A note stays in the ear until the next, so a tune that is tapped short gets the same chords. */
export function legatoNotes({ notes, bars, timeSig }: Tune): Tune['notes'] {
	return notes.map(({ startBeat, pitch }, index) => {
		const end = notes[index + 1]?.startBeat ?? bars * METERS[timeSig].barBeats;
		return { startBeat, pitch, lengthBeats: Math.max(end, endOf(notes[index])) - startBeat };
	});
}

function emptyRow(): number[] {
	return [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
}

/** Scaled up, to be about as large as the other clues. */
function meanRow(rows: readonly number[][]): number[] {
	const total = emptyRow();
	for (const row of rows)
		for (let note = 0; note < 12; note++) total[note] += (3 * row[note]) / rows.length;
	return total;
}

function noteRows(
	tune: Tune,
	slots: number,
): Record<'time' | 'first' | 'leapt' | 'last', number[][]> {
	const beats = slotBeats(tune.timeSig);
	const [time, first, leapt, last] = [0, 0, 0, 0].map(() => range(0, slots).map(emptyRow));
	legatoNotes(tune).forEach((each, index) => {
		const note = modulo(each.pitch - signatureRoot(tune.key), 12);
		const leap = Math.abs((tune.notes[index + 1]?.pitch ?? 0) - each.pitch);
		const end = Math.min(slots, Math.ceil(endOf(each) / beats));
		for (let slot = Math.max(0, Math.floor(each.startBeat / beats)); slot < end; slot++) {
			const start = slot * beats;
			const share =
				(Math.min(endOf(each), start + beats) - Math.max(each.startBeat, start)) / beats;
			time[slot][note] = Math.min(1, time[slot][note] + share);
			if (leap > WHOLE_TONE) leapt[slot][note] = time[slot][note];
			if (each.startBeat <= start + LATE && endOf(each) > start + LATE) first[slot][note] = 1;
			last[slot].fill(0)[note] = 1;
		}
	});
	return { time, first, leapt, last };
}

/** `CLUE_COUNT` numbers for each slot of the tune. */
export function tuneClues(tune: Tune): number[][] {
	const perBar = METERS[tune.timeSig].strongBeats.length;
	const slots = tune.bars * perBar;
	const { time, first, leapt, last } = noteRows(tune, slots);
	const struck = new Set(
		tune.notes.map(({ startBeat }) => Math.floor(startBeat / slotBeats(tune.timeSig))),
	);
	const [none, overall] = [emptyRow(), meanRow(time)];

	return time.map((own, slot) => {
		const [bar, half] = [Math.floor(slot / perBar), slot % perBar];
		const rows: Record<(typeof NOTE_ROWS)[number], number[]> = {
			time: own,
			heard: own.map((share) => Number(share > 0.1)),
			first: first[slot],
			leapt: leapt[slot],
			before: time[slot - 1] ?? none,
			after: time[slot + 1] ?? none,
			twoBefore: time[slot - 2] ?? none,
			twoAfter: time[slot + 2] ?? none,
			threeAfter: time[slot + 3] ?? none,
			last: last[slot],
			firstAfter: first[slot + 1] ?? none,
			restOfBar: time[bar * perBar + perBar - 1 - half],
			nearby: meanRow(time.slice(Math.max(0, slot - 3), slot + 4)),
			overall,
		};
		const inPhrase = 2 * modulo(bar - tune.firstBar, PHRASE_BARS) + half;
		const place = [
			true,
			!struck.has(slot),
			bar === tune.firstBar,
			bar === tune.bars - 1,
			perBar === 1,
			half > 0,
			tune.isFolk,
			!tune.isFolk,
			isMinorKey(tune.key),
		];
		return ([] as number[]).concat(
			...NOTE_ROWS.map((name) => rows[name]),
			range(0, 2 * PHRASE_BARS).map((at) => Number(at === inPhrase)),
			place.map(Number),
		);
	});
}
