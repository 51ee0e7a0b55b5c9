import { expect, it } from 'vitest';
import { songOf } from '@/test/support/songs';
import { describeTracksOff } from '@/components/timeline/tracks-off';
import { setLevel } from '@domain/song/levels';

it.each([
	[[], ''],
	[['melody'], 'Melody off'],
	[['bass', 'drums'], 'Drums and bass off'],
	[['bass', 'drums', 'harmony'], '3 parts off'],
])('with %j off, a heading says "%s"', (tracks, words) => {
	const song = tracks.reduce((each, track) => setLevel(each, track, 'off'), songOf('C G'));
	expect(describeTracksOff(song)).toBe(words);
});
