import { randomUUID as newId } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { formOf, lettersOf, linesOf } from '@/test/support/song-form';
import { withTune } from '@/test/support/songs';
import { bandsOf, setBand } from '@domain/song/band';
import { deleteBars } from '@domain/song/edits/bar-edits';
import { appendChord, setChord, setChordLength } from '@domain/song/edits/chord-edits';
import { transposeSong } from '@domain/song/edits/key-edits';
import { keepAlike } from '@domain/song/sections/keep-alike';
import { changeSection } from '@domain/song/sections/sections';
import { separateOtherMelodies, separateUnlike } from '@domain/song/sections/separate';
import { spanOfBar } from '@domain/song/song';
import { chordOn } from '@domain/theory/chord';

const song = formOf('Verse: C Am', 'Chorus: F G', 'Verse', 'Chorus', 'Chorus');
const withMinor = (of, bar, root = 2) =>
	setChord(of, spanOfBar(of, bar), chordOn(root, 'm'), newId);
const after = (edited, before = song) => keepAlike(before, edited.value ?? edited, newId);
const choruses = (of) => linesOf(of).flatMap((line) => line.split('Chorus: ')[1] ?? []);

describe('a change in one chorus', () => {
	it('of a chord reaches the others, with a word', () => {
		const kept = after(withMinor(song, 6));
		expect(choruses(kept.song)).toEqual(['Dm G', 'Dm G', 'Dm G']);
		expect(lettersOf(kept.song)).toBe('ABABB');
		expect(kept.word).toBe('Also changed in Chorus 1 and Chorus 3.');
		expect(kept.song.assignments).toBe(song.assignments);
	});

	it('of a pattern reaches the same bars of the others', () => {
		const kept = after(setBand(song, { fromBar: 3, toBar: 4 }, { drums: null }, newId));
		const silent = bandsOf(kept.song).flatMap(({ drums }, bar) => (drums ? [] : bar));
		expect(silent).toEqual([3, 7, 9]);
		expect(kept.song.chords).toBe(song.chords);
	});

	it('of how the band plays reaches the others, and its name and words do not', () => {
		const change = { energy: 'soft', name: 'Hook', words: 'Paper kites' };
		const { sections } = after(changeSection(song, song.sections[1], change)).song;
		expect(sections[4]).toMatchObject({ energy: 'soft', name: 'Chorus', words: '' });
	});

	it('is passed on when it comes from a chord held over from the verse', () => {
		const kept = after(setChordLength(song, song.chords[1], 6, newId));
		expect(choruses(kept.song)).toEqual(Array(3).fill('Am:2 F:2 G'));
	});
});

it('says nothing of an edit that changes them all alike', () => {
	const moved = transposeSong(song, 5);
	expect(after(moved)).toEqual({ song: moved, word: null });
});

describe('a section is separated, with a word,', () => {
	it('by a change of its length', () => {
		const longer = after(appendChord(song, chordOn(0, 'maj'), newId));
		expect(choruses(longer.song)).toEqual(['F G', 'F G', 'F G C']);
		expect(lettersOf(longer.song)).toBe('ABABC');
		expect(longer.word).toBe('Chorus 3 is now edited separately.');

		const shorter = after(deleteBars(song, { fromBar: 1, toBar: 3 }, newId));
		expect(lettersOf(shorter.song)).toBe('ABCDD');
		expect(shorter.word).toBe('Verse 1 and Chorus 1 are now edited separately.');
	});

	it('when another is changed in another way', () => {
		const kept = after(withMinor(withMinor(song, 2), 6, 9));
		expect(choruses(kept.song)).toEqual(['Dm G', 'Am G', 'F G']);
		expect(lettersOf(kept.song)).toBe('ABACD');
	});

	it('by an edit that keeps to its own bars', () => {
		const kept = after(separateUnlike(withMinor(song, 2), newId));
		expect(choruses(kept.song)).toEqual(['Dm G', 'F G', 'F G']);
		expect(lettersOf(kept.song)).toBe('ABACC');
		expect(kept.word).toBe('Chorus 1 is now edited separately.');
	});

	it('by a fit, only from those with another melody', () => {
		const sung = withTune(song, [
			[8, 2, 62],
			[24, 2, 62],
			[32, 2, 60],
		]);
		const kept = after(separateOtherMelodies(sung, withMinor(sung, 2), newId), sung);
		expect(choruses(kept.song)).toEqual(['Dm G', 'Dm G', 'F G']);
		expect(lettersOf(kept.song)).toBe('ABABC');
		expect(kept.word).toBe('Also changed in Chorus 2. Chorus 3 is now edited separately.');
	});
});
