import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { sheetNamed } from '../support/sheets';
import { button, launch, tap } from './support/phone';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

it('a sheet from the clipboard becomes a song, once the clipboard may be read', async () => {
	await launch();
	await tap('New Song');
	await tap('Paste a chord sheet');
	jest.mocked(getStringAsync).mockRejectedValueOnce(new Error('Not allowed'));
	await tap('Paste');
	expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();

	jest.mocked(getStringAsync).mockResolvedValueOnce(sheetNamed('chordpro'));
	await tap('Paste');
	expect(screen.getByLabelText('Chord sheet')).toHaveTextContent(/\[D\]Fold the morning/);
	await tap('Create song');
	expect(button(/^Paper Boats,/)).toBeOnTheScreen();
});
