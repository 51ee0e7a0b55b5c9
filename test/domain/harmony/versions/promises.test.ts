// What every version keeps to, said without the sketch's own code.
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { randomSong } from '@/dev/random-song';
import { unrulySongs } from '@/test/support/band-rules';
import { laneOf, symbolsOf } from '@/test/support/song-text';
import { looping, songIn, withTune } from '@/test/support/songs';
import { restylings } from '@/test/support/versions';
import { progressionPreview, setupOf } from '@domain/accompaniment/progression-song';
import { bassLeap } from '@domain/harmony/lines';
import { exposedNotes, rubbingNotes } from '@domain/harmony/melody-fit';
import { mean } from '@domain/numbers';
import { chordAt, neighbours } from '@domain/song/blocks';
import { PROGRESSIONS } from '@domain/song/progressions/progression-library';
import { sectionChords } from '@domain/song/sections/likeness';
import { endOf, keyOf, MIN_CHORD_BEATS, spanOfBars } from '@domain/song/song';
import { chordsIn } from '@domain/song/spans';
import { chordPitchClasses, rootInterval, sameChord } from '@domain/theory/chord';
import { isBuiltOn, notesOutside } from '@domain/theory/chord-shape';
import { inScale, keyName } from '@domain/theory/key';
import { isDominantSeventh } from '@domain/theory/quality';
import { chordRole } from '@domain/theory/role';

const moods = (song) => restylings(song).filter(({ name }) => name !== 'Fit my melody');
const beatsOf = ({ chords }) => chords.reduce((sum, { lengthBeats }) => sum + lengthBeats, 0);

/** The leaps by which a chord would resolve, if it is one that approaches another. */
function resolutions(chord, key) {
	if (chord.quality === 'dim7') return [1, 6];
	if (isBuiltOn(chord, 'sus4')) return [0];
	return isDominantSeventh(chord.quality) && chordRole(chord, key) === 'outside' ? [5, 11] : null;
}

function hangs(song, chord) {
	const leaps = resolutions(chord, keyOf(song));
	const later = song.chords.slice(song.chords.indexOf(chord) + 1);
	const ways = [
		later[0],
		later.find(({ root }) => root !== chord.root),
		neighbours(song, chord).next,
	];
	return !!leaps && !ways.some((next) => next && leaps.includes(rootInterval(chord, next)));
}

/** Where a chord gives way to its target. One that only the loop resolves does so at the loop's end. */
function resolvingBeat(song, chord) {
	const needsLoop = hangs({ ...song, loopOn: false }, chord);
	return needsLoop ? Math.min(endOf(chord), song.loopEndBeat) : endOf(chord);
}

/** One sus chord does not resolve another, so a version need not keep the second. */
function staysSuspended(song, chord) {
	const { next } = neighbours(song, chord);
	return !!next && isBuiltOn(chord, 'sus4') && isBuiltOn(next, 'sus4');
}

/** The IV7 that a blues visits from its tonic is a colour, and approaches nothing. */
function isQuickChange(song, chord) {
	const { previous, next } = neighbours({ ...song, loopOn: false }, chord);
	return (
		rootInterval(keyOf(song), chord) === 5 &&
		[previous, next].every((each) => each?.root === song.keyRoot)
	);
}

/** Only in a loop may a turnaround follow the closing chord, or take the last of its two bars. */
function keepsClose(song, version) {
	const closing = song.chords.at(-1);
	const held = song.chords.slice(-2).filter((chord) => sameChord(chord, closing));
	const goesRound = song.loopOn && song.loopEndBeat === endOf(closing);
	const openings = goesRound ? held.map(({ startBeat }) => chordAt(version, startBeat)) : [];
	return [version.chords.at(-1), ...openings].some(({ root }) => root === closing.root);
}

function brokenPromises(song, version) {
	const key = keyOf(song);
	const rubs = (chord) => rubbingNotes(chord, exposedNotes(song, chord), key);
	const faults = version.chords.flatMap((chord) => {
		const olds = chordsIn(song, chord);
		const isAdded = olds.every(({ root }) => root !== chord.root);
		const resolved = olds.some(
			(old) =>
				sameChord(old, chord) &&
				!hangs(song, old) &&
				!staysSuspended(song, old) &&
				endOf(chord) <= endOf(old) &&
				chordAt(version, resolvingBeat(song, old) - MIN_CHORD_BEATS) === chord,
		);
		const isNewSus = isBuiltOn(chord, 'sus4') && !olds.some((old) => isBuiltOn(old, 'sus4'));
		const added = notesOutside(chord, key).filter(
			(note) => !olds.flatMap(chordPitchClasses).includes(note),
		);
		return [
			rubs(chord).some((note) => !olds.flatMap(rubs).includes(note)) && 'rubs',
			(resolved ||
				(version.name === 'Jazzier' && isAdded && !isQuickChange(version, chord)) ||
				(version.name === 'Richer' && isNewSus)) &&
				hangs(version, chord) &&
				'hangs',
			version.name === 'Richer' && added.length > 0 && 'leaves the key',
			version.name === 'Darker' &&
				added.some((note) => !inScale(note, { ...key, scale: 'minor' })) &&
				'brightens',
			chord.lengthBeats % 0.5 !== 0 && 'is off the grid',
		].flatMap((fault) => (fault ? `${symbolsOf(song, [chord])} ${fault}` : []));
	});
	if (!keepsClose(song, version)) faults.push('the close is lost');
	if (
		beatsOf(version) !== beatsOf(song) ||
		version.chords.some(({ startBeat }) => !chordAt(song, startBeat))
	)
		faults.push('a rest has moved');
	return faults.map(
		(fault) => `${keyName(key)}, ${laneOf(song)}, ${version.name} ${laneOf(version)}: ${fault}`,
	);
}

const faultsIn = (song) => moods(song).flatMap((version) => brokenPromises(song, version));

describe('over the bundled progressions', () => {
	const all = PROGRESSIONS.map((progression) => {
		const song = progressionPreview(setupOf(progression));
		return { song, versions: moods(song) };
	});
	const gentlest = (wanted) =>
		all.flatMap(({ song, versions }) =>
			versions
				.filter(({ name }) => name === wanted)
				.slice(0, 1)
				.map((version) => [song, version]),
		);

	it('every version keeps its promises', () => {
		expect(
			all.flatMap(({ song, versions }) =>
				versions.flatMap((each) => brokenPromises(song, each)),
			),
		).toEqual([]);
	});

	it('each has a Jazzier, and in nine of ten even the gentlest adds a chord', () => {
		const grows = gentlest('Jazzier').map(([song, { chords }]) =>
			Number(chords.length > song.chords.length),
		);
		expect(grows).toHaveLength(all.length);
		expect(mean(grows)).toBeGreaterThan(0.9);
	});

	it('nine of ten have six different versions', () => {
		expect(
			mean(all.map(({ versions }) => Number(new Set(versions.map(laneOf)).size >= 6))),
		).toBeGreaterThan(0.9);
	});

	it('Smoother always leaves the bass less far to leap', () => {
		const leaping = (song) =>
			song.chords.reduce(
				(sum, chord) =>
					sum + Math.max(0, bassLeap(chord, neighbours(song, chord).next ?? chord) - 1.5),
				0,
			);
		const rougher = all.flatMap(({ song, versions }) =>
			versions.filter(
				(version) => version.name === 'Smoother' && leaping(version) > leaping(song),
			),
		);
		expect(rougher.map(laneOf)).toEqual([]);
	});
});

describe('in any song', () => {
	const tonalSongs = fc
		.noShrink(fc.noBias(fc.nat()))
		.map((seed) => randomSong({ seed, bars: 6 + (seed % 5), notes: seed % 24 }));

	it('every version keeps its promises', () => {
		fc.assert(
			fc.property(fc.oneof(tonalSongs, unrulySongs), (song) => {
				expect(faultsIn(song)).toEqual([]);
			}),
			{ seed: 4, numRuns: 300 },
		);
	});

	it('an approach chord that is held past the end of the loop still leads round it', () => {
		const typed = songIn('C major', 'Am F G E7 N.C.');
		const chords = typed.chords.with(-1, { ...typed.chords.at(-1), lengthBeats: 8 });
		const song = looping({ ...typed, chords }, 0, 4);
		const cutAtLoopEnd = moods(song).filter((version) => chordAt(version, 16).startBeat === 16);
		expect(cutAtLoopEnd).not.toEqual([]);
		expect(faultsIn(song)).toEqual([]);
	});

	it('a diminished chord that is played twice keeps its target both times', () => {
		const text = 'D7 | D | Gm | Cm7 F#dim7 | F#dim7 | GmMaj7 Bbmaj7#5';
		expect(faultsIn(songIn('G harmonic minor', text))).toEqual([]);
	});

	it('an approach chord keeps its target when it takes the time of the chord before', () => {
		const typed = songIn('C# harmonic minor', 'C#mb6 B13#9 A#7b9#11 B#7b9b5', {
			timeSig: '6/8',
			loopOn: false,
		});
		const spans = [
			{ startBeat: 0.5, lengthBeats: 1.5 },
			{ startBeat: 2, lengthBeats: 0.5 },
			{ startBeat: 5.5, lengthBeats: 1.5 },
			{ startBeat: 7, lengthBeats: 4 },
		];
		const chords = typed.chords.map((chord, index) => ({ ...chord, ...spans[index] }));
		expect(faultsIn(withTune({ ...typed, chords }, [[1.5, 2.5, 74]]))).toEqual([]);
	});

	it('a version of some bars leaves every chord of the others as it is', () => {
		fc.assert(
			fc.property(fc.oneof(tonalSongs, unrulySongs), fc.nat(), fc.nat(), (song, a, b) => {
				const fromBar = a % song.bars;
				const bars = { fromBar, toBar: fromBar + 1 + (b % (song.bars - fromBar)) };
				const inside = chordsIn(song, spanOfBars(song, bars));
				const outside = song.chords.filter((chord) => !inside.includes(chord));
				for (const { chords } of restylings(song, bars))
					expect(outside.filter((chord) => !chords.includes(chord))).toEqual([]);
			}),
			{ seed: 4, numRuns: 150 },
		);
	});

	it('a repeated passage changes alike, whatever follows it and is sung over it', () => {
		fc.assert(
			fc.property(tonalSongs, (source) => {
				const symbols = symbolsOf(source, source.chords);
				const [verse, bridge] = [symbols.slice(0, 4), symbols.slice(4)];
				// One held chord is no passage.
				fc.pre(new Set(verse).size > 1);
				const text = [...verse, ...verse, ...bridge, ...verse].join(' ');
				const tune = source.notes.map((note) => [
					note.startBeat,
					note.lengthBeats,
					note.pitch,
				]);
				const song = withTune(songIn(keyName(keyOf(source)), text), tune);
				for (const version of moods(song)) {
					const verses = [0, 4, song.bars - 4].map((fromBar) =>
						laneOf({
							...song,
							bars: 4,
							chords: sectionChords(version, { fromBar, toBar: fromBar + 4 }),
						}),
					);
					expect(verses).toEqual(verses.map(() => verses[0]));
				}
			}),
			{ seed: 4, numRuns: 60 },
		);
	});
});
