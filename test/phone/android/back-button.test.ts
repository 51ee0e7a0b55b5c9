import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { songOf } from '@/test/support/songs';
import { button, launchInEditor, pressBack, tap } from '../support/phone';

it.each([
	{ sheet: 'the Chord Picker', opener: /, bar 1,/, inside: 'Confirm' },
	{ sheet: 'the Pattern Selector', opener: 'Pattern', inside: /^Apply/ },
	{ sheet: 'a small sheet', opener: /^Tempo, /, inside: 'Close' },
])("Android's back button closes $sheet first, then the Editor", async ({ opener, inside }) => {
	await launchInEditor(songOf('C | G'));
	await tap(opener);
	expect(screen.queryAllByRole('button', { name: inside })).not.toHaveLength(0);

	await pressBack();
	expect(screen.queryAllByRole('button', { name: inside })).toHaveLength(0);
	expect(button('Add a bar')).toBeOnTheScreen();

	await pressBack();
	expect(button('New Song')).toBeOnTheScreen();
});

it("Android's back button leaves a screen that was opened from the note editor", async () => {
	await launchInEditor(songOf('C | G'));
	await tap('Record');
	await tap('Tap notes in');
	await tap('Export');
	await pressBack();
	expect(button('Add a bar')).toBeOnTheScreen();
});
