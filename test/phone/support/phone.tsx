import { jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { Root } from '@/app/root';
import { storedEntries } from '@/dev/stored-entries';
import { createNativeAudio } from '../../stand-ins/native-audio';

export const audio = createNativeAudio(Platform.OS);

const SETTLE_MS = 600;
const STEPS = 4;

/** Lets time pass, after something that the phone does. */
export async function wait(ms, event = () => {}) {
	await act(async () => event());
	// React draws only between acts, and what it draws starts timers of its own.
	for (let step = 0; step < STEPS; step++)
		await act(() => jest.advanceTimersByTimeAsync(ms / STEPS));
}

export const button = (name) => screen.getByRole('button', { name });

/** Starts the app again on whatever the last run stored. */
export async function relaunch() {
	screen.unmount();
	await start();
}

async function start() {
	jest.clearAllTimers();
	jest.mocked(AppState.addEventListener).mockClear();
	AppState.currentState = 'active';
	audio.reset();
	render(<Root />);
	await wait(SETTLE_MS);
}

/** A fresh install that holds these songs. */
export async function launch(songs = [], { audioModule = audio.module } = {}) {
	NativeModules.AudioAPIModule = audioModule;
	await AsyncStorage.clear();
	if (songs.length > 0) await AsyncStorage.multiSet(storedEntries(songs));
	await start();
}

export const openSong = (title) => tap(new RegExp(`^${title}`));

export async function launchInEditor(song, options) {
	await launch([song], options);
	await openSong(song.title);
}

/** The nearest gesture of a kind, such as "Pan", on this view or around it. */
export function gestureOn(view, kind) {
	const gestures = view.props.gesture?.toGestureArray() ?? [];
	const gesture = gestures.find(({ handlerName }) => handlerName === `${kind}GestureHandler`);
	return gesture ?? gestureOn(view.parent, kind);
}

/** A finger down and up, through the responder system or the control's own gesture. No time passes. */
export function touch(target) {
	if (!target.props.onResponderGrant)
		return act(() => fireGestureHandler(gestureOn(target, 'Tap')));
	const event = { nativeEvent: { pageX: 0, pageY: 0 } };
	fireEvent(target, 'responderGrant', event);
	fireEvent(target, 'responderRelease', event);
}

export async function tap(name, role = 'button') {
	touch(screen.getByRole(role, { name }));
	await wait(SETTLE_MS);
}

export function moveAppTo(state) {
	AppState.currentState = state;
	const { calls } = jest.mocked(AppState.addEventListener).mock;
	return wait(100, () =>
		calls.forEach(([event, listener]) => event === 'change' && listener(state)),
	);
}

export const pressBack = () => wait(SETTLE_MS, () => DeviceEventEmitter.emit('hardwareBackPress'));
