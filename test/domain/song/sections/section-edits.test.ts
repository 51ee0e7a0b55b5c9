import { randomUUID as newId } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { plainSong } from '@/dev/plain-song';
import { formOf, lettersOf, linesOf } from '@/test/support/song-form';
import { tuneOf } from '@/test/support/song-text';
import { looping, songOf, withTune } from '@/test/support/songs';
import { deleteLastTake } from '@domain/song/edits/melody-edits';
import { loopBars } from '@domain/song/loop';
import { addTake } from '@domain/song/recording/take';
import { insertBarsBefore, repeatRange } from '@domain/song/sections/bars-in-sections';
import { copyMelody, lackingMelodyOf } from '@domain/song/sections/copy-melody';
import { setWords } from '@domain/song/sections/heading-edits';
import {
	addSection,
	deleteSection,
	moveSection,
	playAgain,
} from '@domain/song/sections/section-edits';
import { describeOthers } from '@domain/song/sections/section-text';
import { chordOn } from '@domain/theory/chord';

const song = formOf('Verse: C Am', 'Chorus: F', 'Ending: C');
const namesOf = ({ sections }) => sections.map(({ name }) => name).join(' ');
const add = (to, name) => addSection(to, name, [{ chord: chordOn(2, 'm'), beats: 4 }], newId).value;

describe('a new section', () => {
	it.each([
		['Intro', 'Intro Verse Chorus Ending'],
		['Pre-chorus', 'Verse Pre-chorus Chorus Ending'],
		['Bridge', 'Verse Chorus Bridge Ending'],
	])('called %s goes where one belongs', (name, names) => {
		expect(namesOf(add(song, name))).toBe(names);
	});

	it('makes a plain loop the verse, and takes the place of a blank song', () => {
		expect(linesOf(add(songOf('C G'), 'Intro'))).toEqual(['Intro: Dm', 'Verse: C G']);
		expect(linesOf(add(plainSong([]), 'Verse'))).toEqual(['Verse: Dm']);
	});
});

it('plays a section again with its melody, but not its words', () => {
	const sung = withTune(setWords(song, song.sections[0], 'Tin roof').value, [[1, 2, 60]]);
	const again = playAgain(sung, sung.sections[0], newId).value;
	expect(linesOf(again)).toEqual(['Verse: C Am', 'Chorus: F', 'Verse: C Am', 'Ending: C']);
	expect(lettersOf(again)).toBe('ABAC');
	expect(again.notes.map(({ startBeat }) => startBeat)).toEqual([1, 13]);
	expect(again.sections[2].words).toBe('');
});

it('moves a section with its melody and loop, and back with a held note whole again', () => {
	const sung = looping(withTune(song, [[7, 2, 60]]), 0, 2);
	const later = moveSection(sung, sung.sections[0], 1, newId).value;
	expect(linesOf(later)).toEqual(['Chorus: F', 'Verse: C Am', 'Ending: C']);
	expect(tuneOf(later).map(String)).toEqual(['0,1,60', '11,1,60']);
	expect(loopBars(later)).toEqual({ fromBar: 1, toBar: 3 });
	expect(moveSection(later, later.sections[1], -1, newId).value.notes).toEqual(sung.notes);
});

it('deletes a section with its bars, but only the heading of the last one left', () => {
	expect(linesOf(deleteSection(song, song.sections[0], newId).value)).toEqual([
		'Chorus: F',
		'Ending: C',
	]);
	const one = formOf('Verse: C Am');
	expect(deleteSection(one, one.sections[0], newId).value).toEqual({ ...one, sections: [] });
});

it('copies a melody over those of the alike sections, and leaves the bars around them', () => {
	const sung = withTune(formOf('Chorus: F', 'Verse: C', 'Chorus'), [
		[1, 1, 65],
		[7, 3, 60],
	]);
	const copied = copyMelody(sung, sung.sections[0], newId).value;
	expect(tuneOf(copied).map(String)).toEqual(['1,1,65', '7,1,60', '9,1,65']);
	expect(lackingMelodyOf(copied, copied.sections[0])).toEqual([]);
	expect(describeOthers(sung, sung.sections[0])).toBe('the other chorus');
});

it('gives the bars that a take adds a section of their own, which goes with the take', () => {
	const recorded = addTake(song, [{ startBeat: 17, lengthBeats: 1, pitch: 60 }], newId, 0);
	expect(linesOf(recorded).slice(-2)).toEqual(['Ending: C', 'New section: C Am F C']);
	expect(deleteLastTake(recorded, newId).sections).toEqual(song.sections);
});

describe('the Bars sheet', () => {
	const repeated = (fromBar, toBar, atBar) =>
		repeatRange(song, { fromBar, toBar }, atBar, newId).value;

	it('inserts bars into the section that was chosen', () => {
		const longer = insertBarsBefore(song, song.sections[1], newId).value;
		expect(linesOf(longer)).toEqual(['Verse: C Am', 'Chorus: - F', 'Ending: C']);
	});

	it('plays whole sections again', () => {
		expect(lettersOf(repeated(0, 3, 3))).toBe('ABABC');
	});

	it('repeats other bars in their own section, or in a new one after the ending', () => {
		expect(linesOf(repeated(1, 2, 2))[0]).toBe('Verse: C Am Am');
		expect(linesOf(repeated(1, 2, 4)).slice(-2)).toEqual(['Ending: C', 'New section: Am']);
	});
});
