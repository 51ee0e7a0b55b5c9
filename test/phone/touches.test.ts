import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, processColor, StyleSheet } from 'react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { Touchable } from '@/components/ui/touchable';
import { songOf, withTune } from '@/test/support/songs';
import { audio, button, gestureOn, launchInEditor, tap, touch, wait } from './support/phone';

const TOUCH_EVENT = { down: 1, up: 3 };

/** The test utilities send a gesture's states but not its touches, so these go the same way by hand. */
function lowestKey(move) {
	const keyboard = screen.getByLabelText('Keyboard');
	fireEvent(keyboard, 'layout', { nativeEvent: { layout: { width: 350, height: 300 } } });
	return wait(200, () =>
		DeviceEventEmitter.emit('onGestureHandlerEvent', {
			handlerTag: gestureOn(keyboard, 'Manual').handlerTag,
			eventType: TOUCH_EVENT[move],
			changedTouches: [{ id: 0, x: 10, y: 290 }],
			numberOfTouches: move === 'down' ? 1 : 0,
		}),
	);
}

/** Android's responder system gives this finger to the held key, so only a gesture sees it. */
const tapWithSecondFinger = (name) =>
	wait(600, () => fireGestureHandler(gestureOn(button(name), 'Tap')));

const flutePitches = () =>
	audio.sounding().flatMap(({ instrument, pitch }) => (instrument === 'flute' ? pitch : []));

it('runs what React Compiler makes of the source, as a phone does', () => {
	expect(Touchable.toString()).toContain('$[0]');
});

it('a held key sounds until it is let go, while the octave buttons and Stop still work', async () => {
	await launchInEditor(songOf('C G Am F'));
	await tap('Record');
	await tap('Play');
	await lowestKey('down');
	expect(flutePitches()).toEqual([60]);

	await tapWithSecondFinger('Octave up');
	expect(button(/^C 6,/)).toBeOnTheScreen();
	await lowestKey('up');
	await wait(400);
	expect(flutePitches()).toEqual([]);

	await lowestKey('down');
	expect(flutePitches()).toEqual([72]);
	await tapWithSecondFinger('Stop');
	expect(button('Play')).toBeOnTheScreen();
});

it('a scroll that starts on a chord neither presses it nor takes the audio focus', async () => {
	await launchInEditor(songOf('C G Am F'));
	const chord = button(/, bar 1,/);
	await wait(100, () =>
		fireEvent(chord, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } }),
	);
	await wait(600, () => fireEvent(chord, 'responderTerminate'));
	expect(audio.hasFocus).toBe(false);
	expect(audio.voices).toEqual([]);
	await tap(/, bar 1,/);
	expect(audio.hasFocus).toBe(true);
});

describe('a double tap', () => {
	async function doubleTap(name) {
		const target = button(name);
		touch(target);
		await wait(150);
		touch(target);
		await wait(600);
	}

	it('acts once on Record, Stop and Delete last take, and twice on an octave button', async () => {
		const firstTake = withTune(songOf('C G Am F'), [[0, 1, 64]]);
		await launchInEditor(withTune(firstTake, [[2, 1, 67]]));
		await tap('Record');
		await doubleTap('Record');
		await doubleTap('Stop');
		await doubleTap('Delete last take');
		expect(button('Delete last take')).toBeEnabled();
		await tap('Delete last take');
		expect(button('Delete last take')).toBeDisabled();

		await doubleTap('Octave up');
		expect(button(/^C 7,/)).toBeOnTheScreen();
	});

	it('cannot reach the backdrop of the sheet that it opened', async () => {
		await launchInEditor(songOf('C G Am F'));
		touch(button(/^Tempo, /));
		await wait(150);
		// Android's gestures look through a view that has no ground.
		const front = screen.root.findAll(({ type }) => type === 'View').at(-1);
		const { position, left, width, backgroundColor } = StyleSheet.flatten(front.props.style);
		expect([position, left + width / 2]).toEqual(['absolute', 0]);
		expect(processColor(backgroundColor) >>> 24).toBeGreaterThan(0);
	});
});
