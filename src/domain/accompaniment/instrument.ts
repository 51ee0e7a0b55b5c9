interface Instrument {
	readonly name: string;
	/** The General MIDI program, or the kit's number on the drum channel, counted from 0. */
	readonly program: number;
}

export const INSTRUMENTS = {
	piano: { name: 'Piano', program: 0 },
	electric_piano: { name: 'Electric piano', program: 4 },
	vibes: { name: 'Vibraphone', program: 11 },
	organ: { name: 'Organ', program: 16 },
	nylon_guitar: { name: 'Nylon guitar', program: 24 },
	steel_guitar: { name: 'Acoustic guitar', program: 25 },
	clean_guitar: { name: 'Electric guitar', program: 27 },
	muted_guitar: { name: 'Muted guitar', program: 28 },
	driven_guitar: { name: 'Overdriven guitar', program: 29 },
	upright_bass: { name: 'Upright bass', program: 32 },
	electric_bass: { name: 'Electric bass', program: 33 },
	synth_bass: { name: 'Synth bass', program: 38 },
	strings: { name: 'Strings', program: 48 },
	flute: { name: 'Flute', program: 73 },
	pad: { name: 'Warm pad', program: 89 },
	standard_kit: { name: 'Drum kit', program: 0 },
	machine_kit: { name: 'Drum machine', program: 25 },
	brush_kit: { name: 'Brushes', program: 40 },
} as const satisfies Record<string, Instrument>;

export type InstrumentId = keyof typeof INSTRUMENTS;

/** The General MIDI percussion notes that every kit has a sample for. */
export const DRUM_NOTES = {
	kick: 36,
	rim: 37,
	snare: 38,
	/** A slap on the brush kit. */
	clap: 39,
	/** A swirl on the brush kit. */
	snare2: 40,
	floorTom: 43,
	lowTom: 45,
	highTom: 48,
	hat: 42,
	pedalHat: 44,
	openHat: 46,
	crash: 49,
	ride: 51,
	rideBell: 53,
	tambourine: 54,
	cowbell: 56,
	highBongo: 60,
	lowBongo: 61,
	mutedConga: 62,
	highConga: 63,
	lowConga: 64,
	cabasa: 69,
	maracas: 70,
	claves: 75,
} as const;
