import { DRUM_NOTES, INSTRUMENTS } from '@domain/accompaniment/instrument';
import { CLICK_PITCH } from '@application/ports/audio-engine';
import { range } from '@domain/numbers';
import type { Pitch, Seconds } from '@domain/units';
import type { SoundId } from '@infrastructure/audio/sample';

export interface Recipe {
	readonly drums: boolean;
	readonly pitches: readonly Pitch[];
	/** The most to keep. A sample that dies away sooner is cut sooner. */
	readonly seconds: Seconds;
	/** The sample starts where the sound first reaches this share of its peak. */
	readonly onset: number;
	readonly fadeIn: Seconds;
	/** Keep it exact in binary, because a phone rounds a loop point down to a whole frame. */
	readonly loopStart?: Seconds;
	/** Slows a quick decay, so that a held chord can still be heard at the end of its bar. */
	readonly compressed?: boolean;
}

/** Five semitones apart, no note is more than two from a sample. */
function spread(lowest: Pitch, highest: Pitch, step = 5): Pitch[] {
	return range(0, (highest - lowest) / step + 1).map((index) => lowest + index * step);
}

function struck(pitches: readonly Pitch[], seconds: Seconds): Recipe {
	return { drums: false, pitches, seconds, onset: 0.1, fadeIn: 0.001 };
}

function sustained(pitches: readonly Pitch[], seconds: Seconds): Recipe {
	return { ...struck(pitches, seconds), loopStart: 0.5 };
}

function kit(notes: Readonly<Record<string, Pitch>>, seconds: Seconds): Recipe {
	const pitches = Object.values(notes).sort((a, b) => a - b);
	return { drums: true, pitches, seconds, onset: 0.1, fadeIn: 0.0003 };
}

export const RECIPES: Readonly<Record<SoundId, Recipe>> = {
	piano: { ...struck(spread(31, 95, 4), 4), compressed: true },
	electric_piano: struck(spread(42, 87), 4),
	vibes: struck(spread(46, 88, 7), 2.4),
	organ: sustained(spread(42, 87), 1.8),
	nylon_guitar: { ...struck(spread(42, 82), 3.2), compressed: true },
	steel_guitar: { ...struck(spread(42, 82), 3.2), compressed: true },
	clean_guitar: struck(spread(42, 82), 3.2),
	muted_guitar: struck(spread(42, 82), 0.8),
	driven_guitar: { ...sustained(spread(42, 82), 2.5), loopStart: 1.5 },
	upright_bass: struck(spread(30, 60), 3.6),
	electric_bass: struck(spread(30, 60), 4),
	synth_bass: struck(spread(30, 60), 3.6),
	// These three swell slowly. Starting them part of the way up keeps them on the beat.
	strings: { ...sustained(spread(37, 87), 2.6), onset: 0.25, fadeIn: 0.03 },
	flute: { ...sustained(spread(42, 97), 1.7), onset: 0.5, fadeIn: 0.006 },
	pad: { ...sustained(spread(40, 82, 7), 3), onset: 0.35, fadeIn: 0.05 },
	standard_kit: kit(DRUM_NOTES, 2.2),
	machine_kit: kit(DRUM_NOTES, 1.8),
	brush_kit: kit(DRUM_NOTES, 2.2),
	click: kit(CLICK_PITCH, 0.12),
};

export function programOf(sound: SoundId): number {
	return INSTRUMENTS[sound === 'click' ? 'standard_kit' : sound].program;
}
