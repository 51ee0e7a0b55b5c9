import { beforeEach, describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { songOf } from '../support/songs';
import { exportedFiles, exportedNames, failAfterWrites, removeExports } from './support/disk';
import { audio, launchInEditor, moveAppTo, tap, wait } from './support/phone';

const SONG = songOf('C | G | Am | F | '.repeat(3), { title: 'Blues in F#', tempo: 240 });
const SECONDS = 12;
const BYTES_A_SECOND = 192_000;
const TIME_TO_FINISH = 8000;

const progress = () => screen.queryByRole('progressbar');

describe('audio export on a phone', () => {
	beforeEach(async () => {
		removeExports();
		await launchInEditor(SONG);
		await tap('Export');
	});

	it('appends small renders to one file, and shares it once the app is on screen', async () => {
		await tap('Export audio');
		expect(progress()).toBeOnTheScreen();
		expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
		await moveAppTo('background');
		await wait(TIME_TO_FINISH);
		expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
		expect(shareAsync).not.toHaveBeenCalled();

		await moveAppTo('active');
		const [file] = exportedFiles();
		const sharedAs = { mimeType: 'audio/wav', dialogTitle: 'Blues in F sharp.wav' };
		expect(shareAsync).toHaveBeenCalledWith(file.uri, sharedAs);
		const promisedBytes = Buffer.from(file.bytesSync()).readUInt32LE(40);
		expect(file.size).toBe(44 + promisedBytes);
		expect(promisedBytes).toBeGreaterThan(SECONDS * BYTES_A_SECOND);
		expect(audio.renders.length).toBeGreaterThan(4);
		expect(
			audio.renders.filter(({ voices, samplesHeld }) => voices > 150 || samplesHeld > 0),
		).toEqual([]);
		expect([audio.hasFocus, progress()]).toEqual([false, null]);
	});

	it('leaves no file when the disk fills, and Retry shares a whole one', async () => {
		failAfterWrites(5);
		await tap('Export audio');
		await wait(TIME_TO_FINISH);
		expect(screen.getByText('Export failed: storage full')).toBeOnTheScreen();
		expect(exportedNames()).toEqual([]);

		await tap('Retry');
		await wait(TIME_TO_FINISH);
		expect(shareAsync).toHaveBeenCalledTimes(1);
		expect(exportedFiles()[0].size).toBeGreaterThan(SECONDS * BYTES_A_SECOND);
	});

	it('leaves no file after Cancel, or after Back', async () => {
		for (const way of ['Cancel', 'Back']) {
			await tap('Export audio');
			while (exportedFiles()[0].size < BYTES_A_SECOND) await wait(100);
			await tap(way);
			expect(screen.getByText('Export cancelled')).toBeOnTheScreen();
			await wait(TIME_TO_FINISH);
			expect([exportedNames(), progress()]).toEqual([[], null]);
		}
		expect(shareAsync).not.toHaveBeenCalled();
		expect(deactivateKeepAwake).toHaveBeenCalledTimes(2);
	});
});
