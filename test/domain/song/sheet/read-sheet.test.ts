import { describe, expect, it } from 'vitest';
import { pasted } from '@/test/support/sheets';
import { key } from '@/test/support/theory';
import { mendingOf } from '@domain/song/sheet/mend-sheet';
import { readSongSheet, sheetDraft } from '@domain/song/sheet/sheet-as-song';

const sheetOf = (text, choices) => readSongSheet(text, choices).sheet.value;
const draftOf = (text) => sheetDraft(sheetOf(text), 'Untitled 1');

const KETTLE = `Kettle Song
Capo 2
Key: G
Tuning: E A D G B E

[Verse]
G             D
Kettle on the window sill
Em         C
Morning is coming`;

describe('what a sheet says about its song', () => {
	it('gives the title, the key, and named sections with their words', () => {
		expect(pasted(KETTLE)).toBe('Verse: G D Em C');
		expect(draftOf(KETTLE)).toMatchObject({
			title: 'Kettle Song',
			keyRoot: 7,
			sections: [
				{ name: 'Verse', bars: 4, words: 'Kettle on the window sill\nMorning is coming' },
			],
		});
	});

	it('offers the key that the capo makes it sound in', () => {
		expect(sheetOf(KETTLE).capo).toEqual({ fret: 2, written: key('G'), sounding: key('A') });
		expect(pasted(KETTLE, { soundsWithCapo: true })).toBe('Verse: A E F#m D');
		expect(sheetOf(KETTLE, { soundsWithCapo: true }).key).toEqual(key('A'));
	});

	it.each([
		['', { key: key('G'), title: null, tempo: 100, timeSig: '4/4', capo: null }],
		['Key: A\nCapo: 2nd fret', { key: key('G'), capo: { sounding: key('A') } }],
		['KEY: EM', { key: key('Em') }],
		['E minor, 90 bpm', { key: key('Em'), tempo: 90, title: null }],
		['1=D 3/4', { key: key('D'), timeSig: '3/4' }],
		['Key of E minor', { key: key('Em') }],
		['Key: D mixolydian', { key: key('D mixolydian') }],
		['Original key: B flat', { key: key('Bb') }],
		['Tonalité : Mi mineur', { key: key('Em') }],
		['Tonart: B-Dur', { key: key('Bb') }],
		['capo on the third fret', { capo: { fret: 3 } }],
		['CAPO IV', { capo: { fret: 4 } }],
		['No capo', { capo: null, title: null }],
		['Kettle Song (capo 5)', { title: 'Kettle Song', capo: { fret: 5 } }],
		['84 bpm, 6/8', { tempo: 84, timeSig: '6/8', title: null }],
		['♩. = 60\nTime signature: 6/8', { tempo: 90, timeSig: '6/8' }],
		['3/4', { timeSig: '3/4' }],
		['Medium Swing ♩= 132', { tempo: 132 }],
		['Key: [Em]', { key: key('Em') }],
		[
			'Still Air [C, 68 bpm, 6/8]',
			{ title: 'Still Air', key: key('C'), tempo: 68, timeSig: '6/8' },
		],
		['Drop D', { title: null }],
		['A Day In G\nThe Window Sills', { title: 'A Day In G' }],
		['Artist: The Sills\nTitle: Am', { title: 'Am' }],
	])('%j above G D Em C', (top, expected) => {
		expect(sheetOf(`${top}\nG D Em C`)).toMatchObject({ ...expected, notices: [] });
	});

	it.each([
		['Tempo: 300\nC G', '300 BPM is out of reach, so the tempo is 240.'],
		['Time: 5/4\nC G', 'A song cannot be in 5/4, so it is read in 4/4.'],
		['4/4\nC G\n3/4\nF G', 'Line 3 is not followed'],
		['Verse: C\nChorus: F\nVerse, Chorus, Chorus', 'is not followed'],
		['Bridge (8 bars)\nC G', '“Bridge” says 8 bars, but its chords make 2.'],
		['1 4 5', 'The numbers are read in C major.'],
		['i VII VI V', 'The numbers are read in A minor.'],
		['[Solo]\ne|--0--3--|\n[Verse]\nC', '“Solo” has no chords, so it is left out.'],
		[
			'[Verse]\nC\n[Bridge]\nHum along',
			'“Bridge” has no chords, so its words join the section before it.',
		],
		['| C | G | D.C. al Fine', '“D.C. al Fine” is not followed'],
		['Flow: V1 C V1 C\nVerse: C G', '“Flow: V1 C V1 C” is not followed'],
		['Intro, V1, C, B×2, E\nVerse: C G', 'is not followed'],
		['It is all G D Em C, so be kind\nG D\nKettle on', 'so its chords are not played.'],
		['| C | G |\nD.S. al Coda', '“D.S. al Coda” is not followed'],
		['{transpose: 2}\n[G]Kettle on the [D]sill', 'so the chords sound as written'],
		['Tuning: half step down\nG D', 'so the chords sound as written'],
		['G D\nKettle on the sill\nEm C\nPlan (A) is gone', '“(A)” is taken as a chord'],
		[`${'Long '.repeat(20)}\nC`, 'is shortened to 60 characters.'],
		[`[Verse ${'and more '.repeat(5)}]\nC`, 'is shortened to 30 characters.'],
		[
			`C G\n${'Forty characters of words on each line.\n'.repeat(60)}`,
			'from line 52 on are left out',
		],
	])('says what it left out or changed in %#', (text, notice) => {
		expect(sheetOf(text).notices).toEqual([expect.stringContaining(notice)]);
	});

	it('keeps a sung word that is also a heading as words, where headings are marked', () => {
		const text = '[Verse]\nG D\nKettle at the\nEm C\nEnd\n\n[Chorus]\nC D\nMorning is coming';
		expect(pasted(text)).toBe('Verse: G D Em C; Chorus: C D');
		expect(draftOf(text).sections[0].words).toBe('Kettle at the\nEnd');
		expect(pasted('Intro\nG D\nVerse\nEm C\nKettle on\nChorus\nC D')).toBe(
			'Intro: G D; Verse: Em C; Chorus: C D',
		);
	});

	it('gives each count on a line to the chords before it', () => {
		expect(pasted('C x2 G x2')).toBe('C C G G');
		expect(pasted('C G x2, F x3')).toBe('C G C G F F F');
	});
});

describe.each([
	[
		'ChordPro',
		[
			['{title: Kettle}\n{start_of_chorus}\n[G]Kettle on the [D]sill', 'Chorus: G D'],
			['[F] [C] [Dm] [Bb]', 'F C Dm Bb'],
			['[F][C] x2', 'F C F C'],
			['[A]\n[D]Kettle on the [E]sill', 'Verse: A D E'],
			['Intro: [G] [D]', 'Intro: G D'],
			['| [G] / / / | [C] / [D] / |', 'G C:2 D:2'],
			['|[G]Kettle on the |sill, [C]oh [D]my |', 'Verse: G:6 C:1 D:1'],
			['[ch]G[/ch] [ch]D[/ch]', 'G D'],
			['[G]Kettle on the [N.C.]sill', 'Verse: G -'],
			['[Do]La tetera en la [Sol]ventana', 'Verse: C G'],
		],
	],
	[
		'headings',
		[
			['Intro C G', 'Intro: C G'],
			['Intro A', 'Intro: A'],
			['Intro | C | G', 'Intro: C G'],
			['Verse - C G Am F', 'Verse: C G Am F'],
			['Verse 1 C G', 'Verse 1: C G'],
			['Verse I IV V', 'Verse: C F G'],
			['Verse II\nC', 'Verse II: C'],
			['verse 1-4-5', 'Verse: C F G'],
			['(Bridge) C', 'Bridge: C'],
			['[Guitar Solo]\nAm F', 'Guitar Solo: Am F'],
			['[Intro] x2\nC G', 'Intro: C G; Intro: C G'],
			['[Intro x2]\nC G', 'Intro: C G; Intro: C G'],
			['Intro 2x\nC G', 'Intro: C G; Intro: C G'],
			['Intro: C G x2', 'Intro: C G C G'],
			['[Intro]\nC G\n(x2)', 'Intro: C G C G'],
			['Chorus (x2):\nF G', 'Chorus: F G; Chorus: F G'],
			['Chorus (softly)\nF G', 'Chorus: F G'],
			['[Chorus]\nF G\n[Verse]\nC\n[Chorus]', 'Chorus: F G; Verse: C; Chorus: F G'],
			['[Chorus]\nF\nRepeat chorus twice\nC', 'Chorus: F; Chorus: F; Chorus: F; Verse: C'],
			['[Verse 1]\nC G\nOne\n[Verse 2]\nTwo', 'Verse 1: C G; Verse 2: C G'],
			['C G\n--- CHORUS ---\nF', 'Intro: C G; Chorus: F'],
			['Intro: C G\nAm F\nKettle on the sill', 'Intro: C G; Verse: Am F'],
			['[Verse 1: Both]\nC', 'Verse 1: Both: C'],
			['Quiet bit:\nC\nLoud bit:\nG', 'Quiet bit: C; Loud bit: G'],
			['Part A\nC\nPart B: G', 'Part A: C; Part B: G'],
			['A: C G\nB: F G\nA:', 'A: C G; B: F G; A: C G'],
			['A\n| C | G |\nB\n| F | G |', 'A: C G; B: F G'],
			['[A] | C | G |\n[B] F G', 'A: C G; B: F G'],
			['[A] x2\n| C | G |', 'A: C G; A: C G'],
			['<Chorus>\nF', 'Chorus: F'],
			['[Intro: G D]', 'Intro: G D'],
			['Intro (2 bars): G D', 'Intro: G D'],
			['Verse 1 & 2: G D', 'Verse 1 & 2: G D'],
			['verse is G D', 'Verse: G D'],
			['Chorus: F\nRepeat Chorus x2', 'Chorus: F; Chorus: F; Chorus: F'],
			['Verse 1: C\nVerse 2: G\nREPEAT VERSE 1', 'Verse 1: C; Verse 2: G; Verse 1: C'],
			['Chorus: F\nVerse: C\n(To Chorus)', 'Chorus: F; Verse: C; Chorus: F'],
			['Verse: C\nChorus: F\nRepeat chorus\nEnjoy!', 'Verse: C; Chorus: F; Chorus: F'],
			['Chorus: F\n2x Chorus', 'Chorus: F; Chorus: F; Chorus: F'],
			['Chorus: F\nChorus (repeat)', 'Chorus: F; Chorus: F'],
			['[Chorus]\nF\n[/Chorus]', 'Chorus: F'],
			['[Intro] (0:15) C G', 'Intro: C G'],
			['Verse: C G\nSolo: same as verse', 'Verse: C G; Solo: C G'],
			['Chorus: F\nSolo (chorus chords) x2', 'Chorus: F; Solo: F; Solo: F'],
		],
	],
	[
		'a sheet that heads only its chorus',
		[
			[
				'G D\nOne\nChorus:\nC G\nAll\nG D\nTwo\nChorus',
				'Verse: G D; Chorus: C G; Verse: G D; Chorus: C G',
			],
			[
				'G D\nOne\nChorus:\nC\nAll\nChorus\nG D\nTwo\nG D\nSix',
				'Verse: G D; Chorus: C; Chorus: C; Verse: G D; Verse: G D',
			],
			['[G]One\n[D]Ten\nChorus:\n[C]All\nTwo\nSix', 'Verse: G D; Chorus: C; Verse: G D'],
			['G D\nOne\nChorus:\nG D\nAll\nG D\nSing', 'Verse: G D; Chorus: G D G D'],
		],
	],
	[
		'words to the player beside chords',
		[
			['G5 - A5 palm mute', 'G5 A5'],
			['G let ring', 'G'],
			['E (Riff 1) A riff', 'E A'],
			['F G C repeat and fade', 'F G C'],
			['C G\nA stop', 'Verse: C G'],
			['Intro: / 1 2 3 4 / [C] / [G7] / [C]', 'Intro: C G7 C'],
			['C......G-----Am____F', 'C G Am F'],
			['|: C |1 G :|2 F |', 'C G C F'],
			['G    Kettle on the sill\nD\tCarry on home', 'Verse: G D'],
			['C major 7', 'Cmaj7'],
			['3/4', 'Em/F'],
		],
	],
	[
		'other lines',
		[
			['Chords: C G Am F', 'C G Am F'],
			['Chords\nG\nC\nStrumming\nD D D D\n[Verse]\nC G C', 'Verse: C G C'],
			['C G\nD D D D\n1 + 2 + 3 + 4 +', 'C G'],
			['3/4 | C | G |', 'C G'],
			['capo 2, G D Em C', 'G D Em C'],
			['Key: G\n1 4\nKey: A\n1 4', 'G C A D'],
			['1 5/4\n4 1', 'C G/F F C'],
			['> C G\n> Am F', 'C G Am F'],
			['A\nE\nAm', 'A E Am'],
			['C G\nla la', 'Verse: C G'],
			['I - V - vi in G', 'G D Em'],
			['Waltz 3/4\nG / / C / /', 'G C'],
			['capo 2 C7(b9) G', 'C7b9 G'],
			['F\n{ C | G }', 'F C G C G'],
			['{c: G D}\n{c: x2}', 'G D G D'],
			['<G>Kettle {D}on', 'Verse: G D'],
			['C----- G (spoken) ... F <- let ring', 'C G F'],
		],
	],
])('%s', (_, cases) => {
	it.each(cases)('%j is %s', (text, expected) => expect(pasted(text)).toBe(expected));
});

describe('a line between two lines of chords', () => {
	const taken = (line) => readSongSheet(`[Verse]\nC G\n${line}\nF G\nKettle on`).lines[2];

	it.each([
		'A day ago',
		'I do',
		'I am',
		'Am I',
		'I',
		"I'm a",
		'Go',
		'Ah ah ah',
		'La la la',
		'do do do',
		'Do Re Mi',
		'Boom boom',
		'Dad',
		'A cab',
		'Be a face',
		'Add a bed',
		'Emma',
		'E a',
		'As a',
		'1, 2, 3, 4',
		'Plan B',
		'(oh yeah)',
		'Bridge across the bay',
		'Solo tú',
		'End a day',
		'Break a leg',
		'Hook, line and sinker',
		'Key of a cupboard',
		'Time 4 tea',
		'3/4 time is all I need',
		'I live in A town',
		'And she said:',
		'Half a cup, 3/4 full',
		'Repeat after me',
		'A minor thing',
		'To the end',
		'Song for a day',
		'Down down down',
		'Part of me',
		'Music by the river',
		'Page 4 of my story',
		'Du du du',
		'[laughs] Oh dear',
		'My heart beats at 120 bpm tonight',
	])('%j is words', (line) => {
		expect(taken(line)).toMatchObject({ words: line });
		expect(taken(line).chords).toBeUndefined();
	});

	it.each([
		['e|--0--2--3--|', 'tablature'],
		['B|-1-3-1-| x2', 'tablature'],
		['E-----3-----5---', 'tablature'],
		['G|--------------|', 'tablature'],
		['D:--5h7--7/9--', 'tablature'],
		['|--3--5--|', 'tablature'],
		['D DU UDU', 'strumming'],
		['D D U U D U', 'strumming'],
		['D - D - U - D', 'strumming'],
		['Strum: D D D D', 'strumming'],
		['1 & 2 & 3 & 4 &', 'strumming'],
		['G 320003', 'fingering'],
		['C: x32010   F: 133211', 'fingering'],
		['Bm = x-2-4-4-3-2', 'fingering'],
		['Am (2000)', 'fingering'],
		['x 3 2 0 1 0', 'fingering'],
		['E A D G B e', 'remark'],
		['D - A - D - G - B - E', 'remark'],
		['EADGBE', 'remark'],
		['Tuning: D A D G A D', 'remark'],
		['https://example.com/a/b', 'remark'],
		['==========', 'remark'],
		['Author moss [a] 1,204. Last edit in May', 'remark'],
		['| h  Hammer-on', 'remark'],
		['Am = Cm', 'remark'],
	])('%j is skipped as %s', (line, skipped) => expect(taken(line)).toMatchObject({ skipped }));

	it.each(['E | A | D | G | B | E', 'E A D G# B E', 'D A/D G/B E'])(
		'%j is chords, though its letters spell a tuning',
		(line) => expect(draftOf(line).chart).toHaveLength(line.split(/[ |]+/).length),
	);
});

describe('sections of one name', () => {
	const repeats = (text) => draftOf(text).sections.map((section) => section.repeats);

	it('are alike only if their chords match', () => {
		expect(repeats('Verse 1: C G\nChorus: C G\nVerse 2: C G\nVerse 3: C F')).toEqual([
			undefined,
			undefined,
			0,
			undefined,
		]);
	});

	it('keep their own words, and a bare heading sings them again', () => {
		const { sections } = draftOf(
			'[Verse 1]\nC\nOne\n[Chorus]\nF\nAll\n[Verse 2]\nTwo\n[Chorus]',
		);
		expect(sections.map(({ words }) => words)).toEqual(['One', 'All', 'Two', 'All']);
	});

	it('are not made of bare chords', () => expect(draftOf('C G Am F').sections).toEqual([]));
});

describe('what a sheet leaves open', () => {
	it('gives a bar one chord or two, except where it says', () => {
		const text = 'Verse: C G Am\nChorus: F G\nTag: | F | G |';
		expect(pasted(text, { chordsPerBar: 2 })).toBe(
			'Verse: C:2 G:2 Am; Chorus: F:2 G:2; Tag: F G',
		);
		expect(pasted(text, { sectionChordsPerBar: new Map([['Chorus', 2]]) })).toBe(
			'Verse: C G Am; Chorus: F:2 G:2; Tag: F G',
		);
		expect(readSongSheet('| C | G |').isLoose).toBe(false);
	});

	it('offers the other reading of small letters', () => {
		expect(sheetOf('F d g C').openHabits).toEqual([
			{ habit: 'small is minor', isTaken: true, written: 'd', readAs: 'Dm', otherwise: 'D' },
		]);
		expect(pasted('F d g C', { habits: { 'small is minor': false } })).toBe('F D G C');
	});

	it.each([
		['C G Am F (2)', ['C G Am F C G Am F', 'C G Am Fadd9']],
		['C(2)  G(2)', ['C:2 G:2', 'C:8 G:8', 'Cadd9 Gadd9']],
		['Do7', ['C7', 'Ddim7']],
		['A(G) D\nKettle on', ['Verse: A D', 'Verse: G D']],
		['C /B Am', ['C/B Am', 'C C/B Am']],
		['D / F# G', ['D/F# G', 'D F# G']],
		['Dm7 G7, C', ['Dm7:2 G7:2 C', 'Dm7 G7 C']],
		['C AM F', ['C Am F', 'C A F']],
		['Verse 1 4 5', ['Verse 1: F G', 'Verse: C F G']],
		['Verse A\nD E', ['Verse A: D E', 'Verse: A D E']],
		['C F\nand then it goes to G D Em I think', ['C F G D Em', 'Verse: C F']],
		['C F\nKettle on the sill   C a then slow down', ['C F C Am', 'Verse: C F']],
		['C F\nB side', ['C F B', 'Verse: C F']],
		['try C, G, A minor and F', ['C G Am F']],
		['Verse: C G | then F |', ['Verse: C:2 G:2 F']],
		['C G (3)', ['C G C G C G']],
	])('%j is refused, and mended by choosing a meaning', (text, meanings) => {
		const mended = mendingOf(text, readSongSheet(text)).meanings;
		expect(mended.map((meaning) => pasted(meaning.text))).toEqual(meanings);
	});
});

describe('refusing a sheet', () => {
	it.each([
		['[Verse]\nG Cmja7 D\nKettle on', 'Cmja7'],
		['[Verse]\nG then D\nKettle on', 'then'],
		['[Verse]\nXm\nKettle on\nC G', 'Xm'],
		['{soc}\n[G]Kettle [Dsuss]on', 'Dsuss'],
		['{soc}\n[G]Kettle [Q]on', 'Q'],
		['1 4 5 1\n1 4 y 5', 'y'],
	])('names the unreadable chord in %j, with its line', (text, written) => {
		expect(readSongSheet(text).sheet).toMatchObject({
			line: 2,
			written,
			message: expect.stringContaining(`Line 2: “${written}” is not a chord`),
		});
	});

	it('counts only real bars, repeats included', () => {
		const verse = 'C G Am F\nSeven words are sung on this line\n'.repeat(33);
		expect(draftOf(verse).chart).toHaveLength(132);
		expect(pasted(`[Verse] x2\n${verse}`)).toBe(
			'That is 264 bars. There is room for 256 bars.',
		);
		expect(readSongSheet(`[Verse] x2\n${verse}`).isLoose).toBe(true);
	});

	it.each(['I do', 'I am', 'A day ago', 'Kettle on\nla la la', 'e|--0--|'])(
		'finds no chords in %j',
		(text) => {
			expect(readSongSheet(text).sheet.ok).toBe(false);
		},
	);
});
