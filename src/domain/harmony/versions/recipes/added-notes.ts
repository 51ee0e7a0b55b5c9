import { memoise } from '../../../memoise';
import { chordAt } from '../../../song/blocks';
import { endOf } from '../../../song/song';
import { chordOn, chordPitchClasses, type Chord } from '../../../theory/chord';
import {
	hasSeventh,
	isBuiltOn,
	plainTriad,
	triadOf,
	withQuality,
} from '../../../theory/chord-shape';
import { inScale } from '../../../theory/key';
import { isDominantSeventh, qualityOf, TONE } from '../../../theory/quality';
import type { PitchClass, Semitones } from '../../../units';
import { lineChords, motion } from '../../lines';
import { exposedNotes } from '../../melody-fit';
import { alongALine, type SpotOption, type Pass } from '../passes';
import { DOWN_A_FIFTH } from '../piece';
import type { Spot } from '../spot';

/** What a chord can grow into, and how far from everyday each is. */
const STRANGENESS: Readonly<Record<string, number>> = {
	...{ 7: 0, maj7: 0, m7: 0, add9: 0, 6: 1, madd9: 1.5, m6: 3, m7b5: 0, dim7: 1, '7sus4': 0 },
	...{ sus4add9: 1, maj9: 0, m9: 0, 9: 0, '6/9': 1, m7add11: 5, 'm6/9': 3, '9sus4': 0 },
	...{ '7b9': 1, '7b13': 2, 'maj7#11': 4, 13: 0, m11: 0, maj13: 1 },
	...{ '13sus4': 0, '7b9b13': 4, '13b9': 3, 'maj9#11': 3, '9#11': 3 },
};

interface Enriched extends SpotOption {
	/** The highest added note, which is heard as the top line, and its interval. */
	readonly top: PitchClass | null;
	readonly tone: Semitones | null;
	readonly cost: number;
}

/** The qualities that hold all of this one's notes, each with the intervals that it adds. */
const growths = memoise((quality: string) => {
	const own = qualityOf(quality).intervals.map((interval) => interval % 12);
	return Object.keys(STRANGENESS)
		.filter(
			(name) =>
				triadOf(name) === triadOf(quality) || isBuiltOn(chordOn(0, quality), '5', 'sus2'),
		)
		.filter((name) => triadOf(name) !== 'sus4' || triadOf(quality) === 'sus4')
		.map(qualityOf)
		.map(({ name, intervals }) => ({
			name,
			size: intervals.length,
			added: intervals.filter((interval) => !own.includes(interval % 12)),
		}))
		.filter(({ size, added }) => added.length > 0 && size === own.length + added.length);
});

/** A passing bass, or one voice moving inside a chord, would be blurred by more notes. */
export function carriesALine(spot: Spot): boolean {
	const { chord, sketch } = spot;
	const passes =
		chord.bass !== null && !chordPitchClasses(plainTriad(chord)).includes(chord.bass);
	const [own, next] = [spot.startBeat, endOf(spot)].map((beat) => chordAt(sketch.song, beat));
	return (
		passes ||
		(!!own &&
			!!next &&
			own.root === chord.root &&
			lineChords([own, next]).some(({ bass }) => bass === null))
	);
}

function enriched(spot: Spot, size: number): Enriched[] {
	const { chord, key, target, previous, next } = spot;
	const own = qualityOf(chord.quality).intervals.length;
	const kept = { spot, chord, top: null, tone: null, cost: 4 * Math.max(0, size - own) };
	const isPlainSuspension = (held: Chord | null, resolved: Chord | null): boolean =>
		held?.quality === 'sus4' && resolved?.root === held.root && !hasSeventh(resolved);
	if (carriesALine(spot) || isPlainSuspension(previous, chord) || isPlainSuspension(chord, next))
		return [kept];

	const melody = exposedNotes(spot.sketch.song, spot);
	const isWelcome = (tone: Semitones, quality: string): boolean => {
		if (tone === TONE.flatNinth || tone === TONE.flatThirteenth)
			return target === (chord.root + DOWN_A_FIFTH) % 12;
		if (tone === TONE.majorSeventh) return target === null && !melody.includes(chord.root);
		// A seventh on the tonic would pull away from home, and a sixth weakens a pull.
		if (tone === TONE.minorSeventh)
			return chord.root !== key.root || !isDominantSeventh(quality);
		return tone !== TONE.sixth || (target === null && chord.bass === null);
	};
	const grown = growths(chord.quality)
		.filter(({ name, added }) =>
			added.every((tone) => inScale(chord.root + tone, key) && isWelcome(tone, name)),
		)
		.filter((growth) => growth.size <= (chord.bass === null ? size + 1 : 4))
		.map((growth) => ({
			spot,
			chord: withQuality(chord, growth.name),
			top: (chord.root + Math.max(...growth.added)) % 12,
			tone: Math.max(...growth.added),
			cost:
				STRANGENESS[growth.name] +
				// A chord that leads on does so best with its seventh.
				(target !== null && !hasSeventh(chordOn(0, growth.name)) ? 3 : 0) +
				(growth.size > size ? 4 : 3) * Math.abs(size - growth.size),
		}));
	return [kept, ...grown];
}

/** The top line should move little, and two chords running should not gain the same note. */
function stepCost(from: Enriched | null, to: Enriched): number {
	if (from?.top == null || to.top === null) return to.cost + 1.5;
	return to.cost + Math.abs(motion(from.top, to.top)) / 2 + (from.tone === to.tone ? 2 : 0);
}

/** Grows each chord, with notes of the key, to about this many notes. */
export function addedNotes(size: number): Pass {
	return alongALine((spot) => enriched(spot, size), stepCost);
}
