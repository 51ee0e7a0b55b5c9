import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { openPlayer, settle } from '@/test/support/player';
import { formOf, lettersOf, linesOf } from '@/test/support/song-form';
import { laneOf } from '@/test/support/song-text';
import { songOf, withTune } from '@/test/support/songs';
import { pitchClassesOf } from '@/test/support/theory';
import { ODE_TO_JOY } from '@/test/support/tunes';
import { placeOf } from '@domain/harmony/place';
import { substitutes } from '@domain/harmony/substitutes';

const anthem = songOf('C G Am F', { tempo: 120 });

async function visit(song, selectedBeat) {
	const app = await openPlayer(song);
	const { earharmony, editor } = app;
	const trial = () => earharmony.store.getState().trial;
	editor.selectBlock(selectedBeat);
	earharmony.begin();
	return {
		...app,
		trial,
		lane: () => laneOf(editor.store.getState().song),
		tryLabel(wanted) {
			const list = substitutes(placeOf(trial().song, trial().chord));
			earharmony.tryOut({ substitute: list.find(({ label }) => label === wanted).chord });
		},
		tryVersion(name, index = 0) {
			earharmony.turnTo({ scope: 'bars' });
			app.wait(2);
			const { versions } = earharmony.found.getState();
			const variant = versions.find((version) => version.name === name).variants[index];
			earharmony.tryOut({ version: { name, variant } });
		},
		/** Plays on, and gives the notes that an action started. */
		async listen(action) {
			const earlier = [...app.engine.notes];
			action();
			await settle();
			app.wait(10);
			return app.engine.notes.filter((note) => !earlier.includes(note));
		},
	};
}

const chordsOf = (notes) =>
	[...new Set(notes.map(({ time }) => time))].map((time) =>
		pitchClassesOf(notes.filter((note) => note.time === time)),
	);

describe('opening', () => {
	it('starts at the playhead when nothing is selected', async () => {
		const app = await openPlayer(anthem);
		app.playback.seek(8);
		app.earharmony.begin();
		expect(app.earharmony.store.getState().trial.chord).toBe(anthem.chords[2]);
	});

	it('moves from a rest to a chord, and steps over rests as far as the ends', async () => {
		const app = await visit(songOf('C | N.C. | Am | N.C.'), 12);
		const starts = [0, 1, -1, -1].map((direction) => {
			if (direction) app.earharmony.step(direction);
			return app.trial().chord.startBeat;
		});
		expect(starts).toEqual([8, 8, 0, 0]);
	});

	it('has nothing to try in a song without chords', async () => {
		expect((await visit(songOf('N.C.'), null)).trial().chord).toBeNull();
	});
});

describe('a substitute', () => {
	it('plays between its neighbours, as does the original, and leaves the song alone', async () => {
		const app = await visit(anthem, 4);
		const [C, G, Am, Db7] = [
			[0, 4, 7],
			[2, 7, 11],
			[0, 4, 9],
			[1, 5, 8, 11],
		];
		expect(chordsOf(await app.listen(() => app.tryLabel('tritone sub')))).toEqual([C, Db7, Am]);
		expect(chordsOf(await app.listen(() => app.earharmony.replay(true)))).toEqual([C, G, Am]);
		expect(app.editor.store.getState().song).toBe(anthem);
	});

	it('is heard with the melody and the band as they are switched', async () => {
		const app = await visit(withTune(anthem, [[4, 2, 71]]), 4);
		const channels = async (action) =>
			new Set((await app.listen(action)).map(({ channel }) => channel));
		expect(await channels(() => app.tryLabel('add 9'))).toEqual(new Set(['harmony', 'melody']));
		expect(
			await channels(() => app.earharmony.setBacking({ melody: false, band: true })),
		).toEqual(new Set(['harmony', 'bass', 'drums']));
	});

	it('can take just the second half', async () => {
		const app = await visit(songOf('C Am'), 0);
		app.tryLabel('secondary dominant');
		app.earharmony.tryOut({ secondHalf: true });
		app.earharmony.apply();
		expect(app.lane()).toBe('C:2 E7:2 Am');
	});

	it('is undone where it was made, and Undo reaches no further back', async () => {
		const app = await visit(anthem, 4);
		app.editor.apply((song) => ({ ...song, tempo: 90 }));
		app.tryLabel('tritone sub');
		app.earharmony.apply();
		app.earharmony.apply();
		expect(app.lane()).toBe('C Db7 Am F');

		app.earharmony.step(1);
		app.earharmony.undo();
		app.earharmony.undo();
		expect(app.editor.store.getState()).toMatchObject({
			selectedBeat: 4,
			song: { ...anthem, tempo: 90 },
		});
	});

	it('plays on through Apply, and falls silent when the screen closes', async () => {
		const app = await visit(anthem, 4);
		app.tryLabel('tritone sub');
		app.earharmony.apply();
		expect(app.transport.store.getState().source).toBe('earharmony');
		app.earharmony.end();
		expect(app.transport.store.getState().source).toBeNull();
	});
});

describe('a version', () => {
	it('applies as one undo step', async () => {
		const app = await visit(anthem, 0);
		app.tryVersion('Jazzier', 1);
		app.earharmony.apply();
		expect(app.lane()).toBe('Cmaj7 Bm7b5:2 E7b9:2 Am7:2 C7:2 Fmaj7');
		app.editor.undo();
		expect(app.editor.store.getState().song).toEqual(anthem);
	});

	it('keeps its place when it gives way to the original, and back', async () => {
		const app = await visit(anthem, 0);
		app.tryVersion('Darker', 1);
		await settle();
		app.wait(5);
		app.earharmony.replay(true);
		expect(app.transport.position()).toBeCloseTo(10, 0);
		app.wait(2);
		const notes = await app.listen(() => {
			app.earharmony.replay(false);
			expect(app.transport.position()).toBeCloseTo(14, 0);
		});
		expect(pitchClassesOf(notes.filter(({ channel }) => channel === 'harmony'))).toContain(8);
	});

	it('goes round when its bars are the loop, so that a turnaround lands', async () => {
		const app = await visit({ ...anthem, loopOn: true }, 0);
		await app.listen(() => app.tryVersion('Jazzier'));
		expect(app.transport.position()).toBeCloseTo(4, 0);
	});

	it('starts on the section in hand, and reaches those that are alike', async () => {
		const app = await visit(formOf('Verse: C F', 'Chorus: F G', 'Verse'), 0);
		app.tryVersion('Darker');
		app.earharmony.apply();
		const { song } = app.editor.store.getState();
		expect(linesOf(song)).toEqual(['Verse: C Fm', 'Chorus: F G', 'Verse: C Fm']);
		expect(lettersOf(song)).toBe('ABA');
	});

	it('is worked out between ticks in a long song, and not after the screen has closed', async () => {
		const app = await visit(randomSong({ seed: 3, bars: 256, notes: 2000 }), 0);
		const found = () =>
			app.earharmony.found.getState().versions.flatMap(({ variants }) => variants);
		app.earharmony.turnTo({ scope: 'bars' });
		expect(found()).toEqual([]);
		while (found().length === 0) app.device.tick();
		app.earharmony.end();
		app.device.tick();
		expect(found()).toEqual([]);
	});

	it('is dropped when the song changes elsewhere', async () => {
		const app = await visit(anthem, 0);
		app.tryVersion('Darker');
		app.editor.open({ ...songOf('D A'), id: anthem.id });
		app.earharmony.apply();
		expect(app.lane()).toBe('D A');
	});
});

describe('a tune without chords', () => {
	it('takes its key and its chords, plays on, and gives both back to Undo', async () => {
		const song = withTune(songOf('N.C. '.repeat(8)), ODE_TO_JOY);
		const app = await visit(song, null);
		expect(app.trial().scope).toBe('bars');
		app.earharmony.takeKey({ root: 7, scale: 'major' });
		app.tryVersion('Fit my melody');
		app.earharmony.apply();
		expect(app.lane()).toMatch(/^G.* D:2 G:2$/);
		expect(app.transport.isPlaying('earharmony')).toBe(true);

		app.earharmony.turnTo({ scope: 'chord' });
		app.earharmony.undo();
		app.earharmony.undo();
		expect(app.trial()).toMatchObject({ song, scope: 'bars' });
	});
});
