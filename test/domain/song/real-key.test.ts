import { describe, expect, it } from 'vitest';
import { songIn, songOf, withTune } from '@/test/support/songs';
import { key } from '@/test/support/theory';
import { progressionPreview, setupOf } from '@domain/accompaniment/progression-song';
import { range } from '@domain/numbers';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { betterKey, keyHint, keyOn, renameKey } from '@domain/song/real-key';
import { keyOf } from '@domain/song/song';
import { chordRole } from '@domain/theory/role';

const tuneOf = (pitches) =>
	withTune(
		songOf('N.C. N.C. N.C. N.C.'),
		pitches.map((pitch, beat) => [beat, 1, pitch]),
	);

describe('a better key', () => {
	it.each([
		['G D Em C', 'G major'],
		['F Bb C F', 'F major'],
		['A D E', 'A major'],
		['Am G F E', 'A minor'],
		['Am Dm Em Am', 'A minor'],
		['Cm Fm G7 Cm', 'C minor'],
	])('for %s in C major is %s, and then there is none', (text, name) => {
		const song = songOf(text);
		expect(keyHint(song)).toEqual(key(name));
		expect(keyHint(renameKey(song, key(name)))).toBeNull();
	});

	it('is heard in a tune on the white keys', () => {
		const odeToJoy = [71, 71, 72, 74, 74, 72, 71, 69, 67, 67, 69, 71, 69, 67, 67];
		expect(keyHint(tuneOf(odeToJoy))).toEqual(key('G major'));
		expect(keyHint(tuneOf(odeToJoy.map((pitch) => pitch - 7)))).toBeNull();
	});

	it('is asked about, but not acted on, for a bare tune that starts and ends on it', () => {
		const twinkle = [67, 67, 74, 74, 76, 76, 74, 72, 72, 71, 71, 69, 69, 67];
		expect(keyHint(tuneOf(twinkle))).toEqual(key('G major'));
		expect(betterKey(tuneOf(twinkle))).toBeNull();
		for (const count of range(1, twinkle.length + 1))
			expect(keyHint(tuneOf(twinkle.slice(0, count).map((pitch) => pitch - 7)))).toBeNull();
	});

	it.each(['C Bb F C', 'C D F C', 'C E Am F', 'C C7 F Fm', 'C Ab Bb C', 'Am F C G', 'F G Em Am'])(
		'is not offered at any step of entering %s six times',
		(text) => {
			const chords = range(0, 6).flatMap(() => text.split(' '));
			for (const count of range(1, chords.length + 1))
				expect(keyHint(songOf(chords.slice(0, count).join(' ')))).toBeNull();
		},
	);

	it("is at most the relative minor, and seldom that, for any four of the key's own chords", () => {
		const own = ['C', 'Dm', 'Em', 'F', 'G', 'Am'];
		const loops = range(0, 4).reduce(
			(texts) => texts.flatMap((text) => own.map((chord) => `${text} ${chord}`)),
			[''],
		);
		const offers = loops.flatMap((text) => keyHint(songOf(text)) ?? []);
		expect(offers).toEqual(offers.map(() => key('A minor')));
		expect(offers.length).toBeLessThan(loops.length / 50);
	});

	it('is not swayed by the first notes of a tune', () => {
		const whiteKeys = [60, 62, 64, 65, 67, 69, 71];
		for (const song of ['C Am F G', 'Am F C G', 'F G Em Am'].map((text) => songOf(text)))
			for (const pitch of whiteKeys)
				expect(keyHint(withTune(song, [[8, 2, pitch]]))).toBeNull();
	});

	it('leaves a mode alone while the song keeps to it', () => {
		expect(keyHint(songIn('D dorian', 'C F G C'))).toBeNull();
		expect(keyHint(songIn('D dorian', 'E A B7 E'))).toEqual(key('E major'));
	});

	it('is not offered for any famous progression, in any key', () => {
		const offered = PROGRESSIONS.filter((progression) =>
			range(0, 12).some((root) => keyHint(progressionPreview(setupOf(progression, root)))),
		);
		expect(offered).toEqual([]);
	});

	it('is offered once a famous progression has been written over', () => {
		const song = songOf('G D Em C', { sourceProgressionId: PROGRESSIONS[0].id });
		expect(keyHint(song)).toEqual(key('G major'));
	});
});

it('renaming the key moves no note, and brings the chords inside it', () => {
	const song = withTune(songOf('G D Em C'), [[0, 1, 66]]);
	const renamed = renameKey(song, key('G major'));
	expect(renamed).toEqual({ ...song, keyRoot: 7 });
	expect(renamed.chords.map((chord) => chordRole(chord, keyOf(renamed)))).not.toContain(
		'outside',
	);
});

it.each([
	['C major', 'Am G F E', 'A minor'],
	['A minor', 'G D Em C', 'G major'],
	['D minor', 'C Ab Bb C', 'C major'],
	['A minor', 'N.C.', 'E minor'],
	['D dorian', 'G D Em C', 'A dorian'],
])('a song in %s that holds %s is renamed to %s by its home note', (own, text, name) => {
	expect(keyOn(songIn(own, text), key(name).root)).toEqual(key(name));
});
