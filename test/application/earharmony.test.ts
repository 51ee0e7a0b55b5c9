import { describe, expect, it } from 'vitest';
import { openPlayer, settle } from '@/test/support/player';
import { laneOf } from '@/test/support/song-text';
import { songOf, withTune } from '@/test/support/songs';
import { pitchClassesOf } from '@/test/support/theory';
import { placeOf } from '@domain/harmony/place';
import { substitutes } from '@domain/harmony/substitutes';
import { versionSpan } from '@domain/harmony/trial';
import { songVersions } from '@domain/harmony/versions/versions';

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
			earharmony.tryOut({ substitute: list.find(({ label }) => label === wanted) });
		},
		tryVersion(wanted) {
			earharmony.setScope('song');
			const versions = songVersions(song, versionSpan(song, 'song'));
			earharmony.tryOut({ version: versions.find(({ name }) => name === wanted) });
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
		expect((await visit(songOf('N.C.'), null)).trial()).toBeNull();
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

	it('takes the second half only if it leads on', async () => {
		const app = await visit(songOf('C Am'), 0);
		app.tryLabel('secondary dominant');
		app.earharmony.tryOut({ secondHalf: true });
		app.earharmony.apply();
		expect(app.lane()).toBe('C:2 E7:2 Am');

		app.earharmony.undo();
		app.earharmony.tryOut({ secondHalf: true });
		app.tryLabel('add 9');
		app.earharmony.apply();
		expect(app.lane()).toBe('Cadd9 Am');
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
		app.tryVersion('Jazzier');
		app.earharmony.apply();
		expect(app.lane()).toBe('Cmaj7 E7 Am7 Fmaj7');
		app.editor.undo();
		expect(app.editor.store.getState().song).toEqual(anthem);
	});

	it('is compared with the original from the bar that it has reached', async () => {
		const app = await visit(anthem, 0);
		app.tryVersion('Darker');
		app.wait(5);
		app.earharmony.replay(true);
		expect(app.transport.position()).toBeCloseTo(8, 0);
	});
});
