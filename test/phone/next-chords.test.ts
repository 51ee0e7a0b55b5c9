import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { songOf } from '@/test/support/songs';
import * as ranking from '@domain/harmony/next-chords';
import { launchInEditor, tap } from './support/phone';

it('draws a confirmed chord before it works out what comes next', async () => {
	await launchInEditor(songOf('C N.C.'));
	await tap(/^No chord, bar 2,/);
	await tap(/^B diminished, /);

	const { nextChords } = ranking;
	const drawn = [];
	jest.spyOn(ranking, 'nextChords').mockImplementation((song) => {
		drawn.push(screen.queryByLabelText(/^B diminished, bar 2,/, { hidden: true }) !== null);
		return nextChords(song);
	});
	await tap('Confirm');
	expect(drawn).toEqual([true]);
});
