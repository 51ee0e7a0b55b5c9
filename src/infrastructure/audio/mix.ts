import type { Channel } from '@application/ports/audio-engine';
import { DRUM_NOTES } from '@domain/accompaniment/instrument';
import { gainOf } from '@domain/audio/waveform';
import type { MelodyInstrument } from '@domain/song/song';
import type { Pitch, Seconds } from '@domain/units';
import type { SampledNote, SoundId } from './sample';

interface MixSetting {
	/** At 0, a note of velocity 100 measures -23 LUFS. */
	readonly decibels: number;
	/** How long a note takes to fade once it is let go. Drums have none: they ring out. */
	readonly release: Seconds | null;
}

export const MIX: Readonly<Record<SoundId, MixSetting>> = {
	piano: { decibels: -3.5, release: 0.12 },
	electric_piano: { decibels: -2.5, release: 0.1 },
	vibes: { decibels: -2, release: 0.25 },
	organ: { decibels: -5, release: 0.04 },
	nylon_guitar: { decibels: -3.5, release: 0.1 },
	steel_guitar: { decibels: -4, release: 0.1 },
	clean_guitar: { decibels: -2.5, release: 0.06 },
	muted_guitar: { decibels: -2, release: 0.04 },
	driven_guitar: { decibels: -7.5, release: 0.05 },
	upright_bass: { decibels: 1, release: 0.07 },
	electric_bass: { decibels: 0, release: 0.05 },
	synth_bass: { decibels: 0, release: 0.04 },
	strings: { decibels: -6, release: 0.25 },
	flute: { decibels: 4.5, release: 0.08 },
	pad: { decibels: -5.5, release: 0.3 },
	standard_kit: { decibels: 0.5, release: null },
	machine_kit: { decibels: -0.5, release: null },
	brush_kit: { decibels: 0, release: null },
	click: { decibels: -6, release: null },
};

/** An instrument is played louder as the tune, where one note must stand out over its own chords. */
const TUNE_DECIBELS: Readonly<Partial<Record<SoundId, number>>> = {
	flute: MIX.flute.decibels,
	piano: 7.5,
	electric_piano: 6,
	vibes: 7,
	steel_guitar: 7,
	clean_guitar: 6,
} satisfies Record<MelodyInstrument, number>;

const { kick, hat, pedalHat, openHat, ride, cabasa, maracas, tambourine, claves } = DRUM_NOTES;

/** Decibels for the drums that sit oddly in their kit as it was recorded. */
const DRUM_TRIMS: Readonly<Partial<Record<SoundId, Record<Pitch, number>>>> = {
	standard_kit: { [hat]: 2, [ride]: 4, [cabasa]: -2, [maracas]: -2 },
	machine_kit: { [kick]: 2, [hat]: -6, [pedalHat]: -9, [openHat]: -10, [ride]: -8 },
	brush_kit: {
		[hat]: 5,
		[pedalHat]: 4,
		[openHat]: 4,
		[ride]: -3,
		[cabasa]: -6,
		[maracas]: -6,
		[tambourine]: -4,
		[claves]: -4,
	},
};

/** A little gentler than General MIDI's square law, so ghost notes carry on a phone's speaker. */
const VELOCITY_CURVE = 1.5;

export function isTune(channel: Channel): boolean {
	return channel === 'melody' || channel === 'live';
}

export function noteGain({ channel, sound, pitch, velocity }: SampledNote): number {
	const inBand = MIX[sound].decibels + (DRUM_TRIMS[sound]?.[pitch] ?? 0);
	const decibels = isTune(channel) ? (TUNE_DECIBELS[sound] ?? inBand) : inBand;
	return gainOf(decibels) * (velocity / 100) ** VELOCITY_CURVE;
}
