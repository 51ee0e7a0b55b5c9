import { randomUUID as newId } from 'node:crypto';
import { expect, it } from 'vitest';
import { formOf, linesOf } from '@/test/support/song-form';
import { songOf } from '@/test/support/songs';
import {
	joinSection,
	readWords,
	renameSection,
	setWords,
	startSection,
} from '@domain/song/sections/heading-edits';
import { laySections } from '@domain/song/sections/lay-sections';
import { changeSection } from '@domain/song/sections/sections';

const worded = (song, ...texts) =>
	texts.reduce((of, text, place) => setWords(of, of.sections[place], text).value, song);
const wordsOf = ({ sections }) => sections.map(({ words }) => words);
const song = worded(formOf('Verse: C Am Dm', 'Chorus: F G'), 'Tin roof', 'Paper kites');

it.each([
	[0, 'Chorus', ['Chorus: C G Am F']],
	[2, 'Chorus', ['Verse: C G', 'Chorus: Am F']],
	[1, ' verse ', ['Intro: C', 'verse: G Am F']],
])('starts a section at bar %i of a loop', (bar, name, lines) => {
	expect(linesOf(startSection(songOf('C G Am F'), bar, name, newId).value)).toEqual(lines);
});

it('gives the song back when a section is started and joined again', () => {
	const split = startSection(song, 2, 'Pre-chorus', newId).value;
	expect(wordsOf(split)).toEqual(['Tin roof', '', 'Paper kites']);
	expect(joinSection(split, split.sections[1]).value).toEqual(song);
});

it('joins the words too, or refuses when they do not fit', () => {
	expect(wordsOf(joinSection(song, song.sections[1]).value)).toEqual(['Tin roof\n\nPaper kites']);
	const full = worded(song, '🎸'.repeat(2000));
	expect(joinSection(full, full.sections[1]).message).toBe(
		'A section holds up to 2,000 characters of words. That is 13 too many.',
	);
});

it('reads words the same whatever their line ends', () => {
	expect(readWords('\r\n  Tin roof\r\nrain\r \n').value).toBe('  Tin roof\nrain');
});

it('presets how the band plays from a new name, unless the user chose it', () => {
	const energyAs = (of, name) => renameSection(of, of.sections[0], name).value.sections[0].energy;
	expect(energyAs(song, 'Last chorus')).toBe('big');
	expect(energyAs(formOf('Chorus: C'), 'Shouty bit')).toBe('big');
	expect(energyAs(changeSection(song, song.sections[0], { energy: 'soft' }), 'Solo')).toBe(
		'soft',
	);
	expect(energyAs(formOf('Verse: C', 'Verse'), 'Intro')).toBe('steady');
});

it('refuses a name that is blank or too long', () => {
	expect(renameSection(song, song.sections[0], ' \n').message).toBe('Give the section a name.');
	expect(startSection(song, 1, 'a'.repeat(31), newId).ok).toBe(false);
});

it('lays sections inside others and over them, keeping their words', () => {
	const inside = laySections(song, 1, [{ name: 'Solo', bars: 1 }], newId);
	expect(linesOf(inside)).toEqual(['Verse: C', 'Solo: Am', 'Verse: Dm', 'Chorus: F G']);
	expect(wordsOf(inside)).toEqual(['Tin roof', '', '', 'Paper kites']);

	const over = laySections(song, 0, [{ name: 'Intro', bars: 4 }], newId);
	expect(linesOf(over)).toEqual(['Intro: C Am Dm F', 'Chorus: G']);
	expect(wordsOf(over)).toEqual(['Tin roof', 'Paper kites']);

	const overBoth = laySections(song, 0, [{ name: 'Intro', bars: 5 }], newId);
	expect(wordsOf(overBoth)).toEqual(['Tin roof\n\nPaper kites']);
});
