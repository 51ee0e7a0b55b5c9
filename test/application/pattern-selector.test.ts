import { describe, expect, it } from 'vitest';
import { openPlayer, settle } from '@/test/support/player';
import { songAt120, withTune } from '@/test/support/songs';
import { genreBand, GENRES, patternById } from '@domain/accompaniment/patterns/pattern-library';
import { bandsOf, setBand } from '@domain/song/band';
import { temporaryId } from '@domain/song/create-song';

const CHORDS = 'C G Am F C G F C';
const FIRST_HALF = { fromBar: 0, toBar: 4 };
const SECOND_HALF = { fromBar: 4, toBar: 8 };
const [POP, ROCK] = ['pop', 'rock'].map((id) => genreBand(id, '4/4'));

const IN_SECTIONS = songAt120('C G Am F C G Am F', {
	sections: [
		{ name: 'Verse', bars: 2 },
		{ name: 'Chorus', bars: 2 },
		{ name: 'Verse', bars: 2, repeats: 0 },
		{ name: 'Chorus', bars: 2, repeats: 1 },
	],
});

/** The genre of a part in each bar, as in "pop pop rock rock". */
const genresOf = (song, part) =>
	bandsOf(song)
		.map((band) => patternById(band[part]).genre)
		.join(' ');

async function openSheet(song = songAt120(CHORDS), before = (_app) => {}) {
	const app = await openPlayer(song);
	const sheet = app.patternSelector;
	before(app);
	await settle();
	sheet.begin();
	return {
		...app,
		sheet,
		song: () => app.editor.store.getState().song,
		visit: () => sheet.store.getState().visit,
		source: () => app.transport.store.getState().source,
		tapGenre: (id) => sheet.showGenre(GENRES.find((genre) => genre.id === id)),
		/** The instruments that a track starts notes on in the next seconds. */
		async heard(track, seconds) {
			await settle();
			const from = app.engine.now() + 0.2;
			app.wait(seconds);
			const notes = app.engine
				.notesOn(track)
				.filter(({ time }) => time >= from && time < app.engine.now() - 0.2);
			return [...new Set(notes.map((note) => note.instrument))];
		},
	};
}

describe("a genre's tab", () => {
	it('chooses and plays its band while the whole band is selected, as one undo step', async () => {
		const app = await openSheet();
		expect(app.visit()).toMatchObject({ card: 'band', genre: { id: 'pop' } });
		app.tapGenre('funk');
		app.tapGenre('rock');
		expect(await app.heard('harmony', 2)).toEqual(['driven_guitar']);
		app.sheet.apply();
		expect(bandsOf(app.song())).toEqual(Array(8).fill(ROCK));
		app.editor.undo();
		expect(bandsOf(app.song())).toEqual(Array(8).fill(POP));
	});

	it("gives back the song's own patterns, so that a change of mind changes nothing", async () => {
		const song = songAt120(CHORDS, { band: { ...POP, drums: 'pop-drums-tropical' } });
		const app = await openSheet(song);
		app.tapGenre('rock');
		app.tapGenre('pop');
		app.sheet.apply();
		expect(app.song()).toBe(song);
	});

	it("only browses on a part's card, which starts at that part's pattern", async () => {
		const song = songAt120(CHORDS, { band: { ...POP, bass: 'funk-bass-slap' } });
		const app = await openSheet(song);
		expect(app.visit()).toMatchObject({ card: 'drums', genre: { id: 'pop' } });
		app.tapGenre('rock');
		expect(app.visit().genre.id).toBe('rock');
		app.sheet.showCard('bass');
		expect(app.visit().genre.id).toBe('funk');
		app.sheet.apply();
		expect(app.source()).toBeNull();
		expect(app.song()).toBe(song);
	});
});

describe('a choice of patterns', () => {
	it('stays with the bars that it was made for', async () => {
		const app = await openSheet();
		app.sheet.showBars(FIRST_HALF);
		app.sheet.choose({ bars: app.visit().bars, patterns: { drums: ROCK.drums } });
		app.sheet.showBars(SECOND_HALF);
		app.sheet.choose({ bars: app.visit().bars, patterns: { bass: 'funk-bass-slap' } });
		app.sheet.apply();
		expect(genresOf(app.song(), 'drums')).toBe('rock rock rock rock pop pop pop pop');
		expect(genresOf(app.song(), 'bass')).toBe('pop pop pop pop funk funk funk funk');
	});

	it('is tried at once by a playing song, in those bars alone', async () => {
		const app = await openSheet(songAt120(CHORDS, { loopOn: true }), ({ playback }) =>
			playback.play(),
		);
		app.sheet.showBars(SECOND_HALF);
		app.tapGenre('rock');
		expect(await app.heard('harmony', 8)).toEqual(['driven_guitar']);
		expect(await app.heard('harmony', 8)).toEqual(['piano']);
		app.sheet.end();
		expect(await app.heard('harmony', 8)).toEqual(['piano']);
	});

	it('reaches alike sections before it is applied, and says so after', async () => {
		const app = await openSheet(IN_SECTIONS, ({ inHand }) => inHand.moveTo(3));
		expect(app.visit().bars).toEqual({ fromBar: 2, toBar: 4 });
		app.tapGenre('rock');
		app.sheet.showBars({ fromBar: 6, toBar: 8 });
		expect(app.visit().genre.id).toBe('rock');
		app.sheet.choose({ bars: app.visit().bars, patterns: { bass: 'funk-bass-slap' } });
		app.sheet.apply();
		expect(genresOf(app.song(), 'drums')).toBe('pop pop rock rock pop pop rock rock');
		expect(genresOf(app.song(), 'bass')).toBe('pop pop funk funk pop pop funk funk');
		expect(app.notices.store.getState().current.message).toContain('Chorus 2');
	});

	it('can be given to the whole song', async () => {
		const app = await openSheet(IN_SECTIONS);
		app.tapGenre('rock');
		app.sheet.spreadBand();
		app.sheet.apply();
		expect(bandsOf(app.song())).toEqual(Array(8).fill(ROCK));
		expect(app.notices.store.getState().current).toBeNull();
	});
});

describe('a visit', () => {
	it('opens once on the bars that it was asked for, with their band', async () => {
		const song = setBand(songAt120(CHORDS), SECOND_HALF, ROCK, temporaryId);
		const app = await openSheet(song, ({ patternSelector }) =>
			patternSelector.openOn(SECOND_HALF),
		);
		expect(app.visit()).toMatchObject({
			bars: SECOND_HALF,
			card: 'band',
			genre: { id: 'rock' },
		});
		app.sheet.end();
		app.sheet.begin();
		expect(app.visit()).toMatchObject({ bars: { fromBar: 0, toBar: 8 }, card: 'drums' });
	});

	it('counts a band that varies within one genre as mixed', async () => {
		const song = setBand(songAt120(CHORDS), FIRST_HALF, { drums: null }, temporaryId);
		expect((await openSheet(song)).visit().card).toBe('drums');
	});

	it('leaves nothing behind when it is closed', async () => {
		const app = await openSheet();
		const song = app.song();
		app.tapGenre('rock');
		app.sheet.choose({ track: 'bass', level: 'off' });
		app.sheet.end();
		app.sheet.begin();
		app.sheet.apply();
		expect([app.source(), app.song()]).toEqual([null, song]);
	});

	it("sets a level without losing the pattern, and plays the melody's new instrument", async () => {
		const app = await openSheet(withTune(songAt120(CHORDS), [[17, 1, 72]]));
		app.sheet.choose({ track: 'bass', level: 'off' });
		app.sheet.showCard('melody');
		app.sheet.choose({ melodyInstrument: 'vibes' });
		expect(await app.heard('melody', 2)).toEqual(['vibes']);
		app.sheet.apply();
		expect(app.song()).toMatchObject({ levels: { bass: 'off' }, melodyInstrument: 'vibes' });
		expect(bandsOf(app.song())).toEqual(Array(8).fill(POP));
	});

	it('can stop the song, and a preview that it stopped stays stopped', async () => {
		const app = await openSheet(undefined, ({ playback }) => playback.play());
		app.sheet.toggleSound();
		expect(app.source()).toBeNull();
		app.tapGenre('rock');
		expect(app.source()).toBe('band preview');
		app.sheet.toggleSound();
		app.tapGenre('funk');
		expect(app.source()).toBeNull();
	});
});
