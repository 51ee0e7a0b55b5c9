import { memoise } from '../memoise';
import { SECTION_KINDS, type SectionKind } from '../song/sections/section-kind';
import { readHalfBars, type HalfBars } from './half-bars';

/** One list of progressions. `npm run build:sections` writes them all. */
export interface ListName {
	readonly style: 'pop' | 'jazz';
	readonly mode: 'major' | 'minor';
	readonly bars: number;
}

/** Each progression's points for each kind of section, with 0 where it is not offered. */
export type PointsList = Record<string, number[]>;

export const POINTS_PER_LOG_ODDS = 10;

export interface RankedSection {
	readonly halves: HalfBars;
	/** In log odds. */
	readonly score: number;
}

export function listId({ style, mode, bars }: ListName): string {
	return `${style} ${mode} ${bars}`;
}

const halvesOf = memoise(readHalfBars);

/** What real songs play in a kind of section, in C. The file is first read here, not at launch. */
export function knownSections(name: ListName, kind: SectionKind): RankedSection[] {
	const lists: Record<
		string,
		PointsList
	> = require('../../../assets/data/section-progressions.json');
	const column = SECTION_KINDS.indexOf(kind);
	return Object.entries(lists[listId(name)])
		.filter(([, points]) => points[column] > 0)
		.map(([text, points]) => ({
			halves: halvesOf(text),
			score: points[column] / POINTS_PER_LOG_ODDS,
		}));
}
