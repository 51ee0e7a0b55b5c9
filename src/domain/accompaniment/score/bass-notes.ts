import { endOf } from '../../song/song';
import { sameChord } from '../../theory/chord';
import type { Beats, Pitch } from '../../units';
import type { PitchedStep } from '../patterns/pattern';
import { withoutOverlaps, type PlayedNote } from '../played-note';
import { degreesOf } from './chord-degrees';
import { hitsOf } from './hits';
import { noteOf } from './placed-steps';
import { BASS_REGISTER, foldInto, nearestTo } from './registers';
import type { Segment, SegmentInContext } from './segments';

/** An approach leads into a change that is this near, or that no other note comes before. */
const APPROACH_REACH: Beats = 1;

function unshiftedPitch(
	step: PitchedStep,
	{ chord, bassNote }: Segment,
	target: Segment | null,
): Pitch {
	const degrees = degreesOf(chord.quality);
	const root = nearestTo(bassNote, chord.root);
	const fifth = chord.bass === null ? root + degrees.fifth : bassNote;
	switch (step.kind) {
		case 'root':
		case 'chord':
			return bassNote;
		case 'fifth':
			return fifth;
		case 'sixth':
		case 'seventh':
			return root + degrees[step.kind];
		case 'approach':
			return target ? target.bassNote - 1 : fifth;
		case 'chordTone': {
			const { core } = degrees;
			return root + core[step.n % core.length] + 12 * Math.floor(step.n / core.length);
		}
	}
}

export function bassNotes(context: SegmentInContext): PlayedNote[] {
	const { segment, next } = context;
	const coming = next && !sameChord(next.chord, segment.chord) ? next : null;
	const hits = hitsOf('bass', context);
	const notes: PlayedNote[] = [];
	for (const hit of hits) {
		const { step } = hit;
		const leadsOn =
			hit === hits[hits.length - 1] || endOf(segment) - hit.startBeat <= APPROACH_REACH;
		const pitch =
			hit === hits[0] && step.kind !== 'root'
				? segment.bassNote
				: unshiftedPitch(step, segment, leadsOn ? coming : null) + 12 * (step.octave ?? 0);
		notes.push(noteOf(hit, foldInto(BASS_REGISTER, pitch)));
	}
	return withoutOverlaps(notes);
}
