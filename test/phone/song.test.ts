import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { File, Paths } from 'expo-file-system';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { shareAsync } from 'expo-sharing';
import { demoSongs } from '@/dev/demo-songs';
import { sheetNamed } from '@/test/support/sheets';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { readMidi } from '../support/read-midi';
import {
	audio,
	button,
	launch,
	launchInEditor,
	openSong,
	relaunch,
	tap,
	wait,
} from './support/phone';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

describe('on a phone', () => {
	it('a song is created, edited, played, exported and kept', async () => {
		await launch();
		expect(screen.getByText('No songs yet')).toBeOnTheScreen();
		await tap('New Song');
		await tap(/^Build my own/);
		fireEvent.changeText(screen.getByLabelText('Title'), 'Песня');
		await tap('Create song');

		await tap(/^No chord, bar 1,/);
		await tap(/^B diminished, /);
		await tap('Confirm');
		expect(button(/^B diminished, bar 1,/)).toBeOnTheScreen();
		expect(impactAsync).toHaveBeenCalledTimes(1);

		await wait(2000);
		audio.voices = [];
		jest.clearAllMocks();
		await tap('Play');
		await wait(1000);
		const heard = new Set(audio.voices.map((voice) => voice.instrument));
		expect(heard).toEqual(new Set(['standard_kit', 'electric_bass', 'piano']));
		expect(audio.voices.find((voice) => voice.instrument === 'electric_bass').pitch).toBe(47);
		expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
		await tap('Stop');
		expect(audio.sounding()).toEqual([]);
		expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);

		await tap('Export');
		await tap(/^MIDI/, 'radio');
		await tap('Export MIDI');
		const file = new File(Paths.cache, 'exports', 'Песня.mid');
		expect(shareAsync).toHaveBeenCalledWith(
			file.uri,
			expect.objectContaining({ mimeType: 'audio/midi' }),
		);
		const [firstChord] = readMidi(file.bytesSync()).tracks[0].eventsOf('marker');
		expect(firstChord.text).toBe('Bdim');

		await relaunch();
		await openSong('Песня');
		expect(button(/^B diminished, bar 1,/)).toBeOnTheScreen();
	});

	it('a famous progression is previewed, and becomes a song', async () => {
		await launch();
		await tap('New Song');
		await tap(/^From famous progression/);
		const [{ name }] = PROGRESSIONS;
		await tap(`Preview ${name}`);
		expect(audio.sounding()).not.toEqual([]);

		await tap(new RegExp(`^${name}`));
		await tap('Create song');
		expect(button(/^C( major)?, bar 1,/)).toBeOnTheScreen();
	});

	it('a chord is reharmonized by ear', async () => {
		await launchInEditor(demoSongs()[0]);
		await tap('Reharmonize');
		await tap(/^A minor, relative minor/);
		expect(audio.sounding()).not.toEqual([]);
		await tap(/^Apply/);
		await tap('Back');
		expect(button(/^A minor, bar 1,/)).toBeOnTheScreen();
	});
});

it('a sheet from the clipboard becomes a song, once the clipboard may be read', async () => {
	await launch();
	await tap('New Song');
	await tap('Paste a chord sheet');
	jest.mocked(getStringAsync).mockRejectedValueOnce(new Error('Not allowed'));
	await tap('Paste');
	expect(screen.getByText(/^Nothing to paste/)).toBeOnTheScreen();

	jest.mocked(getStringAsync).mockResolvedValueOnce(sheetNamed('chordpro'));
	await tap('Paste');
	expect(screen.getByLabelText('Chord sheet')).toHaveTextContent(/\[D\]Fold the morning/);
	await tap('Create song');
	expect(button(/^Paper Boats,/)).toBeOnTheScreen();
});
