import { INSTRUMENTS, type InstrumentId } from '@domain/accompaniment/instrument';
import type { PackedPattern, PackedSteps } from '@domain/accompaniment/patterns/packed-pattern';
import { clamp } from '@domain/numbers';
import { PARTS } from '@domain/song/song';
import { METERS, TIME_SIGS } from '@domain/theory/meter';
import { readRow, repeatRow, type Timing } from './grid-row';
import { oneOf } from './notation';
import { readHits, type Hit } from './read-hits';

const TITLE = /^\[(?<id>[a-z0-9-]+)\] (?<name>.+)$/;
const SETTINGS =
	/^(?<part>\w+), (?<instrument>\w+), (?<timeSig>[\d/]+)(, swung (?<swing>\w+))?(, (?<power>power))?(, level (?<level>\d+)%)?$/;

export function fieldsOf(line: string, form: RegExp, example: string): Record<string, string> {
	const fields = form.exec(line)?.groups;
	if (!fields) throw new Error(`"${line}" should read like "${example}"`);
	return fields;
}

export function timingOf({ timeSig, swing }: Record<string, string>): Timing {
	return {
		timeSig: oneOf(timeSig, TIME_SIGS),
		swing: swing ? oneOf(swing, ['eighths', 'sixteenths'] as const) : null,
	};
}

export function pack(hits: readonly Hit[], level = 100): PackedSteps {
	if (hits.length === 0) throw new Error('it plays nothing');
	const sounds = new Map(hits.map(({ sound }) => [JSON.stringify(sound), sound]));
	const soundKeys = [...sounds.keys()];
	return {
		sounds: [...sounds.values()],
		steps: hits.map((hit) => [
			hit.startTick,
			hit.lengthTicks,
			clamp(Math.round((hit.velocity * level) / 100), 1, 127),
			soundKeys.indexOf(JSON.stringify(hit.sound)),
		]),
	};
}

/** Reads one pattern: its title line, its settings line, then its grid. */
export function readPattern(lines: readonly string[], genre: string): PackedPattern {
	const [titleLine, settingsLine = '', ...gridLines] = lines;
	const { id, name } = fieldsOf(titleLine, TITLE, '[pop-drums-backbeat] Backbeat');
	const settings = fieldsOf(
		settingsLine,
		SETTINGS,
		'drums, standard_kit, 4/4, swung eighths, level 90%',
	);
	const part = oneOf(settings.part, PARTS);
	const timing = timingOf(settings);
	const rows = gridLines.map(readRow);
	const barCount = Math.max(...rows.map((row) => row.bars.length));
	const hits = readHits(
		part,
		rows.map((row) => repeatRow(row, barCount)),
		timing,
	);
	return {
		id,
		name,
		genre,
		part,
		...timing,
		instrument: oneOf(settings.instrument, Object.keys(INSTRUMENTS) as InstrumentId[]),
		power: settings.power ? true : undefined,
		lengthBeats: barCount * METERS[timing.timeSig].barBeats,
		...pack(hits, Number(settings.level ?? 100)),
	};
}
