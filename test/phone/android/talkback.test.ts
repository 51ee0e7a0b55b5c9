import { expect, it } from '@jest/globals';
import { waitFor } from '@testing-library/react-native';
import { songOf } from '@/test/support/songs';
import { button, launchInEditor, pressBack, tap } from '../support/phone';

const isHiddenFromTalkBack = (element) =>
	element !== null &&
	(element.props.importantForAccessibility === 'no-hide-descendants' ||
		isHiddenFromTalkBack(element.parent));

it('hides the screen behind a sheet from TalkBack, which knows no modal flag', async () => {
	await launchInEditor(songOf('C | G'));
	const behind = button('Add a bar');
	await tap(/^Tempo, /);
	await waitFor(() => expect(isHiddenFromTalkBack(behind)).toBe(true));
	expect(isHiddenFromTalkBack(button('Increase tempo'))).toBe(false);

	await pressBack();
	expect(isHiddenFromTalkBack(behind)).toBe(false);
});
