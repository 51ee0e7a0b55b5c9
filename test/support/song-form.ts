import { barCount } from '@domain/song/bar-range';
import { sectionChords } from '@domain/song/sections/likeness';
import { laneOf } from './song-text';
import { songOf } from './songs';

/** `formOf('Verse: C G', 'Chorus: F G', 'Verse')`. A bare name plays that section again. */
export function formOf(...lines) {
	const parts = lines.map((line) => line.split(': '));
	const sections = parts.map(([name, chords]) => {
		const repeats = chords ? undefined : parts.findIndex(([first]) => first === name);
		const text = chords ?? parts[repeats][1];
		return { name, repeats, text, bars: songOf(text).bars };
	});
	return songOf(sections.map(({ text }) => text).join('\n'), { sections });
}

/** The reverse of `formOf`, with every section's chords written out. */
export const linesOf = (song) =>
	song.sections.map((section) => {
		const alone = { ...song, bars: barCount(section), chords: sectionChords(song, section) };
		return `${section.name}: ${laneOf(alone)}`;
	});

/** A letter for each section, the same for those that are alike: "ABAB". */
export function lettersOf({ sections }) {
	const ids = [...new Set(sections.map(({ alikeId }) => alikeId))];
	return sections.map(({ alikeId }) => String.fromCharCode(65 + ids.indexOf(alikeId))).join('');
}
