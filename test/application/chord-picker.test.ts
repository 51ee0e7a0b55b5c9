import { describe, expect, it } from 'vitest';
import { seededRandom } from '@/dev/seeded-random';
import { openPlayer, settle } from '@/test/support/player';
import { looping, songAt120 } from '@/test/support/songs';
import { chord, pitchClassesOf, symbols } from '@/test/support/theory';
import { mean, range } from '@domain/numbers';
import { describePlace } from '@domain/song/bar-range';
import { readSheetAt } from '@domain/song/sheet/paste-sheet';
import { describeTap, TENSION_TONES } from '@domain/theory/catalogue/tension-tones';
import { chordOn } from '@domain/theory/chord';
import { definingIntervals, QUALITIES, TONE } from '@domain/theory/quality';

async function openPicker(text, beat = 0) {
	const app = await openPlayer(songAt120(text));
	app.editor.selectBlock(beat);
	app.chordPicker.begin();
	return {
		...app,
		song: () => app.editor.store.getState().song,
		written: () => symbols(app.editor.store.getState().song.chords),
		visit: () => app.chordPicker.store.getState().visit,
		/** The pitches that an action starts before any time has passed, lowest first. */
		sounded(action) {
			app.wait(0.2);
			const earlier = app.engine.notes.length;
			action();
			return app.engine.notes
				.slice(earlier)
				.map(({ pitch }) => pitch)
				.sort((a, b) => a - b);
		},
	};
}

describe('trying a chord', () => {
	it("sounds every quality's defining notes at once, over its root", async () => {
		const app = await openPicker('C G', 4);
		for (const root of [0, 7, 10]) {
			for (const { name } of QUALITIES) {
				const [bass, ...voicing] = app.sounded(() =>
					app.chordPicker.pick(chordOn(root, name)),
				);
				const wanted = definingIntervals(name).map((interval) => (root + interval) % 12);
				expect(bass, name).toBe(36 + root);
				expect(
					voicing.map((pitch) => pitch % 12),
					name,
				).toEqual(expect.arrayContaining(wanted));
			}
		}
	});

	it('cuts the last audition', async () => {
		const app = await openPicker('C');
		app.sounded(() => app.chordPicker.pick(chord('Dm')));
		app.sounded(() => app.chordPicker.pick(chord('C/E')));
		expect(pitchClassesOf(app.engine.heldNotes())).toEqual([0, 4, 7]);
	});

	it('moves with the voicing octave', async () => {
		const app = await openPicker('C G', 4);
		const [low, middle, high] = [3, 4, 5].map((voicingOctave) =>
			mean(app.sounded(() => app.chordPicker.adjust({ voicingOctave })).slice(1)),
		);
		expect(middle - low).toBeGreaterThan(3);
		expect(high - middle).toBeGreaterThan(3);
	});

	it('never drifts from its register over 256 random chords', async () => {
		const app = await openPicker('N.C.');
		const random = seededRandom(3);
		const centres = range(0, 256).map(() => {
			const next = chordOn(random.below(12), random.pick(QUALITIES).name);
			const [, ...voicing] = app.sounded(() => app.chordPicker.pick(next));
			app.chordPicker.confirm();
			app.chordPicker.advance();
			return mean(voicing);
		});
		expect(app.song().chords).toHaveLength(256);
		expect(Math.min(...centres)).toBeGreaterThanOrEqual(57);
		expect(Math.max(...centres)).toBeLessThanOrEqual(72);
		expect(Math.abs(mean(centres.slice(0, 64)) - mean(centres.slice(-64)))).toBeLessThan(2);
	});

	it('has the band play it while the song plays, until the Picker closes', async () => {
		const app = await openPicker('C G Am F', 4);
		const bassInBarTwo = async () => {
			const earlier = app.engine.notes.length;
			app.chordPicker.playIntoBlock();
			await settle();
			app.wait(2.5);
			app.playback.stop();
			const notes = app.engine.notes.slice(earlier);
			return notes.find(({ channel, beat }) => channel === 'bass' && beat === 4).pitch % 12;
		};
		app.chordPicker.pick(chord('E7'));
		expect(await bassInBarTwo()).toBe(4);
		app.chordPicker.end();
		expect(await bassInBarTwo()).toBe(7);
	});

	it.each([
		{ place: 'before the loop', beat: 0, playsFrom: 0 },
		{ place: 'in the loop', beat: 8, playsFrom: 4 },
		{ place: 'after the loop', beat: 12, playsFrom: 12 },
	])('lets a looping band reach a chord tried $place', async ({ beat, playsFrom }) => {
		const app = await openPicker('C G Am F', beat);
		app.editor.apply((song) => looping(song, 1, 3));
		app.playback.play();
		app.wait(0.2);
		app.chordPicker.pick(chord('Eb'));
		expect(Math.floor(app.playback.playhead())).toBe(playsFrom);
		app.wait(2.5);
		expect(pitchClassesOf(app.engine.notesOn('bass'))).toContain(3);
	});

	it('leaves the song as it was and the block selected', async () => {
		const app = await openPicker('C G', 4);
		const song = app.song();
		app.chordPicker.pick(chord('Em'));
		app.chordPicker.end();
		expect(app.song()).toBe(song);
		expect(app.editor.store.getState().selectedBeat).toBe(4);
		expect(app.device.haptics).toEqual([]);
	});
});

describe('going on to the menu or Earharmony', () => {
	it('takes the tried chord along, says so and offers to undo it', async () => {
		const app = await openPicker('C G', 4);
		app.chordPicker.pick(chord('Em'));
		app.chordPicker.keep();
		app.chordPicker.end();
		app.earharmony.begin();
		expect(symbols([app.earharmony.store.getState().trial.chord])).toBe('Em');
		const { message, action } = app.notices.store.getState().current;
		expect(message).toBe('Kept Em in bar 2.');
		action.run();
		expect(app.written()).toBe('C G');
		expect(symbols([app.earharmony.store.getState().trial.chord])).toBe('G');
	});

	it('says nothing when the user came back to the chord that was there', async () => {
		const app = await openPicker('C G', 4);
		app.chordPicker.pick(chord('Em'));
		app.chordPicker.pick(chord('G'));
		app.chordPicker.keep();
		expect(app.notices.store.getState().current).toBeNull();
	});

	it('changes nothing when no chord was tried', async () => {
		const app = await openPicker('C G', 4);
		const song = app.song();
		app.chordPicker.keep();
		expect(app.song()).toBe(song);
		expect(app.device.haptics).toEqual([]);
	});
});

describe('confirming', () => {
	it('writes the chord, its bass and its octave as one undo step, with a haptic', async () => {
		const app = await openPicker('C G', 4);
		app.chordPicker.pick(chord('Dm'));
		app.chordPicker.adjust({ chord: chord('Dm9/F') });
		app.chordPicker.adjust({ voicingOctave: 5 });
		app.chordPicker.confirm();
		expect(app.written()).toBe('C Dm9/F');
		expect(app.song().chords[1].voicingOctave).toBe(5);
		expect(app.device.haptics).toEqual(['confirm']);
		app.editor.undo();
		expect(app.written()).toBe('C G');
	});

	it('does nothing on a rest until a chord is picked', async () => {
		const app = await openPicker('N.C.');
		expect(app.chordPicker.confirm()).toBe(false);
	});

	it('moves on past the last bar, but adds a bar only for a confirmed chord', async () => {
		const app = await openPicker('C');
		app.chordPicker.advance();
		expect(app.visit().block).toEqual({ startBeat: 4, lengthBeats: 4, chord: null });
		expect(app.song().bars).toBe(1);
		app.chordPicker.pick(chord('F'));
		app.chordPicker.confirm();
		expect(app.song().bars).toBe(2);
	});

	it('cannot move past bar 256', async () => {
		const app = await openPicker('C '.repeat(256), 255 * 4);
		expect(app.chordPicker.advance()).toBe(false);
	});
});

describe('a tension chip', () => {
	it('gives back the chord that was there when tapped twice, on every chord', async () => {
		const app = await openPicker('C G');
		for (const { name } of QUALITIES) {
			const start = { root: 7, quality: name, bass: 2 };
			app.chordPicker.pick(start);
			for (const { tone, label } of TENSION_TONES) {
				app.chordPicker.toggle(tone);
				app.chordPicker.toggle(tone);
				expect(app.visit().chord, label).toEqual(start);
			}
		}
	});

	it('is told in plain words until another chord is picked', async () => {
		const app = await openPicker('G7');
		app.chordPicker.toggle(TONE.ninth);
		expect(symbols([app.visit().chord])).toBe('G9');
		expect(describeTap(app.visit().lastChip.chip)).toBe('The 9 opens it up');
		app.chordPicker.toggle(TONE.ninth);
		expect(describeTap(app.visit().lastChip.chip)).toBe('The 9 is taken out');
		app.chordPicker.pick(chord('F'));
		expect(app.visit().lastChip).toBeNull();
	});
});

it.each([
	['C G | F', 0, 'bar 1, first half'],
	['C G | F', 2, 'bar 1, second half'],
	['C / / G | F', 3, 'bar 1, beat 4'],
	['C G | F', 4, 'bar 2'],
	['C | - | F', 4, 'bars 1–2'],
])('in %j, the block at beat %i is %s', async (text, beat, place) => {
	const { song, block } = (await openPicker(text, beat)).visit();
	expect(describePlace(song, block)).toBe(place);
});

describe('a typed chart', () => {
	it("fills from the block on, on the song's bar lines, as one undo step", async () => {
		const app = await openPicker('C G | Am', 2);
		app.chordPicker.fill(readSheetAt(app.song(), 2, 'Em F G7').sheet.value);
		expect(app.written()).toBe('C Em F G7');
		expect(app.song().chords.map(({ startBeat }) => startBeat)).toEqual([0, 2, 4, 8]);
		app.editor.undo();
		expect(app.written()).toBe('C G Am');
	});

	it('is refused where it would pass bar 256', () => {
		const { sheet } = readSheetAt(songAt120('C '.repeat(255)), 254 * 4, 'C G Am');
		expect(sheet.message).toBe('That is 3 bars. There is room for 2 bars.');
	});
});
