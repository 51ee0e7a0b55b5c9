import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { demoSongs } from '@/dev/demo-songs';
import { audio, button, launch, moveAppTo, tap } from './support/phone';

it('plays a song from its cover, until the app is left', async () => {
	await launch(demoSongs().slice(0, 1));
	await tap('Play Night Bus');
	expect(audio.voices.map(({ instrument }) => instrument)).toContain('flute');
	expect(button('Stop preview')).toBeOnTheScreen();

	await moveAppTo('background');
	expect(screen.queryByRole('button', { name: 'Stop preview' })).toBeNull();
});
