import { FRETTED_INSTRUMENTS } from './fingering/fingering';
import type { Timestamp } from './units';

export const QUANTIZE_GRIDS = ['1/8', '1/16', 'off'] as const;
export type Quantize = (typeof QUANTIZE_GRIDS)[number];

export const THEMES = ['system', 'light', 'dark'] as const;
export type ThemeChoice = (typeof THEMES)[number];

export const ACCENTS = ['blue', 'teal', 'green', 'amber', 'rose', 'violet'] as const;
export type Accent = (typeof ACCENTS)[number];

export const OWN_INSTRUMENTS = ['keys', ...FRETTED_INSTRUMENTS] as const;
export type OwnInstrument = (typeof OWN_INSTRUMENTS)[number];

export const EXPORT_FORMATS = ['audio', 'midi', 'sheet', 'song'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MAX_RECORDING_DELAY_MS = 500;

export interface Settings {
	readonly metronome: boolean;
	readonly quantize: Quantize;
	/** From 0 to 1. */
	readonly volume: number;
	/** How late the player hears the band, as on wireless headphones. Taps move back by this. */
	readonly recordingDelayMs: number;
	/** What the user plays along on. Chords are pictured on it. */
	readonly ownInstrument: OwnInstrument;
	readonly theme: ThemeChoice;
	readonly accent: Accent;
	/** The last that was chosen. */
	readonly exportFormat: ExportFormat;
	readonly lastBackupAt: Timestamp | null;
}

export const DEFAULT_SETTINGS: Settings = {
	metronome: false,
	quantize: '1/16',
	volume: 0.8,
	recordingDelayMs: 0,
	ownInstrument: 'keys',
	theme: 'system',
	accent: 'blue',
	exportFormat: 'audio',
	lastBackupAt: null,
};
