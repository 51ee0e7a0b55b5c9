import type { PackedFill } from '@domain/accompaniment/patterns/packed-pattern';
import { readRow } from './grid-row';
import { readHits } from './read-hits';
import { fieldsOf, pack, timingOf } from './read-pattern';

export const FILLS_OPENING = 'fills,';

const SETTINGS = /^fills, (?<timeSig>[\d/]+)(, swung (?<swing>\w+))?$/;

/** Reads a settings line, then a grid in which each bar is one fill. */
export function readFills(lines: readonly string[], genre: string): PackedFill[] {
	const [settingsLine, ...gridLines] = lines;
	const timing = timingOf(fieldsOf(settingsLine, SETTINGS, 'fills, 4/4, swung eighths'));
	const rows = gridLines.map(readRow);
	if (new Set(rows.map(({ bars }) => bars.length)).size !== 1) {
		throw new Error('every row needs a bar for each fill');
	}
	return rows[0].bars.map((_, bar) => {
		const ownRows = rows.map(({ label, bars }) => ({ label, bars: [bars[bar]] }));
		return {
			id: [genre, timing.timeSig, timing.swing ?? 'straight', bar + 1].join(' '),
			genre,
			...timing,
			...pack(readHits('drums', ownRows, timing)),
		};
	});
}
