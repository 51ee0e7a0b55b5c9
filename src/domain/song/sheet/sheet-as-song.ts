import { clamp } from '../../numbers';
import { success } from '../../result';
import { keyName, transposeKey, type Key } from '../../theory/key';
import { TIME_SIGS } from '../../theory/meter';
import type { Bpm } from '../../units';
import type { SongDraft } from '../create-song';
import { DEFAULT_TEMPO, MAX_BARS, MAX_CAPO, MAX_TEMPO, MAX_TITLE_LENGTH, MIN_TEMPO } from '../song';
import { raisedSection, writtenKey } from './capo';
import { looksOf } from './lines/chord-looks';
import type { SheetLine, SongFacts } from './lines/sheet-line';
import {
	chartOfSheet,
	readSheet,
	type ChordSheet,
	type SheetReading,
	type SheetTarget,
} from './read-sheet';
import type { SheetChoices } from './sheet-choices';
import { sectionDrafts, shortened } from './sheet-sections';

const C_MAJOR: Key = { root: 0, scale: 'major' };
const A_MINOR: Key = { root: 9, scale: 'minor' };

export interface SongChordSheet extends ChordSheet {
	readonly title: string | null;
	readonly tempo: Bpm;
	readonly capo: { readonly fret: number; readonly written: Key; readonly sounding: Key } | null;
}

/** Reads a sheet as a new song, with the title, key, tempo and time signature that it gives. */
export function readSongSheet(
	text: string,
	choices: SheetChoices = {},
): SheetReading<SongChordSheet> {
	const { lines, isLoose, sheet } = readSheet(text, targetOf, choices);
	if (!sheet.ok) return { lines, isLoose, sheet };
	const facts = factsIn(lines);
	const { timeSig, key } = sheet.value;
	const notices = [...sheet.value.notices];

	const isNumbered = degreesIn(lines).length > 0;
	const fret = isNumbered || (facts.capo ?? 0) > MAX_CAPO ? 0 : (facts.capo ?? 0);
	const written = (!isNumbered && writtenKey(chartOfSheet(sheet.value), facts.key, fret)) || key;
	const sounding = transposeKey(written, fret);
	const tempo = clamp(facts.tempo ?? DEFAULT_TEMPO, MIN_TEMPO, MAX_TEMPO);
	if (isNumbered && !facts.key)
		notices.push(
			`The numbers are read in ${keyName(written)}. For another key, add a line like “Key: G”.`,
		);
	if ((facts.tempo ?? tempo) !== tempo)
		notices.push(`${facts.tempo} BPM is out of reach, so the tempo is ${tempo}.`);
	if ((facts.timeSig ?? timeSig) !== timeSig)
		notices.push(`A song cannot be in ${facts.timeSig}, so it is read in ${timeSig}.`);

	const value = {
		...sheet.value,
		sections: choices.soundsWithCapo
			? sheet.value.sections.map((section) => raisedSection(section, fret))
			: sheet.value.sections,
		title: facts.title ? shortened(facts.title, MAX_TITLE_LENGTH, notices) : null,
		key: choices.soundsWithCapo ? sounding : written,
		capo: fret > 0 ? { fret, written, sounding } : null,
	};
	return {
		lines,
		isLoose,
		sheet: success({
			...value,
			tempo,
			notices: [...notices, ...changeNotices(lines, facts)],
		}),
	};
}

export function sheetDraft(sheet: SongChordSheet, untitled: string): Omit<SongDraft, 'band'> {
	const { title, key, tempo, timeSig, sections, capo } = sheet;
	return {
		title: title ?? untitled,
		keyRoot: key.root,
		scaleType: key.scale,
		tempo,
		timeSig,
		capo: capo?.sounding.root === key.root ? capo.fret : 0,
		chart: chartOfSheet(sheet),
		sections: sectionDrafts(sections),
	};
}

/** Where a sheet says a thing twice, the first counts. */
function factsIn(lines: readonly SheetLine[]): SongFacts {
	return lines.reduce((found, { facts }) => (facts ? { ...facts, ...found } : found), {});
}

function changeNotices(lines: readonly SheetLine[], first: SongFacts): string[] {
	const changed = lines.find(({ facts }) =>
		(['tempo', 'timeSig', 'capo'] as const).some(
			(fact) => (facts?.[fact] ?? first[fact]) !== first[fact],
		),
	);
	return changed
		? [
				`Line ${changed.number} is not followed: a song keeps one tempo, time signature and capo.`,
			]
		: [];
}

/** The numbers or numerals of a chart that has no chord names. */
function degreesIn(lines: readonly SheetLine[]): string[] {
	const looks = lines.flatMap(({ chords }) => (chords ? looksOf(chords) : []));
	const degrees = looks.filter(({ style }) => style === 'numbers' || style === 'numerals');
	return 2 * degrees.length > looks.filter(({ style }) => style).length
		? degrees.map(({ word }) => word)
		: [];
}

function targetOf(lines: readonly SheetLine[]): SheetTarget {
	const facts = factsIn(lines);
	const first =
		facts.key ??
		(degreesIn(lines).some((word) => /^(i(?![iv])|1(m(?!a)|-$|-7))/.test(word))
			? A_MINOR
			: C_MAJOR);
	const keyed = lines.filter((line) => line.facts?.key).reverse();
	return {
		keyOn: (line) => keyed.find(({ number }) => number <= line)?.facts?.key ?? first,
		timeSig: TIME_SIGS.find((timeSig) => timeSig === facts.timeSig) ?? '4/4',
		maxBars: MAX_BARS,
	};
}
