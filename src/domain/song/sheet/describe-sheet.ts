import { sum } from '../../numbers';
import { keyName } from '../../theory/key';
import { capitalised, counted } from '../../wording';
import type { SheetLine } from './lines/sheet-line';
import type { ChordSheet } from './read-sheet';
import type { SongChordSheet } from './sheet-as-song';

export function sheetBars({ sections }: ChordSheet): number {
	return sum(sections.map(({ bars, times }) => bars.length * times));
}

/** "12 bars in G major" */
export function describeLengthAndKey(sheet: ChordSheet): string {
	return `${counted(sheetBars(sheet), 'bar')} in ${keyName(sheet.key)}`;
}

/** "Kettle Song · 3/4 · 84 BPM". Empty for a sheet that goes into an existing song. */
export function describeNewSong(sheet: ChordSheet | SongChordSheet): string {
	if (!('tempo' in sheet)) return '';
	return [sheet.title, sheet.timeSig, `${sheet.tempo} BPM`].filter(Boolean).join(' · ');
}

/** "Heading, chords", "Key, capo" or "Skipped: tablature". */
export function describeLine({
	heading,
	endsSection,
	chords,
	words,
	times,
	facts,
	skipped,
}: SheetLine): string {
	const kinds = [
		heading && 'heading',
		endsSection && 'end of section',
		...Object.keys(facts ?? {}).map((fact) => (fact === 'timeSig' ? 'time' : fact)),
		chords && 'chords',
		words && 'words',
		times && 'repeat',
	].filter(Boolean);
	if (kinds.length > 0) return capitalised(kinds.join(', '));
	return skipped ? `Skipped: ${skipped}` : 'Not read';
}

/** "2 lines of words, 6 skipped". Empty where every line is chords or a heading. */
export function describeOtherLines(lines: readonly SheetLine[]): string {
	const sung = lines.filter(({ words }) => words).length;
	const left = lines.filter(({ skipped }) => skipped).length;
	if (sung === 0) return left > 0 ? `${counted(left, 'line')} skipped` : '';
	return `${counted(sung, 'line')} of words${left > 0 ? `, ${left} skipped` : ''}`;
}
