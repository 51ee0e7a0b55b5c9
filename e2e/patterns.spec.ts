import { demoSongs } from '@/dev/demo-songs';
import { pitchClassesOf } from '@/test/support/theory';
import { DRUM_NOTES } from '@domain/accompaniment/instrument';
import { unfoldOptions } from './support/export';
import { storedText } from './support/library';
import {
	expectSilence,
	forgetNotes,
	hearUntil,
	isBass,
	isDrum,
	isMelody,
	listenToSound,
} from './support/sound';
import { button, launchInEditor, sheet, tap } from './support/steps';
import { expect, test } from './support/test';

const [nightBus, , paperLanterns] = demoSongs();
/** C G Am F Dm7 G7 F Fm Cadd9 with the pop band, quick enough to keep the listening short. */
const song = { ...nightBus, tempo: 160 };

const selector = (page) => sheet(page, 'Pattern');
const tab = (page, name) => selector(page).getByRole('tab', { name: new RegExp(`^${name}`) });
const row = (page, name) => selector(page).getByRole('radio', { name: new RegExp(`^${name},`) });
const bandMarks = (page) => page.getByTestId('band-mark');
const plays = (instrument) => (notes) => notes.some((note) => note.instrument === instrument);

async function openSelector(page, opened = song) {
	await listenToSound(page);
	await launchInEditor(page, opened);
	await tap(page, 'Pattern');
}

async function choose(page, genre, part, pattern) {
	await tab(page, part).tap();
	await tab(page, genre).tap();
	await row(page, pattern).tap();
}

async function leaveBy(page, name) {
	await tap(selector(page), name);
	await expect(page.getByText('Apply', { exact: true })).toBeHidden();
}

async function expectBand(page, drums, bass, keys) {
	await expect(tab(page, `Drums, ${drums}`)).toBeVisible();
	await expect(tab(page, `Bass, ${bass}`)).toBeVisible();
	await expect(tab(page, `Keys/guitar, ${keys}`)).toBeVisible();
}

/** The beats on which the wanted notes fell, counted from the first note of all. */
const beatsOf = (notes, isWanted) =>
	notes
		.filter(isWanted)
		.map((note) => Math.round(((note.time - notes[0].time) * song.tempo * 100) / 60) / 100);

test('a bossa nova bass and punk drums play together, and are there after a relaunch', async ({
	page,
}) => {
	await openSelector(page);
	await choose(page, 'Bossa nova', 'Bass', 'Root and fifth');
	await choose(page, 'Punk', 'Drums', 'Skate beat');
	await leaveBy(page, 'Apply');
	await expectSilence(page);

	await expect.poll(() => storedText(page)).toContain('punk-drums-skate');
	await page.reload();
	await tap(page, 'Play');
	const notes = await hearUntil(page, (heard) => heard.filter(isBass).length > 4);
	expect(notes.filter(isBass).slice(0, 4)).toMatchObject(
		[36, 36, 43, 43].map((pitch) => ({ instrument: 'upright_bass', pitch })),
	);
	expect(beatsOf(notes, isBass).slice(0, 4)).toEqual([0, 1.5, 2, 3.5]);
	const isSnare = (note) => isDrum(note) && note.pitch === DRUM_NOTES.snare;
	expect(beatsOf(notes, isSnare).slice(0, 4)).toEqual([0.5, 1.5, 2.5, 3.5]);

	await tap(page, 'Pattern');
	await expectBand(page, 'Skate beat', 'Root and fifth', 'Piano pulse');
});

test("one tap takes a genre's whole band, and one undo takes it back", async ({ page }) => {
	await openSelector(page);
	await tab(page, 'Reggae').tap();
	await leaveBy(page, 'Apply');

	await tap(page, 'Pattern');
	await expect(tab(page, 'Reggae')).toBeInViewport({ ratio: 0.9 });
	await expectBand(page, 'One drop', 'Roots line', 'Skank');
	await leaveBy(page, 'Apply');

	await tap(page, 'Undo');
	await expect(button(page, 'Undo')).toBeDisabled();
	await tap(page, 'Pattern');
	await expectBand(page, 'Backbeat', 'With the kick', 'Piano pulse');
});

test('a bar range gets its own band, which outlasts a new bass for the whole song', async ({
	page,
}) => {
	await openSelector(page);
	await tap(page, 'Whole song, choose bars');
	for (const step of ['Increase first bar', 'Decrease last bar']) {
		await tap(page, step);
		await tap(page, step);
	}
	await tap(page, 'Done');
	await expect(button(page, 'Bars 3–6, choose bars')).toBeVisible();
	await tab(page, 'Rock').tap();
	const previewed = await hearUntil(page, (heard) => heard.filter(isBass).length >= 4);
	expect(pitchClassesOf(previewed.filter(isBass).slice(0, 4))).toEqual([9]);
	await leaveBy(page, 'Apply');
	await expect(bandMarks(page)).toHaveText(['Rock', 'Pop']);

	await tap(page, 'Pattern');
	await expectBand(page, 'Varies', 'Varies', 'Varies');
	await choose(page, 'Funk', 'Bass', 'Slap octaves');
	await leaveBy(page, 'Apply');

	await tap(page, 'Pattern');
	await tap(page, 'Whole song, choose bars');
	await tap(page, 'Mixed band, bars 3–6');
	await tap(page, 'Done');
	await expectBand(page, 'Straight rock', 'Slap octaves', 'Crunch chords');
	await expect(page.getByText('Level in the whole song')).toBeVisible();
});

test('a part that is Off keeps its pattern and starts unticked, and the melody changes instrument', async ({
	page,
}) => {
	await openSelector(page);
	await tab(page, 'Bass').tap();
	await selector(page).getByRole('radio', { name: 'Off', exact: true }).tap();
	await tab(page, 'Melody').tap();
	await row(page, 'Vibraphone').tap();
	await hearUntil(page, plays('vibes'));
	await tap(page, 'Stop preview');
	await expectSilence(page);
	await expect(tab(page, 'Bass, With the kick, Pop, off')).toBeVisible();
	await leaveBy(page, 'Apply');
	await tap(page, 'Export');
	await unfoldOptions(page);
	await expect(page.getByRole('checkbox', { name: /^Bass/ })).not.toBeChecked();
	await expect(page.getByRole('checkbox', { name: /^Drums/ })).toBeChecked();
});

test('the preview loops two bars, switches pattern in time, and changes nothing', async ({
	page,
}) => {
	await openSelector(page);
	await tap(page, 'Preview');
	await hearUntil(page, plays('electric_bass'));
	await choose(page, 'Folk', 'Bass', 'On every beat');
	const isNewBass = (note) => note.instrument === 'upright_bass';
	const notes = await hearUntil(page, (heard) => heard.filter(isNewBass).length >= 12);
	// Had the preview started afresh, the new bass would lie off the first one's grid.
	const beats = beatsOf(notes, isNewBass);
	expect(beats.filter((beat) => !Number.isInteger(beat))).toEqual([]);
	expect(notes.filter(isNewBass).map((note) => note.pitch)).toEqual(
		beats.map((beat) => (beat % 8 < 4 ? 36 : 43)),
	);
	expect(notes.filter(isMelody)).toEqual([]);

	await leaveBy(page, 'Close');
	await expectSilence(page);
	await expect(button(page, 'Undo')).toBeDisabled();
	await tap(page, 'Pattern');
	await expectBand(page, 'Backbeat', 'With the kick', 'Piano pulse');
});

test('a playing song tries each choice, and gets its own band back on closing', async ({
	page,
}) => {
	await listenToSound(page);
	await launchInEditor(page, song);
	await tap(page, 'Play');
	await tap(page, 'Pattern');
	await choose(page, 'Pop', 'Drums', 'Tropical');
	await hearUntil(page, plays('machine_kit'));
	await forgetNotes(page);
	await hearUntil(page, (heard) => heard.some(isMelody));
	await leaveBy(page, 'Close');
	await hearUntil(page, plays('standard_kit'));
	await expect(button(page, 'Stop')).toBeVisible();
});

test('a 6/8 song with no chords is offered the 6/8 bands, and previews in its key', async ({
	page,
}) => {
	await openSelector(page, { ...paperLanterns, chords: [], tempo: song.tempo });
	await expect(page.getByRole('tablist', { name: 'Genre' }).getByRole('tab')).toHaveText([
		'Pop',
		'Ballad',
		'Rock',
		'Folk',
		'Blues shuffle',
		'Gospel',
		'Cinematic',
	]);
	await choose(page, 'Cinematic', 'Bass', 'Oars');
	const notes = await hearUntil(page, (heard) => heard.filter(isBass).length >= 4);
	expect(pitchClassesOf(notes.filter(isBass))).toEqual([2, 9]);
});
