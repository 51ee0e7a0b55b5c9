import fc from 'fast-check';
import { expect, it } from 'vitest';
import { proposalsFor, RULES } from '@domain/harmony/proposals';
import { MOODS } from '@domain/harmony/moods';
import { substitutes, substitutesByMood } from '@domain/harmony/substitutes';
import { bassOf, chordId, chordPitchClasses, isDiatonic, soundsSame } from '@domain/theory/chord';
import { SCALE_TYPES } from '@domain/theory/key';
import { chordSymbol } from '@domain/theory/naming/spelling';
import { QUALITIES, qualityOf } from '@domain/theory/quality';
import { chordRole } from '@domain/theory/role';

const tones = (chord) => qualityOf(chord.quality).intervals;
const has = (chord, ...wanted) => wanted.some((tone) => tones(chord).includes(tone));
const above = (from, to) => (to.root - from.root + 12) % 12;
const sameRoot = (a, b) => a.root === b.root;
const holds = (a, b) => sameRoot(a, b) && tones(b).every((tone) => has(a, tone, tone + 12));
const adds =
	(...added) =>
	(sub, { chord, key }) =>
		holds(sub, chord) &&
		added.some((tone) => has(sub, tone) && !has(chord, tone)) &&
		isDiatonic(sub, key);
const leadsIn =
	(semitones, ...qualities) =>
	(sub, { next }) =>
		above(next, sub) === semitones && qualities.includes(sub.quality);
const steps = (a, b) => !b || [0, 1, 2, 10, 11].includes((bassOf(a) - bassOf(b) + 12) % 12);

/** What each label promises, said without the rules' own code. */
const TRUTHS = {
	'add 7': adds(9, 10, 11),
	'add 9': adds(13, 14),
	'add 11': adds(17, 18),
	'add 13': adds(9, 20, 21),
	colour: (sub, { chord, key }) => holds(sub, chord) && !isDiatonic(sub, key),
	'tritone sub': (sub, { chord, key }) =>
		above(chord, sub) === 6 &&
		sub.quality === '7' &&
		has(chord, 4) &&
		(has(chord, 10) ||
			above(key, chord) === 7 ||
			(key.scale === 'locrian' && above(key, chord) === 6)),
	'secondary dominant': leadsIn(7, '7'),
	'passing diminished': leadsIn(11, 'dim7'),
	'dominant into minor': leadsIn(7, '7b9'),
	'falling diminished': leadsIn(1, 'dim7'),
	'backdoor dominant': leadsIn(10, '7'),
	'chromatic approach': leadsIn(1, '7'),
	'early arrival': leadsIn(0, 'sus4', '7sus4'),
	'two-five': leadsIn(7, 'm7', 'm7b5'),
	'smooth bass': (sub, { chord, previous, next }) =>
		holds(sub, chord) &&
		chordPitchClasses(chord).includes(sub.bass) &&
		steps(sub, previous) &&
		steps(sub, next),
	'relative minor': (sub, { chord }) => has(chord, 4) && has(sub, 3) && above(chord, sub) === 9,
	'relative major': (sub, { chord }) =>
		has(chord, 3) && has(sub, 4) && !has(sub, 10) && above(chord, sub) === 3,
	'same function': (sub, { chord, key }) =>
		isDiatonic(sub, key) &&
		!sameRoot(sub, chord) &&
		chordRole(sub, key) === chordRole(chord, key),
	borrowed: (sub, { key }) =>
		!isDiatonic(sub, key) &&
		['major', 'minor'].some((scale) => isDiatonic(sub, { ...key, scale })),
	sus4: (sub, { chord }) => sameRoot(sub, chord) && has(sub, 5) && !has(sub, 3, 4),
	sus2: (sub, { chord }) => sameRoot(sub, chord) && has(sub, 2) && !has(sub, 3, 4),
	'7sus4': (sub, { chord }) => sameRoot(sub, chord) && has(sub, 5) && has(sub, 10),
	'resolved sus': (sub, { chord }) => sameRoot(sub, chord) && has(chord, 2, 5) && has(sub, 3, 4),
	plainer: (sub, { chord }) =>
		sameRoot(sub, chord) &&
		sub.bass === null &&
		(tones(sub).length < tones(chord).length || chord.bass !== null || !has(chord, 7)),
	'added third': (sub, { chord }) => holds(sub, chord) && !has(chord, 3, 4) && has(sub, 3, 4),
	sixth: (sub, { chord }) => sameRoot(sub, chord) && has(sub, 9) && !has(sub, 10, 11),
	'seventh for sixth': (sub, { chord }) =>
		sameRoot(sub, chord) && has(chord, 9) && has(sub, 10, 11),
	'changed third': (sub, { chord }) =>
		sameRoot(sub, chord) && has(chord, 3, 4) && has(sub, has(chord, 4) ? 3 : 4),
	'blues seventh': (sub, { chord }) => sameRoot(sub, chord) && sub.quality === '7',
	'altered dominant': (sub, { chord }) =>
		sameRoot(sub, chord) && has(sub, 10) && has(sub, 8, 13, 15, 18, 20),
	extended: (sub, { chord }) => sameRoot(sub, chord) && has(sub, 14) && tones(sub).length > 4,
	'changed fifth': (sub, { chord }) => sameRoot(sub, chord) && has(sub, has(chord, 6) ? 7 : 6),
	'moving line': (sub, { previous }) => sameRoot(sub, previous) || steps(sub, previous),
	'from this song': (sub, { before, after }) =>
		[...before, ...after].map(chordId).includes(chordId(sub)),
	'in the key': (sub, { key }) => isDiatonic(sub, key),
	'outside the key': (sub, { key }) => !isDiatonic(sub, key),
	'power chord': (sub) => sub.quality === '5',
};

const note = fc.nat(11);
const chordOf = (quality) =>
	fc
		.record({ root: note, quality, bass: fc.oneof(fc.constant(null), fc.constant(null), note) })
		.map((chord) => ({ ...chord, bass: chord.bass === chord.root ? null : chord.bass }));
const neighbour = fc.option(
	chordOf(fc.constantFrom(...QUALITIES.slice(0, 24).map(({ name }) => name))),
);

function faultsAt(place) {
	const lists = [substitutes(place), ...MOODS.map((mood) => substitutesByMood(place, mood))];
	const isIn = (list, chord) => list.some((item) => chordId(item.chord) === chordId(chord));
	const name = ({ chord }) => chordSymbol(chord, place.key);
	const proposals = proposalsFor(place);
	const techniquesOf = (some) =>
		some.flatMap(({ rules }) => rules.flatMap(({ technique }) => technique ?? []));
	const filled = techniquesOf(proposals.filter(({ chord }) => isIn(lists[0], chord)));

	return [
		...lists.flatMap((list) => [
			...(lists[0].length >= 1 && list.length <= 12 ? [] : [`a list of ${list.length}`]),
			...list
				.filter((item) => !TRUTHS[item.label](item.chord, place))
				.map((item) => `${name(item)} is no ${item.label}`),
			...list
				.filter((item, index) =>
					[place, ...list.slice(0, index)].some(({ chord }) =>
						soundsSame(chord, item.chord),
					),
				)
				.map((item) => `${name(item)} is nothing new`),
		]),
		...techniquesOf(proposals)
			.filter((technique) => !filled.includes(technique))
			.map((technique) => `no ${technique} chord is kept`),
		...proposals
			.filter(
				({ chord, rules }) =>
					rules.some(({ isClassic }) => isClassic) && !isIn(lists.flat(), chord),
			)
			.map((proposal) => `${name(proposal)} is out of reach`),
	];
}

it('knows what every label promises', () => {
	expect(new Set(Object.keys(TRUTHS))).toEqual(new Set(RULES.map(({ label }) => label)));
});

it.each(SCALE_TYPES)('in %s, every quality gets 1 to 12 new chords with true labels', (scale) => {
	QUALITIES.forEach(({ name }, index) => {
		const places = fc
			.record({
				key: fc.record({ root: note, scale: fc.constant(scale) }),
				chord: chordOf(fc.constant(name)),
				previous: neighbour,
				next: neighbour,
				melody: fc.uniqueArray(note, { maxLength: 3 }),
				earlier: chordOf(fc.constant('m')),
				position: fc.constantFrom('opening', 'middle', 'closing', 'ending'),
				jazzInBand: fc.constantFrom(0, 1),
			})
			.map(({ earlier, ...place }) => ({
				...place,
				before: place.previous ? [earlier, place.previous] : [],
				after: place.next ? [place.next] : [],
			}));
		fc.assert(
			fc.property(fc.noBias(places), (place) => {
				expect(faultsAt(place)).toEqual([]);
			}),
			{ seed: 100 * SCALE_TYPES.indexOf(scale) + index, numRuns: 1 },
		);
	});
});
