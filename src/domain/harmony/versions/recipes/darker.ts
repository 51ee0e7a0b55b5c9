import { rootInterval } from '../../../theory/chord';
import { withQuality } from '../../../theory/chord-shape';
import { everywhere, justOnce, type Rewrite } from '../passes';
import { playedAs } from '../spot';
import type { Recipe } from './recipe';
import { DARK } from './shade';
import { canShade, DEGREES, newHome, onDegrees, pulls } from './shade-moves';

const { I, II, III, IV, sharpIV, V, VI, VII } = DEGREES;

/** V keeps its pull, and takes the minor's sixth as its b9. */
const darkFive: Rewrite = (spot) => {
	const { chord, key } = spot;
	const isPlainFive =
		rootInterval(key, chord) === V && ['maj', '7', '9', '13'].includes(chord.quality);
	return isPlainFive && pulls(spot) ? [playedAs(spot, withQuality(chord, '7b9'))] : [];
};

export const DARKER: Recipe = {
	excuse: 'No chord here can be darker',
	suits: (key) => canShade(key, DARK),
	variants: [
		[
			[
				justOnce(
					...onDegrees(DARK, IV, II, VI, III, VII, V),
					darkFive,
					...onDegrees(DARK, I),
				),
				'A shade of minor',
			],
		],
		[[everywhere(...onDegrees(DARK, IV, II, VI, III, VII)), 'More chords from minor']],
		[
			[
				everywhere(...onDegrees(DARK, IV, II, VI, III, VII, V, sharpIV), darkFive),
				'Deep in minor',
			],
			[newHome(DARK, III), 'Home turns minor too'],
		],
	],
};
