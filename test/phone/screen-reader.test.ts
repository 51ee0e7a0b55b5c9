import { expect, it, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { songOf } from '@/test/support/songs';
import { button, launchInEditor, wait } from './support/phone';

const announced = () => jest.mocked(AccessibilityInfo.announceForAccessibility).mock.calls.flat();

/** What VoiceOver and TalkBack each send for a double tap. */
const activate = (name) =>
	wait(800, () =>
		fireEvent(button(name), Platform.OS === 'ios' ? 'accessibilityTap' : 'click', {
			nativeEvent: {},
		}),
	);

it('presses buttons, and hears a changed value and a banner', async () => {
	await launchInEditor(songOf('C G', { tempo: 100 }));
	await activate(/^Tempo, /);
	expect(announced()).toEqual([]);

	jest.mocked(AsyncStorage.setItem).mockRejectedValue(new Error('database or disk is full'));
	await activate('Increase tempo');
	expect(announced()).toEqual(['101 BPM']);
	await wait(2000);
	expect(announced().at(-1)).toMatch(/storage is full/i);
});
