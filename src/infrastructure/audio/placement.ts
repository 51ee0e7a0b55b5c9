import { DRUM_NOTES } from '@domain/accompaniment/instrument';
import type { Track } from '@domain/song/song';
import type { Pitch } from '@domain/units';
import type { SampledNote, SoundId } from './sample';

export interface Placement {
	/** Whose level it follows. */
	readonly track: Track | null;
	/** From -1, the left, to 1. */
	readonly pan: number;
	readonly inRoom: boolean;
}

export const PLACEMENTS = {
	melody: { track: 'melody', pan: 0, inRoom: true },
	live: { track: null, pan: 0, inRoom: true },
	metronome: { track: null, pan: 0, inRoom: false },
	bass: { track: 'bass', pan: 0, inRoom: false },
	harmony: { track: 'harmony', pan: -0.26, inRoom: true },
	// They are mixed lower than guitars and strings, so they can go wider without tipping the band.
	pianos: { track: 'harmony', pan: -0.37, inRoom: true },
	drums: { track: 'drums', pan: 0, inRoom: true },
	cymbals: { track: 'drums', pan: 0.7, inRoom: true },
	percussion: { track: 'drums', pan: 0.55, inRoom: true },
} as const satisfies Record<string, Placement>;

const { kick, snare, snare2, rim, clap, floorTom, lowTom, highTom } = DRUM_NOTES;
const { hat, pedalHat, openHat, crash, ride, rideBell } = DRUM_NOTES;
const CENTRE_DRUMS: readonly Pitch[] = [kick, snare, snare2, rim, clap, floorTom, lowTom, highTom];
const CYMBALS: readonly Pitch[] = [hat, pedalHat, openHat, crash, ride, rideBell];
const PIANOS: readonly SoundId[] = ['piano', 'electric_piano'];

export function placementOf({ channel, sound, pitch }: SampledNote): Placement {
	if (channel === 'harmony' && PIANOS.includes(sound)) return PLACEMENTS.pianos;
	if (channel !== 'drums' || CENTRE_DRUMS.includes(pitch)) return PLACEMENTS[channel];
	return CYMBALS.includes(pitch) ? PLACEMENTS.cymbals : PLACEMENTS.percussion;
}
