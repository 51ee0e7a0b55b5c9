import library from '../../../../assets/data/patterns.json';
import { memoiseWeakly } from '../../memoise';
import { barBeats, type Energy } from '../../song/song';
import { DRUM_NOTES } from '../instrument';
import { unpackSteps, type PackedFill } from '../patterns/packed-pattern';
import type { DrumStep, Pattern } from '../patterns/pattern';
import { stroke } from './drum-energy';
import { hardestOf, scaleVelocity, withSteps } from '../patterns/pattern-edits';

/** The velocity that a fill's accents are written at. A groove that is gentler scales them down. */
const WRITTEN_ACCENT = 110;
const CRASH_VELOCITY: Readonly<Record<Energy, number>> = { soft: 62, steady: 76, big: 88 };
const KICK_OVER_CRASH = 1.15;

/** How large a fill each energy calls for, from the smallest at 0 to the largest at 1. */
const WANTED_SIZE: Readonly<Record<Energy, number>> = { soft: 0, steady: 0.45, big: 1 };

/** The fills of a groove's genre, metre and feel, on its own kit. The smallest comes first. */
export const fillsOf = memoiseWeakly((groove: Pattern): readonly Pattern[] => {
	const level = Math.min(1, hardestOf(groove.steps) / WRITTEN_ACCENT);
	const shared = ['genre', 'timeSig', 'swing'] as const;
	return (library.fills as PackedFill[])
		.filter((fill) => shared.every((field) => fill[field] === groove[field]))
		.map((fill) => {
			const steps = unpackSteps(fill).map((step) => scaleVelocity(step, level));
			return withSteps({ ...groove, id: fill.id }, steps, barBeats(groove));
		});
});

/**
 * The fill into a section. The two sizes that suit its energy take turns, by how many sections of
 * that energy have had one, unless the fill is one of its neighbours.
 */
export function chooseFill(
	groove: Pattern,
	into: Energy,
	turn: number,
	neighbours: readonly Pattern[],
): Pattern {
	const fills = fillsOf(groove);
	const misfit = (fill: Pattern): number =>
		Math.abs(fills.indexOf(fill) - WANTED_SIZE[into] * (fills.length - 1));
	const ranked = [...fills].sort((a, b) => misfit(a) - misfit(b));
	const isFresh = (fill: Pattern): boolean => neighbours.every(({ id }) => id !== fill.id);
	return [ranked[turn % 2], ...ranked].filter(isFresh)[0];
}

/** The crash and kick that mark a section's first beat. */
export function landing(energy: Energy): DrumStep[] {
	const velocity = CRASH_VELOCITY[energy];
	return [
		stroke(DRUM_NOTES.crash, 0, velocity),
		stroke(DRUM_NOTES.kick, 0, KICK_OVER_CRASH * velocity),
	];
}
