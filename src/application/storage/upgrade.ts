import { NORMAL_LEVELS } from '@domain/song/song';
import type { JsonObject } from './json';
import { rows, text, timestamp } from './table';

const isFormat1Takes = rows<[id: string, createdAt: number]>(text, timestamp);

/** Brings a song from an earlier release to today's format. It is checked afterwards, like any other. */
export function upgraded(stored: JsonObject): JsonObject {
	if (stored.format !== 1) return stored;
	const { takes } = stored;
	return {
		...stored,
		format: 2,
		levels: NORMAL_LEVELS,
		melodyInstrument: 'flute',
		capo: 0,
		keyHintDismissed: false,
		sections: [],
		takes: isFormat1Takes(takes) ? takes.map((take) => [...take, 0]) : takes,
		addedBars: [],
		tiedIds: [],
	};
}
