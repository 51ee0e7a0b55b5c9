import { expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { songOf } from '@/test/support/songs';
import * as ranking from '@domain/harmony/next-chords';
import { button, gestureOn, launchInEditor, tap, touch, wait } from './support/phone';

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

it('draws a confirmed chord before it works out what comes next', async () => {
	await launchInEditor(songOf('C N.C.'));
	await tap(/^No chord, bar 2,/);
	await tap(/^B diminished, /);

	const { nextChords } = ranking;
	const drawn = [];
	const spy = jest.spyOn(ranking, 'nextChords').mockImplementation((song) => {
		drawn.push(screen.queryByLabelText(/^B diminished, bar 2,/, { hidden: true }) !== null);
		return nextChords(song);
	});
	await tap('Confirm');
	spy.mockRestore();
	expect(drawn).toEqual([true]);
});
