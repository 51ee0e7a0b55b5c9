import { readFileSync } from 'node:fs';
import { chartOfSheet } from '@domain/song/sheet/read-sheet';
import { readSongSheet } from '@domain/song/sheet/sheet-as-song';
import { isPlainLoop, playedSections } from '@domain/song/sheet/sheet-sections';
import { METERS } from '@domain/theory/meter';
import { chordSymbol } from '@domain/theory/naming/spelling';

export const sheetNamed = (name) => readFileSync(`test/fixtures/sheets/${name}.txt`, 'utf8');

/** "Verse: C G:2 F:2; Chorus: Am", with beats where a chord does not last a bar. Or the refusal. */
export function pasted(text, choices = {}) {
	const { sheet } = readSongSheet(text, choices);
	if (!sheet.ok) return sheet.message;
	const { key, timeSig, sections } = sheet.value;
	const name = ({ chord, beats }) =>
		(chord ? chordSymbol(chord, key) : '-') +
		(beats === METERS[timeSig].barBeats ? '' : `:${beats}`);
	const isLoop = isPlainLoop(sections);
	return playedSections(sections)
		.map((section) => {
			const chords = chartOfSheet({ sections: [{ ...section, times: 1 }] }).map(name);
			return (isLoop ? '' : `${section.name}: `) + chords.join(' ');
		})
		.join('; ');
}
