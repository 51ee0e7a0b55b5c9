import { success, type Result } from '../../result';
import type { Chord } from '../../theory/chord';
import type { Beats } from '../../units';
import { writeChart } from '../edits/chord-edits';
import { setWords } from '../sections/heading-edits';
import { laySections } from '../sections/lay-sections';
import { sectionAt } from '../sections/sections';
import { separateUnlike } from '../sections/separate';
import { barAt, barBeats, keyOf, MAX_BARS, type NewId, type Song } from '../song';
import { chartOfSheet, readSheet, type ChordSheet, type SheetReading } from './read-sheet';
import type { SheetChoices } from './sheet-choices';
import { sectionDrafts } from './sheet-sections';

/** Reads a sheet to be written into a song from a beat on, keeping its bar lines on the song's. */
export function readSheetAt(
	song: Pick<Song, 'keyRoot' | 'scaleType' | 'timeSig'>,
	startBeat: Beats,
	text: string,
	choices: SheetChoices = {},
): SheetReading {
	const bar = barAt(song, startBeat);
	const target = {
		keyOn: () => keyOf(song),
		timeSig: song.timeSig,
		maxBars: MAX_BARS - bar,
		firstBarBeats: (bar + 1) * barBeats(song) - startBeat,
	};
	const reading = readSheet(text, () => target, choices);
	if (!reading.sheet.ok || !reading.lines.some(({ facts }) => facts)) return reading;
	const { value } = reading.sheet;
	const notice =
		'Only chords, headings and words are taken. The song keeps its title, key, tempo and time signature.';
	return { ...reading, sheet: success({ ...value, notices: [notice, ...value.notices] }) };
}

/** Writes a sheet's chords, headings and words over a song from a beat on. */
export function pasteSheet(
	song: Song,
	startBeat: Beats,
	sheet: ChordSheet,
	newId: NewId,
): Result<Song> {
	const written = writeChart(song, startBeat, chartOfSheet(sheet), newId);
	if (!written.ok) return written;
	const bar = barAt(song, startBeat);
	const [first, ...later] = sheet.sections;
	// Bars under no heading stay in the section that they land in, which gains their words.
	const staysPut = !first.isHeaded && song.sections.length > 0;
	const laid = laySections(
		written.value,
		staysPut ? bar + first.bars.length : bar,
		sectionDrafts(staysPut ? later : sheet.sections),
		newId,
	);
	const pasted = separateUnlike(laid, newId);
	const host = staysPut ? sectionAt(pasted, bar) : null;
	return host && !host.words.includes(first.words)
		? setWords(pasted, host, `${host.words}\n${first.words}`)
		: success(pasted);
}

/** The chord of text that is one chord and no more. It goes into the block, however long that is. */
export function onlyChord({ sections: [first, ...later] }: ChordSheet): Chord | null {
	const [entry, ...others] = first.bars.flat();
	return later.length + others.length > 0 || first.isHeaded || first.words ? null : entry.chord;
}
