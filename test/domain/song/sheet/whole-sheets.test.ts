import { describe, expect, it } from 'vitest';
import { pasted, sheetNamed } from '@/test/support/sheets';
import { readSongSheet, sheetDraft } from '@domain/song/sheet/sheet-as-song';
import { keyName } from '@domain/theory/key';

const VERSE = 'G D/F# Em7 Cadd9 G D Am7 C G D/F# Em7 Cadd9 G D Am7 C';
const CHORUS = 'Chorus: C D G Em C D G G7 C D Bm Em Am7 D7 G G';
const JAZZ_A =
	'A: Fmaj7 Am7b5:2 D7b9:2 Gm7 C7#5#9 Am7:2 G#dim7:2 Gm7:2 C7:2 Fmaj7 Am7b5:2 D7b9:2 Gm7 C7#5#9 F6 F6';
const twice = (section) => [section, section];

const SHEETS = [
	[
		'chord-site',
		'Kettle Song, G major, 92, 4/4',
		[
			...twice('Intro: G D/F# Em7 Cadd9'),
			`Verse 1: ${VERSE}`,
			'Pre-Chorus: Am Bm C Dsus4 D',
			CHORUS,
			`Verse 2: ${VERSE}`,
			'Pre-Chorus: Am Bm C Dsus4 D',
			CHORUS,
			'Guitar Solo: Em C G D Em C Am7:2 Bm7:2 C:2 D:2',
			'Bridge: Em Bm C G Em Bm A7 D Eb F G G',
			`Verse 3: ${VERSE}`,
			CHORUS,
			'Outro: C D G Em C Cm G/B Am7 D7 G',
		],
	],
	[
		'chordpro',
		'Paper Boats, D major, 132, 3/4',
		[
			'Intro: D A Bm G',
			'Verse 1: D A/C# Bm Gmaj7 A7',
			'Chorus: G A D Bm Em7 A7 D',
			'Verse: D A/C# Bm Gmaj7 A7',
			'Chorus: G A D Bm Em7 A7 D',
		],
	],
	[
		'worship',
		'Lantern On The Hill, Bb major, 72, 4/4',
		[
			...twice('Intro: Bb Ebadd9 Gm7:2 F/A:2 Ebadd9'),
			'Verse 1: Bb Ebadd9 Gm7 Fsus4',
			'Chorus 1A: Eb Bb/D F Gm7 Eb F Bb',
			'Turnaround: Bb Eb:2 F:2 Bb Eb:2 F:2',
			'Verse 2: Bb Ebadd9 Gm7 Fsus4',
			'Chorus: Eb Bb/D F Gm7 Eb F Bb',
			...twice('Tag: Eb F Bb'),
		],
	],
	[
		'nashville',
		'Gravel Road, E major, 116, 4/4',
		[
			'Intro: E B C#m A',
			'V1: E E A E C#m B/D# E:2 A:2 B',
			'Ch: A B E:2 B/D#:2 C#m A B E:2 B/D#:2 C#m',
			'V2: E E A E C#m B/D# E:2 A:2 B',
			'Tag: F#m7 B E',
		],
	],
	[
		'jazz',
		'Late Tram (Medium Swing), F major, 100, 4/4',
		[JAZZ_A, 'B: Cm7 F7 Bbmaj7:8 Bm7b5 E7#9 Am7:2 D7:2 Gm7:2 C7:2', JAZZ_A],
	],
	[
		'chat',
		'that thing from last night 🎸, A minor, 100, 4/4',
		['Verse: Am F C G Am F C G', 'Chorus: F G C Am', 'quiet bit: Dm E7', 'Chorus: F G C Am'],
	],
	[
		'ukulele-club',
		'Deckchair Days, C major, 100, 4/4',
		['Intro: C F G7:2 F:2 C', 'Verse: C F G7 C', ...twice('Chorus: F C')],
	],
	[
		'german',
		'Der Kessel singt, D minor, 100, 4/4',
		['1. Strophe: Dm Bb F A7', 'Refrain: Gm Eb Bb/D B7 F#m C#7 Dm'],
	],
	['polish', 'Czajnik, C major, 100, 4/4', ['Verse: C Am Dm G7', 'Ref.: F G C Am F G C']],
	['russian', 'Чайник, E minor, 100, 4/4', ['Куплет 1: Em Am B7 Em', 'Припев: C D G B7']],
	[
		'spanish',
		'La tetera, G major, 100, 4/4',
		['Intro: G D Em C', 'Estrofa 1: G D/F# Em C', 'Estribillo: C D7 Bm Em Am C7 G Am C7 G'],
	],
	[
		'brazilian',
		'Chaleira, G major, 100, 4/4',
		[
			'Intro: Gmaj7 Cadd9 Gmaj7 Dsus4',
			'Primeira Parte: Gmaj7 Em9 Am7 D7b9 F#m7b5 B7#5 Em C#dim',
			...twice('Refrão: Cmaj7 D/C Bm7 Em'),
		],
	],
	[
		'japanese',
		'やかんの歌, C major, 128, 4/4',
		[
			'イントロ: Fmaj7 G7 Em7 Am',
			'Aメロ: C G/B Am7 C/G',
			...twice('サビ: Fmaj7:2 G:2 F#m7b5:2 Bb:2 C -'),
		],
	],
	[
		'korean',
		'주전자, D major, 100, 4/4',
		[
			'전주: D A Bm G',
			'1절: D A/C# Bm7 Gmaj7',
			'후렴: G A F#m Bm',
			'2절: D A/C# Bm7 Gmaj7',
			'후렴: G A F#m Bm',
		],
	],
];

const SAVED = {
	'a byte order mark': (text) => `\ufeff${text}`,
	'Windows line ends': (text) => text.replaceAll('\n', '\r\n'),
	'old Mac line ends': (text) => text.replaceAll('\n', '\r'),
	tabs: (text) => text.replace(/ {2,}/g, '\t'),
	'no-break spaces': (text) => text.replaceAll(' ', '\u00a0'),
	'a blank line after each': (text) => `\n\n${text.replaceAll('\n', '\n\n')}`,
	'no blank lines': (text) => text.replace(/\n+/g, '\n').trim(),
	'indents and trailing spaces': (text) => text.replace(/^.*$/gm, '  $& \t'),
	'accents apart from their letters': (text) => text.normalize('NFD'),
};

const draftOf = (text) => sheetDraft(readSongSheet(text).sheet.value, 'Untitled 1');

describe.each(SHEETS)('the %s sheet', (name, facts, sections) => {
	const text = sheetNamed(name);

	it('is read rightly', () => {
		const { title, key, tempo, timeSig } = readSongSheet(text).sheet.value;
		expect([title, keyName(key), tempo, timeSig].join(', ')).toBe(facts);
		expect(pasted(text).split('; ')).toEqual(sections);
	});

	it.each(Object.entries(SAVED))('gives the same song with %s', (_, save) => {
		expect(draftOf(save(text))).toEqual(draftOf(text));
	});
});
