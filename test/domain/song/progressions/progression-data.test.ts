import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { modulo, range } from '@domain/numbers';
import { searchWords } from '@domain/search-text';
import {
	outline,
	progressionBars,
	progressionChart,
	progressionKey,
	progressionOutline,
	type Progression,
} from '@domain/song/progressions/progression';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { STYLES } from '@domain/song/progressions/progression-style';
import { chordId, chordOn, isDiatonic, type Chord } from '@domain/theory/chord';
import { thirdOf } from '@domain/theory/diatonic';
import { SCALE_TYPES } from '@domain/theory/key';
import { chordSymbol } from '@domain/theory/naming/spelling';

const moved = ({ root, quality, bass }: Chord, by: number) => ({
	root: modulo(root + by, 12),
	quality,
	bass: bass === null ? null : modulo(bass + by, 12),
});

const idsWhere = (test: (progression: Progression) => boolean) =>
	PROGRESSIONS.filter(test).map(({ id }) => id);

function repeats(identify: (progression: Progression) => string) {
	const identities = PROGRESSIONS.map(identify);
	return PROGRESSIONS.flatMap(({ id }, index) => {
		const first = identities.indexOf(identities[index]);
		return first < index ? [`${id} repeats ${PROGRESSIONS[first].id}`] : [];
	});
}

describe('the bundled progressions', () => {
	it('number at least 320, even with tensions and slash basses stripped', () => {
		const asTriads = PROGRESSIONS.map((progression) => {
			const triads = progressionOutline(progression).map((chord) =>
				chordOn(
					chord.root,
					thirdOf(chord, progressionKey(progression)) === 3 ? 'm' : 'maj',
				),
			);
			return outline(triads).map(chordId).join();
		});
		expect(new Set(asTriads).size).toBeGreaterThanOrEqual(320);
	});

	it('differ in their chords, whatever the lengths, repeats or key', () => {
		const fromFirstChord = (progression: Progression) =>
			progressionOutline(progression)
				.map((chord, _, [first]) => chordId(moved(chord, -first.root)))
				.join();
		expect(repeats(fromFirstChord)).toEqual([]);
	});

	it('each have an id and a name of their own, and no numbered name', () => {
		expect(repeats(({ id }) => id)).toEqual([]);
		expect(repeats(({ name }) => searchWords(name).join(''))).toEqual([]);
		expect(idsWhere(({ name }) => /\d/.test(name))).toEqual([]);
	});

	it('keep every id that has been released', () => {
		const released = readFileSync('test/fixtures/released-progression-ids.txt', 'utf8');
		expect(idsWhere(() => true)).toEqual(expect.arrayContaining(released.trim().split(/\s+/)));
	});

	it('start with the best known', () => {
		expect(PROGRESSIONS.slice(0, 3).map(({ name }) => name)).toEqual([
			'Four-chord anthem',
			'Doo-wop',
			'Two-five-one',
		]);
	});

	it('fill 2 to 16 whole bars', () => {
		expect(idsWhere((each) => !range(2, 17).includes(progressionBars(each)))).toEqual([]);
		expect(PROGRESSIONS.map(progressionBars)).toEqual(
			expect.arrayContaining([2, 4, 8, 12, 16]),
		);
	});

	it.each(STYLES)('cover %s', (style) => {
		expect(idsWhere((each) => each.style === style).length).toBeGreaterThanOrEqual(5);
	});

	it.each(['3/4', '6/8'])('include some in %s', (timeSig) => {
		expect(idsWhere((each) => each.timeSig === timeSig).length).toBeGreaterThanOrEqual(8);
	});

	it.each(SCALE_TYPES.filter((scale) => !['ionian', 'locrian'].includes(scale)))(
		'include one that stays inside the %s scale',
		(scale) => {
			const staysInside = (each: Progression) =>
				each.defaultScaleType === scale &&
				progressionOutline(each).every((chord) => isDiatonic(chord, progressionKey(each)));
			expect(idsWhere(staysInside)).not.toEqual([]);
		},
	);

	it.each(range(0, 12))(
		'transpose by %i semitones, bass notes too, and can be spelled',
		(root) => {
			for (const progression of PROGRESSIONS) {
				const chart = progressionChart(progression, root);
				expect(chart).toEqual(
					progressionChart(progression).map(({ chord, beats }) => ({
						chord: moved(chord, root),
						beats,
					})),
				);
				const key = progressionKey(progression, root);
				const symbols = chart.map(({ chord }) => chordSymbol(chord, key)).join(' ');
				expect(symbols).toMatch(/^([A-G][\w#]*(\/[A-G][b#]*)?( |$))+$/);
			}
		},
	);
});
