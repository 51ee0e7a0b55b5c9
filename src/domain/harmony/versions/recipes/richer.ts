import { chordOn, chordPitchClasses, rootInterval } from '../../../theory/chord';
import { hasSeventh, isBuiltOn, withQuality } from '../../../theory/chord-shape';
import { inScale } from '../../../theory/key';
import { isDominantSeventh, TONE } from '../../../theory/quality';
import { isDominant } from '../../../theory/role';
import { everywhere, oncePerPhrase, type Rewrite } from '../passes';
import { pieceAt } from '../piece';
import { cutInTwo, type Spot } from '../spot';
import { addedNotes, carriesALine } from './added-notes';
import type { Recipe } from './recipe';

/** The first half holds the fourth, which then falls to the third. */
function suspended(spot: Spot, held: string, resolved?: string): ReturnType<Rewrite> {
	const { chord, previous, key } = spot;
	const cut = cutInTwo(spot, spot);
	const isFree = chord.bass === null && previous?.root !== chord.root && !carriesALine(spot);
	const sus = chordOn(chord.root, held);
	const isInKey = chordPitchClasses(sus).every(
		(note) => inScale(note, key) || chordPitchClasses(chord).includes(note),
	);
	if (!cut || !isFree || !isInKey || spot.opens || !isBuiltOn(chord, 'maj')) return [];
	const after = resolved && chord.quality === 'maj' ? withQuality(chord, resolved) : chord;
	return [[pieceAt(cut[0], sus, chord.root), pieceAt(cut[1], after, spot.target)]];
}

const suspendedFive =
	(...qualities: string[]): Rewrite =>
	(spot) => {
		const { chord, key } = spot;
		if (!isDominant(chord, key) || rootInterval(key, chord) !== TONE.fifth) return [];
		return qualities.flatMap((quality) =>
			quality === 'sus4'
				? hasSeventh(chord)
					? []
					: suspended(spot, quality)
				: suspended(spot, quality, '7'),
		);
	};

/** Any major chord, where the chord before it holds its fourth. */
const preparedSuspension: Rewrite = (spot) => {
	const { chord, previous } = spot;
	const fourth = (chord.root + TONE.fourth) % 12;
	if (!previous || !chordPitchClasses(previous).includes(fourth)) return [];
	if (isDominantSeventh(chord.quality)) return suspended(spot, '7sus4');
	return chord.quality === 'maj' ? suspended(spot, 'sus4') : [];
};

export const RICHER: Recipe = {
	excuse: 'No more notes would fit',
	variants: [
		[
			[oncePerPhrase(suspendedFive('sus4', '7sus4')), 'A note hangs, then lands'],
			[addedNotes(4), 'Extra notes from the key'],
		],
		[
			[oncePerPhrase(suspendedFive('7sus4'), preparedSuspension), 'A note hangs, then lands'],
			[addedNotes(5), 'Fuller and wider'],
		],
		[
			[everywhere(suspendedFive('9sus4', '7sus4')), 'Notes hang, then land'],
			[addedNotes(6), 'As lush as it gets'],
		],
	],
};
