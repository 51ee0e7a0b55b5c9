import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { laneOf } from '@/test/support/song-text';
import { songOf } from '@/test/support/songs';
import { pasteSheet, readSheetAt } from '@domain/song/sheet/paste-sheet';

const paste = (song, bar, text) =>
	pasteSheet(song, bar * 4, readSheetAt(song, bar * 4, text).sheet.value, randomUUID);
const form = ({ sections }) => sections.map(({ name, toBar, words }) => [name, toBar, words]);

it('takes chords, headings and words into a song, and says that it takes no more', () => {
	const song = songOf('C G');
	const text = 'Kettle\nKey: E\nTempo: 60\n[Chorus]\nF G\nPour it out';
	const { value } = paste(song, 2, text);
	expect(value).toMatchObject({ title: song.title, keyRoot: 0, tempo: song.tempo });
	expect(laneOf(value)).toBe('C G F G');
	expect(form(value)).toEqual([
		['Verse', 2, ''],
		['Chorus', 4, 'Pour it out'],
	]);
	expect(readSheetAt(song, 8, text).sheet.value.notices[0]).toContain('keeps its title, key');
});

it('leaves a plain loop plain', () => {
	expect(paste(songOf('C G'), 1, 'F G').value.sections).toEqual([]);
});

it('keeps bars with no heading in their section, and adds to its words', () => {
	const song = songOf('[Bridge]\nC G Am F\nOld words');
	expect(form(paste(song, 1, 'Dm Em\nNew words').value)).toEqual([
		['Bridge', 4, 'Old words\nNew words'],
	]);
	expect(paste(song, 1, `Dm\n${'long '.repeat(400)}`).message).toContain('2,000 characters');
});

it('changes one chorus and not the other', () => {
	const { value } = paste(songOf('[Chorus] x2\nC G'), 0, 'F G');
	expect(laneOf(value)).toBe('F G C G');
	expect(value.sections[0].alikeId).not.toBe(value.sections[1].alikeId);
});
