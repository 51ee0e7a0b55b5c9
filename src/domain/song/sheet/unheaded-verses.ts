import { splitWords } from '../../theory/typing/chart-words';
import { nameFamily, type Stanza } from './stanzas';

const chordsOf = (lines: Stanza['chords']): string =>
	lines.flatMap(({ chords }) => splitWords(chords)).join(' ');

/**
 * Many sheets head only their chorus, so each later verse stands under that heading. It is known by
 * the first verse's chords, or where it has none, by its number of lines.
 */
export function partUnheadedVerses(stanzas: readonly Stanza[]): Stanza[] {
	const isOf = (family: string, { heading }: Stanza): boolean =>
		heading !== null && nameFamily(heading.name) === family;
	const verse = stanzas.find(
		({ heading, chords, words }) => !heading && chords.length > 0 && words.length > 0,
	);
	if (!verse || stanzas.some((stanza) => isOf('Verse', stanza))) return [...stanzas];

	let chorus: string | undefined;
	return stanzas.flatMap((stanza) => {
		if (!isOf('Chorus', stanza)) return stanza;
		const parts = partedFrom(stanza, verse);
		chorus ??= chordsOf(parts[0].chords);
		// A chorus that has only the verse's chords cannot be told from one.
		return chorus === '' ? stanza : parts;
	});
}

function partedFrom(stanza: Stanza, verse: Stanza): Stanza[] {
	const start = lastVerseStart(stanza, verse);
	if (start === undefined) return [stanza];
	const part = (heading: Stanza['heading'], holds: (line: number) => boolean): Stanza => ({
		heading,
		chords: stanza.chords.filter(({ number }) => holds(number)),
		words: stanza.words.filter(({ number }) => holds(number)),
	});
	const before = part(stanza.heading, (line) => line < start);
	return [...partedFrom(before, verse), part(null, (line) => line >= start)];
}

/** The line at which a verse that ends the stanza starts. */
function lastVerseStart({ chords, words }: Stanza, verse: Stanza): number | undefined {
	const lastChords = chords.at(-1)?.number;
	if (lastChords === undefined) return undefined;
	// The first words at or under the last chords are sung to them.
	const bare = words.filter(({ number }) => number >= lastChords).slice(1);
	const length = verse.words.length;
	if (length > 1 && bare.length > 0 && bare.length % length === 0)
		return bare.at(-length)?.number;

	const ending = chords.slice(-verse.chords.length);
	const isSung = words.filter(({ number }) => number >= ending[0].number).length === length;
	return isSung && chordsOf(ending) === chordsOf(verse.chords) ? ending[0].number : undefined;
}
