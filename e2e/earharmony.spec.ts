import type { Page } from '@playwright/test';
import { songOf, withTune } from '@/test/support/songs';
import { pitchClassesOf } from '@/test/support/theory';
import { ODE_TO_JOY } from '@/test/support/tunes';
import {
	expectSilence,
	forgetNotes,
	hearUntil,
	isDrum,
	isHarmony,
	isMelody,
	listenToSound,
	type StartedNote,
} from './support/sound';
import { blockInBar, button, expectChords, launchInEditor, sheet, tap } from './support/steps';
import { expect, test } from './support/test';
import { doubleTap } from './support/touch';

const anthem = songOf('C G Am F');
const heldB = withTune(anthem, [[4, 4, 71]]);
const [C, G, Am, Db7] = [
	[0, 4, 7],
	[2, 7, 11],
	[0, 4, 9],
	[1, 5, 8, 11],
];

const cards = (page: Page) => page.getByRole('group', { name: 'Substitutes' }).getByRole('button');
const onsets = (notes: StartedNote[]) => [
	...new Set(notes.filter(isHarmony).map(({ time }) => time)),
];

async function open(page: Page, song, steps = 0, settings?) {
	await listenToSound(page);
	await launchInEditor(page, song, settings);
	await tap(page, 'Reharmonize');
	for (let step = 0; step < steps; step++) {
		await tap(page, 'Next chord');
		await hearUntil(page);
	}
}

async function hearThreeChords(page: Page, name: string | RegExp) {
	await expectSilence(page);
	await forgetNotes(page);
	await tap(page, name);
	const notes = await hearUntil(page, (heard) => onsets(heard).length >= 3);
	const times = onsets(notes);
	return {
		notes,
		times,
		chords: times.map((time) => pitchClassesOf(notes.filter((note) => note.time === time))),
	};
}

test('G becomes Db7 by "tritone sub", is heard in context, and Undo restores it', async ({
	page,
}) => {
	await listenToSound(page);
	await launchInEditor(page, anthem);
	await blockInBar(page, 2).tap();
	await hearUntil(page);
	await tap(sheet(page), /^(Earharmony|Reharmonize)/);
	await expect(page.getByText('G in bar 2')).toBeVisible();
	await expect(cards(page)).toHaveCount(12);
	await expect(button(page, 'Apply')).toBeDisabled();

	expect((await hearThreeChords(page, /tritone sub/)).chords).toEqual([C, Db7, Am]);
	expect((await hearThreeChords(page, 'Hear original')).chords).toEqual([C, G, Am]);

	await tap(page, 'Apply');
	await expect(page.getByText('Db7 in bar 2')).toBeVisible();
	await tap(page, 'Undo');
	await expect(page.getByText('G in bar 2')).toBeVisible();

	await tap(page, /tritone sub/);
	await tap(page, 'Apply');
	await tap(page, 'Back');
	await expectChords(page, 'C Db7 Am F');
	await tap(page, 'Undo');
	await expectChords(page, 'C G Am F');
});

test('at 40 BPM the candidate comes within 1.5 s, and the cards light in turn', async ({
	page,
}) => {
	await open(page, { ...anthem, tempo: 40 }, 1);
	const lit = await button(page, /^This chord:/).evaluateHandle((card) => {
		const labels: string[] = [];
		new MutationObserver(() => {
			const label = card.parentElement.querySelector('[aria-pressed=true]')?.ariaLabel;
			if (label) labels.push(label.split(',')[0]);
		}).observe(card.parentElement, { subtree: true, attributeFilter: ['aria-pressed'] });
		return labels;
	});

	const { notes, times } = await hearThreeChords(page, /tritone sub/);
	expect(times[1] - notes[0].scheduledAt).toBeLessThan(1.5);
	await expect
		.poll(() => lit.jsonValue())
		.toEqual(['Before: C major', 'This chord: D flat seven', 'After: A minor']);
});

test('the melody marks what rubs, and is heard with the band', async ({ page }) => {
	await open(page, heldB, 1);
	await expect(cards(page).filter({ hasText: 'rubs melody' })).toHaveText([/^Gsus4/, /^Gm/]);

	await tap(page, /^G seven, add 7/);
	await hearUntil(page, (notes) => notes.some(isMelody));
	await tap(page, 'Listen with');
	await page.getByRole('switch', { name: /^Band/ }).tap();
	await hearUntil(page, (notes) => notes.some(isDrum));
	await page.keyboard.press('Escape');
	await tap(page, 'Back');
	await expectSilence(page);
	await expectChords(page, 'C G Am F');

	await blockInBar(page, 2).tap();
	await sheet(page).getByRole('tab', { name: 'Borrowed' }).tap();
	await tap(sheet(page), /^G minor, .*rubs melody/);
	await expect(sheet(page).getByText('Rubs the melody’s B')).toBeVisible();
});

test('a mood reaches chords that the first list leaves out', async ({ page }) => {
	await open(page, anthem, 1);
	await expect(button(page, /add 11/)).toHaveCount(0);
	await tap(page, 'Richer');
	await tap(page, /add 11/);
	await tap(page, 'Apply');
	await tap(page, 'Back');
	await expectChords(page, 'C Gadd11 Am F');
});

test('on a small phone six cards are in view, and the second half has its own rubs', async ({
	page,
}) => {
	await page.setViewportSize({ width: 360, height: 640 });
	await open(page, withTune(songOf('C Am'), [[0, 2, 69]]));
	await expect(cards(page).nth(5)).toBeInViewport({ ratio: 1 });
	await tap(page, /secondary dominant.*rubs melody/);
	await tap(page, 'Second half only');
	await expect(button(page, /secondary dominant/)).not.toContainText('rubs melody');
	await tap(page, 'Apply');

	await page.getByRole('tab', { name: 'Whole song' }).tap();
	await expect(page.getByRole('group', { name: 'Simpler' })).toBeInViewport({ ratio: 1 });
	await tap(page, /^Play Richer/);
	await expect(button(page, /^new C .*play from bar 1$/)).toBeVisible();
	await doubleTap(button(page.getByRole('group', { name: 'Richer' }), 'Another'));
	await expect(button(page, /^Stop Richer, 3 of 3/)).toBeVisible();
	await tap(page, 'Back');
	await expectChords(page, 'C E7 Am');
});

test('a version plays, marks its changes, steps to a bolder one and applies as one step', async ({
	page,
}) => {
	await open(page, anthem);
	await page.getByRole('tab', { name: 'Whole song' }).tap();
	await expect(button(page, /^Play \w+er,/)).toHaveText([
		/^Jazzier/,
		/^Richer/,
		/^Smoother/,
		/^Darker/,
	]);
	await expect(page.getByText('These chords are simple already')).toBeVisible();
	const darker = page.getByRole('group', { name: 'Darker' });
	await tap(darker, 'C major, G major, A minor, new F minor, play from bar 1');
	await tap(darker, 'Another');
	await hearUntil(page, (notes) =>
		notes.some((note) => isHarmony(note) && note.pitch % 12 === 3),
	);
	await tap(page, 'Apply');
	await tap(page, 'Back');
	await expectChords(page, 'C G Ab Fm');
	await tap(page, 'Undo');
	await expectChords(page, 'C G Am F');
});

test('"Ode to Joy" is in G, harmonized and playing, four taps from the Editor', async ({
	page,
}) => {
	await open(page, withTune(songOf('N.C. '.repeat(8)), ODE_TO_JOY));
	await tap(page, 'Use G major');
	await tap(page, /^Play Fit my melody/);
	await tap(page, 'Apply');
	await forgetNotes(page);
	await hearUntil(page, (notes) => notes.some(isHarmony) && notes.some(isMelody));
	await expect(page.getByText(/^Now: G · .* D · G$/)).toBeVisible();
	await tap(page, 'Stop playing');
	await expectSilence(page);
});

test('on a small phone the offer of a key leaves six versions in view', async ({ page }) => {
	await page.setViewportSize({ width: 360, height: 640 });
	await open(page, withTune(songOf('Ab Db Eb Ab '.repeat(2), { keyRoot: 8 }), ODE_TO_JOY));
	await page.getByRole('tab', { name: 'Whole song' }).tap();
	await expect(button(page, 'Use G major')).toBeInViewport({ ratio: 1 });
	await expect(page.getByRole('group', { name: 'Simpler' })).toBeInViewport({ ratio: 1 });
});

test('without chords it says what to do', async ({ page }) => {
	await open(page, songOf('N.C. N.C.'));
	await expect(page.getByRole('heading', { name: 'No chords yet' })).toBeVisible();
	await tap(page, 'Back to the song');
	await expectChords(page, '- -');
});
