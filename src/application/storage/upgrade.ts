import { NORMAL_LEVELS } from '@domain/song/song';
import type { JsonObject } from './json';

/** Brings a song from an earlier release to today's format. It is checked afterwards, like any other. */
export function upgraded(stored: JsonObject): JsonObject {
	if (stored.format !== 1) return stored;
	return {
		...stored,
		format: 2,
		levels: NORMAL_LEVELS,
		melodyInstrument: 'flute',
		keyHintDismissed: false,
		sections: [],
	};
}
