import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { songOf } from '../support/songs';
import { button, launchInEditor, tap, wait } from './support/phone';

it('on a phone, a chorus is added, and keeps its words without Done', async () => {
	await launchInEditor(songOf('C G Am F'));
	await tap('Add a section');
	await tap('Add chorus');
	await tap(/^Chorus, Pop, Big/);
	await tap('Add words');
	fireEvent.changeText(screen.getByLabelText('Words'), 'Paper kites');
	await wait(1000);
	expect(screen.getByText('Paper kites', { includeHiddenElements: true })).toBeOnTheScreen();
	await tap('Done');
	expect(button(/^Chorus, .*Paper kites$/)).toBeOnTheScreen();
});
