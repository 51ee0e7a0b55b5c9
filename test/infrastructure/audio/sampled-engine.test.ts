import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loudness } from '@/scripts/samples/loudness';
import { between, spectrum } from '@/scripts/samples/signal';
import { centsSharp } from '@/scripts/samples/tuning';
import { mono, onsetNear, peakDb } from '@/test/support/audio-measures';
import { createOfflineEngine, recordingOf } from '@/test/support/render-audio';
import { CLICK_PITCH } from '@application/ports/audio-engine';
import { DRUM_NOTES, INSTRUMENTS } from '@domain/accompaniment/instrument';
import { peak } from '@domain/audio/waveform';
import { range } from '@domain/numbers';
import { LEVEL_DECIBELS } from '@domain/song/levels';
import { NORMAL_LEVELS } from '@domain/song/song';
import { MAX_VOICES } from '@infrastructure/audio/sampler';

const ALL = Object.keys(INSTRUMENTS);
const SOUNDING = -35;

/** Renders what `play` does with one instrument in the band, in mono and without the room. */
async function hear(instrument, seconds, play) {
	const { engine, clock, render } = await createOfflineEngine(seconds, [instrument], {
		dry: true,
	});
	engine.setInstrument('harmony', instrument);
	const on = (pitch, time, velocity = 100) => engine.noteOn('harmony', pitch, velocity, time);
	const off = (pitch, time) => engine.noteOff('harmony', pitch, time);
	play({ on, off, engine, clock });
	const audio = mono(await render());
	return (from = 0, to = seconds) => between(audio, from, to);
}

describe('the sampled engine', () => {
	it.each(ALL.filter((id) => !id.endsWith('_kit')))('plays the %s in tune', async (id) => {
		for (const pitch of id.endsWith('_bass') ? [33, 41, 48] : [53, 60, 69, 78]) {
			const audio = await hear(id, 1.2, ({ on }) => on(pitch, 0));
			expect(Math.abs(centsSharp(audio(), pitch)), `${pitch}`).toBeLessThanOrEqual(5);
		}
	});

	it('holds a sustained note for longer than its sample, until it is let go', async () => {
		const audio = await hear('flute', 8, ({ on, off }) => {
			on(72, 0);
			off(72, 7);
		});
		expect(Math.abs(loudness(audio(6, 7)) - loudness(audio(0, 1)))).toBeLessThan(2);
		expect(peak(audio(7.1))).toBe(0);
	});

	it('sounds a key that is let go in the same instant', async () => {
		const audio = await hear('flute', 1, ({ on, off }) => {
			on(72, 0);
			off(72, 0);
		});
		expect(peakDb(audio(0, 0.1))).toBeGreaterThan(SOUNDING);
		expect(peak(audio(0.1))).toBe(0);
	});

	it('lets go of the older of two notes on one pitch, even after its sample has run out', async () => {
		const audio = await hear('muted_guitar', 3, ({ on, off, clock }) => {
			on(45, 0);
			clock.now = 1.9;
			on(45, 2);
			off(45, 2);
		});
		expect(peakDb(audio(2.1))).toBeGreaterThan(SOUNDING);
	});

	it('shortens a slow fade at a fast tempo', async () => {
		const tailAt = async (tempo) => {
			const audio = await hear('pad', 1, ({ on, off, engine }) => {
				engine.setTempo(tempo, 0);
				on(60, 0);
				off(60, 0.5);
			});
			return peak(audio(0.63));
		};
		expect(await tailAt(60)).toBeGreaterThan(0);
		expect(await tailAt(240)).toBe(0);
	});

	it('lets an open hi-hat ring past its note-off, until a closed one cuts it', async () => {
		const audio = await hear('standard_kit', 2, ({ on, off }) => {
			on(DRUM_NOTES.openHat, 0);
			off(DRUM_NOTES.openHat, 0.05);
			on(DRUM_NOTES.hat, 0.3, 1);
		});
		expect(peakDb(audio(0.2, 0.3))).toBeGreaterThan(SOUNDING);
		expect(peakDb(audio(0.34))).toBeLessThan(-70);
	});

	it('clicks with no instrument loaded', async () => {
		const { engine, render } = await createOfflineEngine(1);
		engine.noteOn('metronome', CLICK_PITCH.downbeat, 100, 0.5);
		const click = await recordingOf({ instrument: 'click', pitch: CLICK_PITCH.downbeat });
		expect(onsetNear(mono(await render()), 0.5, [click])).toBeCloseTo(0.5, 3);
	});

	it('withdraws what has not started, and forgets that it was held', async () => {
		const audio = await hear('organ', 3, ({ on, off, engine }) => {
			on(60, 0.1);
			on(64, 1);
			engine.withdrawFrom(1);
			off(60, 0.5);
			on(64, 2);
			off(64, 2.5);
		});
		expect(peakDb(audio(0.4, 0.5))).toBeGreaterThan(SOUNDING);
		expect(peak(audio(0.6, 1.99))).toBe(0);
		expect(peakDb(audio(2.4, 2.5))).toBeGreaterThan(SOUNDING);
		expect(peak(audio(2.6))).toBe(0);
	});

	it('withdraws a note-off that is not yet due, but not that of a live key', async () => {
		const audio = await hear('organ', 3, ({ on, off, engine }) => {
			engine.setInstrument('live', 'organ');
			engine.noteOn('live', 67, 100, 0);
			engine.noteOff('live', 67, 1);
			on(60, 0);
			off(60, 1);
			engine.withdrawFrom(0.5);
			off(60, 2);
		});
		expect(peakDb(audio(1.9, 2))).toBeGreaterThan(SOUNDING);
		expect(peak(audio(2.1))).toBe(0);
	});

	it.each(['quiet', 'loud', 'off'])('turns a sounding note to %s within 20 ms', async (level) => {
		const steady = await hear('organ', 1, ({ on }) => on(60, 0));
		const changed = await hear('organ', 1, ({ on, engine, clock }) => {
			on(60, 0);
			clock.now = 0.5;
			engine.setLevels({ ...NORMAL_LEVELS, harmony: level });
		});
		expect(changed(0, 0.5)).toEqual(steady(0, 0.5));
		expect(peakDb(changed(0.521)) - peakDb(steady(0.521))).toBeCloseTo(LEVEL_DECIBELS[level]);
	});

	it("keeps the melody's note when the band lets go of the same one, or has too many", async () => {
		const audio = await hear('flute', 1, ({ on, off, engine }) => {
			engine.setInstrument('melody', 'flute');
			engine.noteOn('melody', 60, 100, 0);
			on(60, 0.05);
			off(60, 0.1);
			range(0, 2 * MAX_VOICES).forEach(() => on(84, 0.2, 1));
		});
		expect(spectrum(audio(0.5))(60)).toBeGreaterThan(spectrum(audio(0.5))(84));
	});

	it('does not bring a fading note back when it is stopped', async () => {
		const fading = ({ on, off }) => {
			on(60, 0);
			off(60, 0.5);
		};
		const left = await hear('pad', 1, fading);
		const stopped = await hear('pad', 1, (keys) => {
			fading(keys);
			keys.clock.now = 0.7;
			keys.engine.stopAll();
		});
		expect(peak(stopped(0.6, 0.7))).toBeCloseTo(peak(left(0.6, 0.7)), 4);
		expect(peak(stopped(0.7))).toBeLessThanOrEqual(peak(left(0.7)));
		expect(peak(stopped(0.74))).toBe(0);
	});

	it('gives up the oldest voice when there are too many', async () => {
		const lowNoteAmong = async (others) => {
			const audio = await hear('flute', 1, ({ on }) => {
				on(48, 0);
				range(0, others).forEach(() => on(84, 0.2, 5));
			});
			return spectrum(audio(0.3))(48);
		};
		expect(
			(await lowNoteAmong(MAX_VOICES)) / (await lowNoteAmong(MAX_VOICES - 1)),
		).toBeLessThan(0.001);
	});

	it('stays under full scale with ten keys down', async () => {
		const audio = await hear('flute', 1, ({ on }) =>
			range(60, 70).forEach((pitch) => on(pitch, 0, 127)),
		);
		expect(peak(audio())).toBeGreaterThan(0.9);
		expect(peakDb(audio())).toBeLessThan(-0.5);
	});

	it('follows the volume, whether it moves in silence or during a note', async () => {
		const full = await hear('flute', 1, ({ on }) => on(72, 0));
		const movedFirst = await hear('flute', 1, ({ on, engine }) => {
			engine.setVolume(0.5);
			on(72, 0);
		});
		const movedDuring = await hear('flute', 1, ({ on, engine }) => {
			on(72, 0);
			engine.setVolume(0);
		});
		expect(peakDb(full()) - peakDb(movedFirst())).toBeCloseTo(12, 0);
		expect(peak(movedDuring())).toBe(0);
	});

	it('makes no sound while inactive, and keeps nothing in the room for the next Play', async () => {
		const { engine, render } = await createOfflineEngine(1, ['pad']);
		engine.setInstrument('harmony', 'pad');
		engine.noteOn('harmony', 60, 100, 0);
		engine.deactivate();
		engine.noteOn('harmony', 64, 100, 0);
		expect(engine.isReady(['pad'])).toBe(false);

		await engine.activate();
		engine.noteOn('harmony', 67, 100, 0.5);
		const audio = mono(await render());
		expect(peak(between(audio, 0, 0.5))).toBe(0);
		expect(peakDb(audio)).toBeGreaterThan(SOUNDING);
	});

	it('leaves no voice stuck after any playing, once everything is stopped', async () => {
		const step = fc.record({
			action: fc.constantFrom('on', 'on', 'off', 'withdraw', 'wait'),
			pitch: fc.integer({ min: 60, max: 62 }),
			ahead: fc.integer({ min: -30, max: 800 }).map((ms) => ms / 1000),
		});
		const property = fc.asyncProperty(
			fc.array(step, { minLength: 10, maxLength: 30 }),
			async (steps) => {
				let stoppedAt;
				const audio = await hear('strings', 3, ({ on, off, engine, clock }) => {
					for (const { action, pitch, ahead } of steps) {
						if (action === 'on') on(pitch, clock.now + ahead);
						if (action === 'off') off(pitch, clock.now + ahead);
						if (action === 'withdraw') engine.withdrawFrom(clock.now + ahead);
						if (action === 'wait') clock.now += 0.06;
					}
					engine.stopAll();
					stoppedAt = clock.now;
				});
				expect(peak(audio(stoppedAt + 0.04))).toBe(0);
			},
		);
		await fc.assert(property, { seed: 1, numRuns: 40 });
	});
});
