import { sectionKind } from '../../song/sections/section-kind';
import { barBeats, type Energy, type Section, type Song } from '../../song/song';
import type { Pattern, PitchedStep, PatternStep } from '../patterns/pattern';
import { FORCE } from './energy';
import { landing } from './fills';
import { hardestOf, withSteps } from '../patterns/pattern-edits';

/** A little under the pattern's accents, since everything is struck at once. */
const STRENGTH = 0.95;

export function isEnding({ name }: Section): boolean {
	return sectionKind(name) === 'Ending';
}

/** Whether the song's last bar is a chord that is left to ring. */
export function endsRinging({ sections }: Pick<Song, 'sections'>): boolean {
	return sections.slice(-1).some(isEnding);
}

function lastSteps(pattern: Pattern, energy: Energy): readonly PatternStep[] {
	if (pattern.part === 'drums') return landing(energy);
	const velocity = Math.round(STRENGTH * Math.min(1, FORCE[energy]) * hardestOf(pattern.steps));
	const held = { beatOffset: 0, lengthBeats: barBeats(pattern), velocity };
	const root: PitchedStep = { ...held, kind: 'root' };
	if (pattern.part === 'bass') return [root];
	const upper: PitchedStep[] = pattern.power
		? [root, { ...held, kind: 'fifth', octave: -1 }]
		: [{ ...held, kind: 'chord', weight: 'full' }];
	return [...upper, { ...root, octave: -1 }];
}

/** What a part plays in an Ending's last bar, in place of its pattern: one stroke, held. */
export function lastChord(pattern: Pattern, energy: Energy): Pattern {
	return withSteps(pattern, lastSteps(pattern, energy), barBeats(pattern));
}
