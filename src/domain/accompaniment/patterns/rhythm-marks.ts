import { range } from '../../numbers';
import type { Pitch } from '../../units';
import { previewBeats } from '../auditions/band-preview';
import { DRUM_NOTES } from '../instrument';
import type { Pattern, PatternStep } from './pattern';

/** How many heights a picture of a rhythm has. */
export const RHYTHM_LANES = 3;

/** A step is drawn faint when it is softer than this share of the pattern's hardest. */
const FAINT_BELOW = 0.6;

const LOW_DRUMS = pitchesOf('kick', 'floorTom', 'lowConga');
const HIGH_DRUMS = pitchesOf(
	'hat',
	'pedalHat',
	'openHat',
	'crash',
	'ride',
	'rideBell',
	'tambourine',
	'cowbell',
	'cabasa',
	'maracas',
);

/** One stroke in the picture of a pattern's rhythm. */
export interface RhythmMark {
	/** Where it starts and how long it lasts, as shares of the picture's width. */
	readonly start: number;
	readonly length: number;
	/** From 0 for the lowest sounds. A whole chord has none: it stands across them all. */
	readonly lane: number | null;
	readonly isFaint: boolean;
}

function pitchesOf(...drums: (keyof typeof DRUM_NOTES)[]): Pitch[] {
	return drums.map((drum) => DRUM_NOTES[drum]);
}

function laneOf(step: PatternStep): number | null {
	switch (step.kind) {
		case 'drum':
			if (LOW_DRUMS.includes(step.note)) return 0;
			return HIGH_DRUMS.includes(step.note) ? 2 : 1;
		case 'chord':
			return null;
		case 'chordTone':
			return Math.min(step.n, RHYTHM_LANES - 1);
		case 'root':
			return (step.octave ?? 0) > 0 ? 2 : 0;
		default:
			return 1;
	}
}

/** The two bars that a preview plays, so that every picture has the same scale. */
export function rhythmMarks({ steps, lengthBeats, timeSig }: Pattern): RhythmMark[] {
	const beats = previewBeats(timeSig);
	const hardest = Math.max(...steps.map((step) => step.velocity));
	return range(0, beats / lengthBeats).flatMap((round) =>
		steps.map((step) => {
			const startBeat = round * lengthBeats + step.beatOffset;
			return {
				start: startBeat / beats,
				length: Math.min(step.lengthBeats, beats - startBeat) / beats,
				lane: laneOf(step),
				isFaint: step.velocity < hardest * FAINT_BELOW,
			};
		}),
	);
}
