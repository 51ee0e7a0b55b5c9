import { Note } from 'tonal';
import { describe, expect, it } from 'vitest';
import { ALL_KEYS, C_MAJOR, chord, key } from '@/test/support/theory';
import { chromaticNotes } from '@domain/theory/catalogue/catalogue';
import { chordOn } from '@domain/theory/chord';
import { bassChoices, chordNotes } from '@domain/theory/chord-notes';
import { inScale, keyName, SCALE_TYPES, scaleNotes } from '@domain/theory/key';
import { chordNumeral, degreeOffset, numeralText } from '@domain/theory/naming/numeral';
import { spokenChord } from '@domain/theory/naming/speech';
import { chordSymbol, noteName, rootName } from '@domain/theory/naming/spelling';

describe('symbols and numerals', () => {
	it.each([
		['C major', 'C#', 'Db', 'bII'],
		['C major', 'A#7', 'Bb7', 'bVII7'],
		['C major', 'Dbdim7', 'C#dim7', '#i°7'],
		['C major', 'Abdim7', 'G#dim7', '#v°7'],
		['C major', 'Gbm7b5', 'F#m7b5', '#ivø7'],
		['C major', 'Gbm', 'F#m', '#iv'],
		['C major', 'F#', 'Gb', 'bV'],
		['C major', 'F#7', 'Gb7', 'bV7'],
		['C major', 'Dm9', 'Dm9', 'ii9'],
		['C major', 'Dsus4', 'Dsus4', 'iisus4'],
		['C major', 'Fmaj7', 'Fmaj7', 'IVmaj7'],
		['C major', 'Am/Ab', 'Am/G#', 'vi'],
		['C major', 'C/A#', 'C/Bb', 'I'],
		['C major', 'E/Ab', 'E/G#', 'III'],
		['A minor', 'G', 'G', 'VII'],
		['A minor', 'Abdim', 'G#dim', '#vii°'],
		['A minor', 'Dbm', 'C#m', '#iii'],
		['F# minor', 'Db7/F', 'C#7/E#', 'V7'],
		['F# major', 'Fdim', 'E#dim', 'vii°'],
		['Eb minor', 'B', 'Cb', 'VI'],
		['Eb major', 'Cb', 'B', 'bVI'],
		['Db major', 'D', 'D', 'bII'],
		['C harmonic minor', 'Bbdim7', 'A#dim7', 'bvii°7'],
		['A harmonic minor', 'Gdim7', 'Gdim7', 'bvii°7'],
		['C lydian', 'F', 'F', 'bIV'],
		['B locrian', 'Gb7', 'F#7', '#V7'],
	])('in %s, %s is %s and %s', (name, typed, symbol, numeral) => {
		expect(chordSymbol(chord(typed), key(name))).toBe(symbol);
		expect(numeralText(chord(typed), key(name))).toBe(numeral);
	});

	it.each([
		['C major', 'C Db D Eb E F F# G Ab A Bb B'],
		['A minor', 'A Bb B C C# D D# E F F# G G#'],
	])('%s names the twelve notes %s', (name, names) => {
		const notes = chromaticNotes(key(name)).map((note) => noteName(note, key(name)));
		expect(notes.join(' ')).toBe(names);
	});

	it('spells a root as its scale does, or else plainly, in all 132 keys', () => {
		for (const each of ALL_KEYS) {
			for (const root of chromaticNotes(each)) {
				for (const quality of ['maj', 'm', '7', 'dim7', 'sus4']) {
					const name = rootName(chordOn(root, quality), each);
					const { degree } = chordNumeral(chordOn(root, quality), each);
					expect(Note.chroma(name)).toBe(root);
					expect((each.root + degreeOffset(degree, each.scale)) % 12).toBe(root);
					if (inScale(root, each)) expect(scaleNotes(each)).toContain(name);
					else expect(name, keyName(each)).not.toMatch(/##|bb|Cb|Fb|E#|B#/);
				}
			}
		}
	});

	it.each(SCALE_TYPES)('fixes the flat degrees in %s', (scale) => {
		const flats = ['bII', 'bIII', 'bV', 'bVI', 'bVII'];
		expect(flats.map((degree) => degreeOffset(degree, scale))).toEqual([1, 3, 6, 8, 10]);
	});
});

describe("a chord's notes", () => {
	it.each([
		['G9', 'G B D F A=9'],
		['E7#9', 'E G# B D F##=#9'],
		['Bdim7', 'B D F Ab'],
		['G7#5', 'G B D# F'],
		['G7b13', 'G B D F Eb=b13'],
		['G11', 'G D F A=9 C=11'],
		['D/F#', 'F# D F# A'],
	])('%s is %s', (typed, spelled) => {
		const notes = chordNotes(chord(typed), C_MAJOR);
		const names = notes.map(({ name, tension }) => (tension ? `${name}=${tension}` : name));
		expect(names.join(' ')).toBe(spelled);
	});

	it("offers its own notes for the bass first, then the scale's, then the rest", () => {
		const names = bassChoices(chord('G7/A'), C_MAJOR).map(({ name }) => name);
		expect(names.join(' ')).toBe('G B D F A C E Ab Bb C# Eb F#');
	});
});

it.each([
	['G7', 'G seven'],
	['D/F#', 'D major over F sharp'],
	['F#m7b5', 'F sharp minor seven flat five'],
	['Amadd9', 'A minor add nine'],
	['CmMaj7', 'C minor major seven'],
	['F6/9', 'F six nine'],
])('%s is spoken as "%s"', (typed, words) => {
	expect(spokenChord(chord(typed), C_MAJOR)).toBe(words);
});
