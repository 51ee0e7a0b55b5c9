import fc from 'fast-check';
import { expect, it } from 'vitest';
import { keyFields, plainSong } from '@/dev/plain-song';
import { laneOf } from '@/test/support/song-text';
import { songIn } from '@/test/support/songs';
import { ALL_KEYS } from '@/test/support/theory';
import { readSongSheet, sheetDraft } from '@domain/song/sheet/sheet-as-song';
import { writeSheet } from '@domain/song/sheet/write-sheet';
import { tidyLine } from '@domain/song/title';
import { TIME_SIGS } from '@domain/theory/meter';
import { QUALITIES } from '@domain/theory/quality';

it('writes a sheet that is pleasant to read', () => {
	const text =
		'[Verse]\nG | D/F# | Em7 / / C | G | - | Am D\nKettle on the sill\nSing: A D E\n[Chorus]\nC | N.C.';
	expect(writeSheet(songIn('G', text, { title: 'Kettle Song' }))).toBe(`Kettle Song
Key: G major · Tempo: 100 BPM · Time: 4/4

[Verse]
| G | D/F# | Em7 / / C | G |
| / | Am D |
Kettle on the sill
Sing: A D E

[Chorus]
| C | N.C. |
`);
});

const PIECES = [
	...'A Am C G7 F#m I do la Do Re H a 1 4 5 x2 (x2) % | |: :| / - : " [ ] [G] (G) { } # > * N.C. 3/4'.split(
		' ',
	),
	...'Chorus Verse Intro Repeat Chords Key: Capo Title: Sing: Tuning: Strumming D DU 320003 e|--0--| BPM'.split(
		' ',
	),
	...'{soc} {sot} {eot} [ch] kettle on the sill again twice é 歌 🎸'.split(' '),
];
const line = fc
	.tuple(
		fc.array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 4 }),
		fc.constantFrom(' ', ' ', ''),
	)
	.map(([pieces, gap]) => tidyLine([...pieces.join(gap)].slice(0, 30).join('')));
const words = fc
	.array(fc.tuple(line, fc.constantFrom('\n', '\n', '\n\n')), { maxLength: 4 })
	.map((lines) => lines.flat().join('').trim());
const note = fc.integer({ min: 0, max: 11 });
const chord = fc.record({
	root: note,
	quality: fc.constantFrom(...QUALITIES.map(({ name }) => name)),
	bass: fc.option(note, { freq: 2 }),
});
const entry = fc.record({
	chord: fc.option(chord),
	beats: fc.constantFrom(0.5, 1, 1.5, 2, 3, 4, 4, 6, 8),
});

const songs = fc
	.record({
		chart: fc.array(entry, { minLength: 1, maxLength: 24, size: 'max' }),
		key: fc.constantFrom(...ALL_KEYS),
		timeSig: fc.constantFrom(...TIME_SIGS),
		tempo: fc.integer({ min: 40, max: 240 }),
		title: line,
		parts: fc.array(fc.record({ name: line, words }), { maxLength: 4 }),
	})
	.map(({ chart, key, parts, ...fields }) => {
		const { bars } = plainSong(chart, fields);
		const some = parts.slice(0, bars);
		const sections = some.map((part, index) => ({
			...part,
			bars: Math.floor((bars + index) / some.length),
		}));
		return plainSong(chart, { ...fields, ...keyFields(key), sections });
	});

const essence = (song) => ({
	facts: [song.title, song.keyRoot, song.scaleType, song.tempo, song.timeSig],
	lane: laneOf(song),
	sections: song.sections.map(({ name, fromBar, toBar, words }) => [name, fromBar, toBar, words]),
});

it('pastes back as the same song, whatever its words and names look like', () => {
	fc.assert(
		fc.property(songs, (song) => {
			const text = writeSheet(song);
			const { sheet } = readSongSheet(text);
			expect(sheet.message, text).toBeUndefined();
			expect(essence(plainSong([], sheetDraft(sheet.value, ''))), text).toEqual(
				essence(song),
			);
		}),
		{ seed: 15, numRuns: 300 },
	);
});
