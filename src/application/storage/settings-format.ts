import { z } from 'zod/v3';
import {
	ACCENTS,
	DEFAULT_SETTINGS as DEFAULTS,
	EXPORT_FORMATS,
	MAX_RECORDING_DELAY_MS,
	OWN_INSTRUMENTS,
	QUANTIZE_GRIDS,
	THEMES,
	type Settings,
} from '@domain/settings';
import { parseObject } from './json';
import { timestamp } from './table';

const SETTINGS_FORMAT = 1;

const storedSettings = z.object({
	metronome: z.boolean().catch(DEFAULTS.metronome),
	quantize: z.enum(QUANTIZE_GRIDS).catch(DEFAULTS.quantize),
	volume: z.number().min(0).max(1).catch(DEFAULTS.volume),
	recordingDelayMs: z
		.number()
		.min(0)
		.max(MAX_RECORDING_DELAY_MS)
		.catch(DEFAULTS.recordingDelayMs),
	ownInstrument: z.enum(OWN_INSTRUMENTS).catch(DEFAULTS.ownInstrument),
	theme: z.enum(THEMES).catch(DEFAULTS.theme),
	accent: z.enum(ACCENTS).catch(DEFAULTS.accent),
	exportFormat: z.enum(EXPORT_FORMATS).catch(DEFAULTS.exportFormat),
	lastBackupAt: z.number().refine(timestamp).nullable().catch(DEFAULTS.lastBackupAt),
});

/** A missing or invalid setting takes its default, and the others stand. */
export function decodeSettings(json: string | null): Settings {
	return storedSettings.parse(parseObject(json));
}

/** Lays changes over what is stored, so that a newer release's settings survive. */
export function encodeSettings(changes: Partial<Settings>, storedJson: string | null): string {
	return JSON.stringify({ format: SETTINGS_FORMAT, ...parseObject(storedJson), ...changes });
}
