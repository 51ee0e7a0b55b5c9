import { expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { songOf } from '@/test/support/songs';
import { button, gestureOn, launchInEditor, tap, wait } from './support/phone';

const EIGHT_BARS = songOf('C G Am F C G F C');

const handle = (name) => screen.getByLabelText(name);

function middleOf(view) {
	const { left, width } = StyleSheet.flatten(view.props.style);
	return left + width / 2;
}

it('a long press on a chord opens its menu', async () => {
	await launchInEditor(EIGHT_BARS);
	const finger = { state: State.ACTIVE, x: 40, y: 100 };
	await wait(600, () => fireGestureHandler(gestureOn(button(/, bar 1,/), 'LongPress'), [finger]));
	await tap(/^Delete/);
	expect(button(/^No chord, bar 1,/)).toBeOnTheScreen();
});

it('a loop handle follows a drag', async () => {
	await launchInEditor(EIGHT_BARS);
	const [start, end] = ['Loop start', 'Loop end'].map(handle).map(middleOf);
	await wait(600, () =>
		fireGestureHandler(gestureOn(handle('Loop end'), 'Pan'), [
			{ state: State.BEGAN, x: end },
			{ state: State.ACTIVE, x: end - 10 },
			{ x: (start + end) / 2 },
		]),
	);
	expect(handle('Loop end')).toHaveAccessibilityValue({ text: 'Bar 4' });
	expect(button('Loop')).toBeSelected();
});

it('a screen reader adjusts the loop handles', async () => {
	await launchInEditor(EIGHT_BARS);
	for (const [name, actionName, text] of [
		['Loop start', 'increment', 'Bar 2'],
		['Loop end', 'decrement', 'Bar 7'],
	]) {
		// iOS makes a view adjustable only for this, and only when it has no `role`.
		const { accessibilityRole, role } = handle(name).props;
		expect([accessibilityRole, role]).toEqual(['adjustable', undefined]);
		await wait(100, () =>
			fireEvent(handle(name), 'accessibilityAction', { nativeEvent: { actionName } }),
		);
		expect(handle(name)).toHaveAccessibilityValue({ text });
	}
});
