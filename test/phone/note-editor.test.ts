import { expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { BEAT_WIDTH, ROW_HEIGHT } from '@/components/note-editor/grid-size';
import { songOf } from '@/test/support/songs';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { noteRows } from '@domain/song/note-rows';
import { audio, button, gestureOn, launchInEditor, tap, wait } from './support/phone';

it('a note is tapped in, dragged and undone through the gestures of a phone', async () => {
	const song = songOf('C G Am F');
	await launchInEditor(song);
	await tap('Record');
	await tap('Tap notes in');
	const finger = (beat, pitch) => {
		const [x, y] = [beat * BEAT_WIDTH + 5, noteRows(song).indexOf(pitch) * ROW_HEIGHT + 15];
		return { x, y, absoluteX: x, absoluteY: y };
	};
	const cells = gestureOn(screen.getByTestId('note-cells'), 'Tap');
	await wait(100, () => fireGestureHandler(cells, [{ state: State.ACTIVE, ...finger(1, 64) }]));
	expect(audio.sounding()).toMatchObject([{ instrument: 'flute', pitch: 64 }]);

	await wait(100, () =>
		fireGestureHandler(gestureOn(button(/^E 4, bar 1, beat 2,/), 'Pan'), [
			{ state: State.BEGAN, ...finger(1, 64) },
			{ state: State.ACTIVE, ...finger(1, 64) },
			finger(2, 65),
			finger(4, 67),
			{ state: State.END },
		]),
	);
	expect(button(/^G 4, bar 2, beat 1, lasts 1 beat, in the chord/)).toBeOnTheScreen();
	await tap('Undo');
	expect(button(/^E 4, bar 1, beat 2,/)).toBeOnTheScreen();
});

it('a visit to the tempo sheet is one undo step, which the Record screen cannot reach', async () => {
	await launchInEditor(songOf('C7', { band: genreBand('blues', '4/4'), tempo: 100 }));
	for (const name of [/^Tempo, /, 'Increase tempo', 'Increase tempo', 'Close', 'Record'])
		await tap(name);
	expect(button('Undo')).toBeDisabled();
	expect(button('Quantize 1/16, swung')).toBeOnTheScreen();
	await tap('Back');
	await tap('Undo');
	expect(button('Tempo, 100 BPM')).toBeOnTheScreen();
});
