import { clamp, modulo, range, sum } from '../numbers';
import { transposeSong } from '../song/edits/key-edits';
import { keyOf, MAX_CAPO, type Song } from '../song/song';
import { chordId, transposeChord, type Chord } from '../theory/chord';
import { transposeKey, type Key } from '../theory/key';
import { chordFingering, type ChordFingering } from './chord-fingering';
import { effortOf } from './effort';
import type { FrettedInstrument } from './fingering';

/** Higher than this, the frets are cramped and the sound is thin. */
const HIGHEST_ADVISED: Readonly<Record<FrettedInstrument, number>> = { guitar: 7, ukulele: 4 };
/** In units of effort: a capo has to be worth fetching, and a lower one wins a close call. */
const COST = { capo: 0.7, fret: 0.15, simplerChord: 1 };

interface ChordUse {
	readonly chord: Chord;
	readonly times: number;
}

/** A chord as the hand holds it behind a capo, with the key that spells it. */
interface HeldShape {
	readonly held: Chord;
	readonly key: Key;
	readonly fingering: ChordFingering;
}

export function setCapo(song: Song, fret: number): Song {
	const capo = clamp(Math.round(fret), 0, MAX_CAPO);
	return capo === song.capo ? song : { ...song, capo };
}

export function heldShape(song: Song, chord: Chord, instrument: FrettedInstrument): HeldShape {
	const held = transposeChord(chord, -song.capo);
	const key = transposeKey(keyOf(song), -song.capo);
	return { held, key, fingering: chordFingering(held, instrument) };
}

/** The chart that a player reads: no melody, and chords that a capo at this fret raises to the song's. */
export function chartUnderCapo(song: Song, fret: number): Song {
	return transposeSong({ ...song, notes: [], takes: [] }, modulo(song.keyRoot - fret, 12));
}

/** Each chord once, the most played first. */
export function chordUses({ chords }: Pick<Song, 'chords'>): ChordUse[] {
	const uses = new Map<string, ChordUse>();
	for (const chord of chords)
		uses.set(chordId(chord), { chord, times: (uses.get(chordId(chord))?.times ?? 0) + 1 });
	return [...uses.values()].sort((a, b) => b.times - a.times);
}

/** The fret that gives the song its easiest shapes, or 0 for no capo. */
export function easiestCapo(song: Pick<Song, 'chords'>, instrument: FrettedInstrument): number {
	const uses = chordUses(song);
	const plays = Math.max(1, song.chords.length);
	const costs = range(0, HIGHEST_ADVISED[instrument] + 1).map((fret) => {
		// One hard chord stops a beginner, so this is a mean of cubes.
		const cubes = uses.map(({ chord, times }) => {
			const fingering = chordFingering(transposeChord(chord, -fret), instrument);
			return times * (effortOf(fingering) + (fingering.simpler ? COST.simplerChord : 0)) ** 3;
		});
		return Math.cbrt(sum(cubes) / plays) + (fret === 0 ? 0 : COST.capo + COST.fret * fret);
	});
	return costs.indexOf(Math.min(...costs));
}

export function describeCapo(fret: number): string {
	return fret === 0 ? 'No capo' : `Capo ${fret}`;
}
