import { describe, expect, it } from 'vitest';
import { songOf } from '@/test/support/songs';
import {
	describeAudioSize,
	describeTracks,
	lengthRefusal,
	loopReminder,
	missingStep,
	NO_CHOICES,
	planExport,
} from '@domain/export/export-plan';
import { EXPORT_FORMATS } from '@domain/settings';
import { setLoop, setLoopOn } from '@domain/song/loop';

const NO_BAND = { band: { drums: null, bass: null, harmony: null } };

const plan = (song, format, choices) => planExport(song, format, { ...NO_CHOICES, ...choices });
const slowBars = (bars) => songOf('C | '.repeat(bars), { tempo: 40 });

describe('the plan of an export', () => {
	it('says that it holds the whole song while only some bars are looped', () => {
		const whole = setLoopOn(songOf('C | G | Am | F'), true);
		const part = setLoop(whole, { fromBar: 2, toBar: 4 });
		expect([whole, part, setLoopOn(part, false)].map(loopReminder)).toEqual([
			null,
			'Whole song, not just looped bars 3–4',
			null,
		]);
	});

	it('says what an empty song lacks for each kind of file', () => {
		const missing = (song) => EXPORT_FORMATS.map((format) => missingStep(plan(song, format)));
		const notes = 'Add a chord or a melody first';
		expect(missing(songOf('N.C.', NO_BAND))).toEqual([notes, notes, 'Add a chord first', null]);
		expect(missing(songOf('N.C.'))).toEqual([null, null, 'Add a chord first', null]);
		expect(missing(songOf('C', NO_BAND))).toEqual([
			'Choose a pattern first',
			'Tick at least one track',
			null,
			null,
		]);
	});

	it('names the tracks, unless they are all that can be heard', () => {
		const named = (text, format, ticks = {}) =>
			describeTracks(plan(songOf(text), format, { ticks }));
		expect(named('C', 'midi')).toBe('All tracks');
		expect(named('C', 'audio', { chords: true })).toBe('All tracks');
		expect(named('C', 'midi', { chords: true, harmony: false })).toBe('Bass, Drums, Chords');
		expect(named('N.C.', 'audio')).toBe('Drums');
	});

	it('repeats only a short loop, and sizes the audio by what it plays', () => {
		const size = (bars, times) => describeAudioSize(plan(slowBars(bars), 'audio', { times }));
		expect([size(10, 1), size(10, 4), size(20, 1), size(20, 4)]).toEqual([
			'12\u00a0MB',
			'46\u00a0MB',
			'23\u00a0MB',
			'23\u00a0MB',
		]);
	});

	it('refuses audio past 15 minutes, and nothing else', () => {
		expect(lengthRefusal(plan(slowBars(150), 'audio'))).toBeNull();
		expect(lengthRefusal(plan(slowBars(151), 'audio'))).toMatch(
			/up to 15 minutes.*lasts 15:06/,
		);
		expect(lengthRefusal(plan(slowBars(151), 'midi'))).toBeNull();
	});
});
