import { expect, it } from 'vitest';
import { ALL_KEYS, chord, key } from '@/test/support/theory';
import { diatonicSevenths, diatonicTriads } from '@domain/theory/diatonic';
import { chordRole } from '@domain/theory/role';

const INITIALS = {
	major: 'hahaphp',
	ionian: 'hahaphp',
	lydian: 'hahaphp',
	minor: 'hahapap',
	aeolian: 'hahapap',
	dorian: 'hahapap',
	'harmonic minor': 'hapapap',
	'melodic minor': 'hapapap',
	phrygian: 'hphapap',
	locrian: 'hphapap',
	mixolydian: 'hapaphp',
};

it("gives each degree its scale's role in all 132 keys", () => {
	for (const each of ALL_KEYS) {
		for (const chords of [diatonicTriads(each), diatonicSevenths(each)]) {
			const initials = chords.map((own) => chordRole(own, each)[0]).join('');
			expect(initials).toBe(INITIALS[each.scale]);
		}
	}
});

it.each([
	['A minor', 'E', 'pull'],
	['C major', 'G7b9', 'pull'],
	['C major', 'C7', 'home'],
	['C major', 'F9', 'away'],
	['A minor', 'A7', 'outside'],
	['C major', 'E7', 'outside'],
	['C major', 'Gm', 'outside'],
	['C major', 'Am/F#', 'outside'],
])('in %s, %s is %s', (name, typed, role) => {
	expect(chordRole(chord(typed), key(name))).toBe(role);
});
