import bundled from '../../../../assets/data/progressions.json';
import type { Progression } from './progression';

/** The best known first. */
export const PROGRESSIONS = bundled as readonly Progression[];
