import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { songOf } from '../support/songs';
import { button, launchInEditor, tap, touch, wait } from './support/phone';

it('shows a guitarist each shape as the band reaches it, at a tapped tempo', async () => {
	await launchInEditor(songOf('C Bb/C Am F'));
	await tap('Play along');
	touch(screen.getByRole('tab', { name: 'Guitar' }));
	await tap(/^Tempo/);
	for (let taps = 0; taps < 4; taps++) {
		touch(button('Tap the tempo'));
		await wait(500);
	}
	await tap('Close');
	expect(button('Tempo, 120 BPM')).toBeOnTheScreen();

	await tap('Play');
	expect(screen.getByLabelText(/count-in/)).toBeOnTheScreen();
	await wait(4000);
	expect(screen.getByText('Simpler shape: Bb')).toBeOnTheScreen();
	expect(
		screen.getByLabelText('Next: A minor, frets skip, open, 2, 2, 1, open'),
	).toBeOnTheScreen();
});
