import { describe, expect, it } from 'vitest';
import { accepted } from '@/dev/probe-format';
import { answer as audioAnswer } from '@/dev/questions/audio';
import { answer } from '@/dev/questions/midi';
import { readWav } from '@/test/support/read-wav';
import { readMidi } from '@/test/support/read-midi';

const ask = (fields) => accepted(answer({ key: 'D major', text: 'D A', ...fields }));

describe("the probe's midi", () => {
	it('exports the asked song, grown to hold its melody', () => {
		const { fileName, base64 } = ask({
			title: 'Песня',
			tempo: 164,
			melody: [{ startBeat: 9, lengthBeats: 1, pitch: 74 }],
			patterns: { harmony: 'bossa-nova-keys-nylon', drums: null },
		});
		const { tracks } = readMidi(Buffer.from(base64, 'base64'));
		expect(fileName).toBe('Песня.mid');
		expect(tracks.map(({ name }) => name)).toEqual(['Песня', 'Melody', 'Keys/guitar', 'Bass']);
		expect(tracks[0].eventsOf('setTempo')).toMatchObject([{ microsecondsPerBeat: 365_853 }]);
		expect(tracks[1].notes).toMatchObject([{ pitch: 74, on: 4320, off: 4800 }]);
		expect(tracks[2].eventsOf('programChange')).toMatchObject([{ programNumber: 24 }]);
	});

	it.each([
		[{ tempo: 300 }, 'from 40 to 240'],
		[{ timeSig: '5/4' }, '4/4, 3/4, 6/8'],
		[{ timeSig: '3/4', patterns: { drums: 'pop-drums-backbeat' } }, 'no drums pattern'],
		[{ melody: [{ startBeat: 0, lengthBeats: 1, pitch: 128 }] }, 'from 0 to 127'],
		[{ melody: [{ startBeat: 2000, lengthBeats: 1, pitch: 60 }] }, 'up to 256 bars'],
	])('refuses %j', (fields, reason) => {
		expect(() => ask(fields)).toThrow(reason);
	});
});

describe("the probe's audio", () => {
	it('exports the asked song', async () => {
		const question = { key: 'F# major', text: 'F#7', title: 'Blues in F#', tempo: 120 };
		const { fileName, base64 } = accepted(await audioAnswer(question));
		const { duration } = await readWav(Buffer.from(base64, 'base64'));
		expect(fileName).toBe('Blues in F sharp.wav');
		expect(Math.floor(duration)).toBe(2);
	});

	it('refuses a song of over 15 minutes', async () => {
		const question = { key: 'C major', text: 'C | '.repeat(151), tempo: 40 };
		await expect(audioAnswer(question)).rejects.toThrow('this song lasts 15:06');
	});
});
