import { expect, it } from 'vitest';
import { songIn } from '@/test/support/songs';
import { describeIdeas } from '@domain/form/idea-words';
import { keyOf } from '@domain/song/song';

function said(key, texts, isEnding = false) {
	const songs = texts.map((text) => songIn(key, text));
	return describeIdeas(
		songs.map(({ chords }) => chords),
		keyOf(songs[0]),
		isEnding,
	).map(({ title, detail }) => `${title}: ${detail}`);
}

it.each([
	['C major', 'Dm Em F G', 'Climbs: The bass rises by step, ends ready for more'],
	['A minor', 'Am G F E', 'Steps down: The bass falls by step, ends ready for more'],
	['C major', 'C F C F', 'To and fro: Rocks between two chords, ends away from home'],
	['C major', 'D7 G7 Dm7 G7', 'Adds colour: D7 leaves the key, ends ready for more'],
	['C major', 'C Bb F C', 'Adds colour: Bb leaves the key, ends at home'],
	['C major', 'F Dm F G', 'Holds back: Keeps clear of home, ends ready for more'],
	['C major', 'F Am Dm G', 'Lifts off: Starts away from home, ends ready for more'],
	['A minor', 'C G Am F', 'Starts bright: Opens on a major chord, ends away from home'],
])('in %s, %s is “%s”', (key, text, words) => {
	expect(said(key, [text])).toEqual([words]);
});

it('says how an ending closes, and gives no two the same title', () => {
	expect(said('G major', ['G C D G', 'Em D C G', 'C G D G'], true)).toEqual([
		'A classic close: D resolves to G',
		'A gentle close: C settles on G',
		'By way of C: D resolves to G',
	]);
});
