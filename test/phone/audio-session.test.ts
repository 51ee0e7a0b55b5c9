import { beforeEach, describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { songOf } from '@/test/support/songs';
import { AUDIO_IDLE_MS } from '@application/transport/audio-output';
import {
	audio,
	button,
	launchInEditor,
	moveAppTo,
	openSong,
	relaunch,
	tap,
	wait,
} from './support/phone';

const SONG = songOf('C | G | Am | F', { loopOn: true });
const NO_SOUND = /^Sound could not start/;

async function playSong() {
	await launchInEditor(SONG);
	await tap('Play');
	expect(audio.sounding()).not.toEqual([]);
}

async function recordG() {
	await launchInEditor(SONG);
	await tap('Record');
	expect(button('Delete last take')).toBeDisabled();
	await tap('Record');
	await wait(2500);
	fireEvent(button(/^G 4,/), 'accessibilityTap');
	await wait(100);
	expect(audio.sounding()).toContainEqual(
		expect.objectContaining({ instrument: 'flute', pitch: 67 }),
	);
}

async function melodyAfterRelaunch() {
	await relaunch();
	await openSong(SONG.title);
	await tap('Play');
	return audio.voices.filter((voice) => voice.instrument === 'flute').map((voice) => voice.pitch);
}

function expectPaused() {
	expect(button('Play')).toBeOnTheScreen();
	expect(audio.sounding()).toEqual([]);
	expect(audio).toMatchObject({ hasFocus: false, context: { state: 'suspended' } });
}

describe('the audio session', () => {
	// The library logs each time that iOS refuses it during a call.
	beforeEach(() => void jest.spyOn(console, 'log').mockImplementation(() => undefined));

	it('leaves other apps playing until Play, then sounds through the silent switch', async () => {
		await launchInEditor(SONG);
		expect(audio).toMatchObject({ hasFocus: false, sessionActive: false });

		await tap('Play');
		expect(audio).toMatchObject({ category: 'playback', hasFocus: true });
		expect(audio.sessionActive).toBe(Platform.OS === 'ios');
		expect(audio.context.sampleRate).toBe(48_000);
	});

	it('leaves them playing through a scroll that starts on a chord', async () => {
		await launchInEditor(SONG);
		const chord = button(/^G( major)?, bar 2,/);
		await wait(200, () =>
			fireEvent(chord, 'responderGrant', { nativeEvent: { pageX: 0, pageY: 0 } }),
		);
		await wait(200, () => fireEvent(chord, 'responderTerminate'));
		expect(audio).toMatchObject({ hasFocus: false, sessionActive: false, voices: [] });
		expect(audio.context.state).toBe(Platform.OS === 'android' ? 'running' : 'suspended');

		await wait(AUDIO_IDLE_MS + 1000);
		expect(audio.context.state).toBe('suspended');
	});

	it('plays on a new context after a failed start, and tries once only', async () => {
		await launchInEditor(SONG);
		const first = audio.context;
		audio.failingStarts = 1;
		await tap('Play');
		expect(screen.queryByText(NO_SOUND)).toBeNull();
		expect(audio.context).not.toBe(first);
		expect(audio.sounding()).not.toEqual([]);

		await moveAppTo('background');
		audio.failingStarts = Infinity;
		await tap('Play');
		expect(screen.getByText(NO_SOUND)).toBeOnTheScreen();

		audio.failingStarts = 0;
		audio.voices = [];
		await tap('Play');
		expect(audio.sounding()).not.toEqual([]);
	});

	it('stops its stream in the background, where Android runs no timers', async () => {
		await playSong();
		const frozen = ['setTimeout', 'setInterval'].map((timer) =>
			jest.spyOn(globalThis, timer).mockReturnValue(0),
		);
		await moveAppTo('background');
		frozen.forEach((timer) => timer.mockRestore());
		expectPaused();
	});

	it.each([
		{ disk: 'has room', folder: '/cache' },
		{ disk: 'is full', folder: '' },
	])('decodes a copy of each sample natively if it can: the disk $disk', async ({ folder }) => {
		const copy = jest
			.spyOn(Asset.prototype, 'downloadAsync')
			.mockImplementation(async function () {
				this.localUri = folder ? this.uri.replace('//', `//${folder}`) : null;
				if (!folder) throw new Error('No space left on device');
			});
		await playSong();
		copy.mockRestore();
		expect(audio.voices.map(({ path }) => path)).toContain(`${folder}/standard_kit_36.flac`);
	});

	it('is handed back once the app has been quiet for a while', async () => {
		await playSong();
		await tap('Stop');
		expect(audio.hasFocus).toBe(true);

		await wait(AUDIO_IDLE_MS + 1000);
		expectPaused();
		expect(audio.sessionActive).toBe(false);
	});

	it('pauses for a call or another app, and plays again only when asked', async () => {
		await playSong();
		await wait(200, audio.startCall);
		expectPaused();

		await wait(200, audio.endCall);
		expectPaused();
		await tap('Play');
		expect(audio.sounding()).not.toEqual([]);
	});

	it('plays on when headphones go in, and pauses when they come out', async () => {
		await playSong();
		await wait(500, () => audio.plugHeadphones(true));
		expect(button('Stop')).toBeOnTheScreen();

		await wait(500, () => audio.plugHeadphones(false));
		expectPaused();
	});

	it('ends a recording on backgrounding, and the take outlives the app', async () => {
		await recordG();
		await moveAppTo('background');
		expect(audio.sounding()).toEqual([]);
		expect(audio.hasFocus).toBe(false);

		expect(await melodyAfterRelaunch()).toEqual([67]);
	});

	it('queues no volume changes on a stopped clock, where a phone would drop the last', async () => {
		await launchInEditor(SONG);
		await tap('Back');
		await tap('Settings');
		await wait(AUDIO_IDLE_MS + 1000);
		const queued = audio.gainEvents;
		const slider = screen.getByLabelText('Master volume');
		fireEvent(slider, 'slidingStart');
		for (const percent of [70, 50, 35]) fireEvent(slider, 'valueChange', percent);
		expect(screen.getByText('35%')).toBeOnTheScreen();
		expect(audio.gainEvents).toBe(queued);
	});

	it('shows a notice where the audio module is missing, and the song stays editable', async () => {
		await launchInEditor(SONG, { audioModule: null });
		await tap('Play');
		expect(screen.getByText(NO_SOUND)).toBeOnTheScreen();

		await tap(/^G( major)?, bar 2,/);
		await tap(/^B diminished, /);
		await tap('Confirm');
		expect(button(/^B diminished, bar 2,/)).toBeOnTheScreen();
		await tap('Export');
		await tap('Export audio');
		expect(screen.getByText('Export failed: the instruments did not load')).toBeOnTheScreen();
		await tap(/^MIDI/, 'radio');
		await tap('Export MIDI');
		expect(shareAsync).toHaveBeenCalledTimes(1);
		expect(audio.context).toBeNull();
	});

	if (Platform.OS === 'ios') {
		it('plays on under Control Centre, and saves at once', async () => {
			await playSong();
			await tap(/^G( major)?, bar 2,/);
			await tap(/^B diminished, /);
			await tap('Confirm');
			await moveAppTo('inactive');
			expect(button('Stop')).toBeOnTheScreen();
			expect(audio.sounding()).not.toEqual([]);

			await relaunch();
			await openSong(SONG.title);
			expect(button(/^B diminished, bar 2,/)).toBeOnTheScreen();
		});

		it.each(['comes back', 'is ended there'])(
			'records on under the app switcher, and has the take once if the app %s',
			async (outcome) => {
				await recordG();
				await moveAppTo('inactive');
				expect(button('Stop')).toBeOnTheScreen();
				if (outcome === 'comes back') {
					await moveAppTo('active');
					await tap('Stop');
					await wait(1000);
				}
				expect(await melodyAfterRelaunch()).toEqual([67]);
			},
		);

		it('says so when a call keeps the audio, and recovers after it', async () => {
			await launchInEditor(SONG);
			audio.startCall();
			await tap('Play');
			expect(screen.getByText(NO_SOUND)).toBeOnTheScreen();

			audio.endCall();
			await tap('Play');
			expect(screen.queryByText(NO_SOUND)).toBeNull();
			expect(audio.sounding()).not.toEqual([]);
		});
	}
});
