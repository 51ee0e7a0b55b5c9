// How well a progression suits one place in one song. Every number is in log odds.
import { clamp, sum } from '../numbers';
import { sectionsOfKind } from '../song/sections/placing';
import type { SectionKind } from '../song/sections/section-kind';
import { distinctSections } from '../song/sections/sections';
import { barBeats, type Song } from '../song/song';
import { indexFrom } from '../song/spans';
import { isDiatonic, rootInterval, type Chord } from '../theory/chord';
import { TONE } from '../theory/quality';
import { chordRole, isDominant } from '../theory/role';
import { halfBarsIn, hasSplitBar, likeness, paceOf, type HalfBars } from './half-bars';
import { hasOwnNotes, soundsOwnNote } from './into-scale';
import { darknessOf, ownForms, type SongHabits } from './song-habits';

/** How much each kind must differ from the song's others. */
const CONTRASTS: Readonly<Record<SectionKind, Partial<Record<SectionKind, number>>>> = {
	Intro: { Intro: 1, Verse: 0.3 },
	Verse: { Verse: 1, Chorus: 2 },
	'Pre-chorus': { Verse: 1, 'Pre-chorus': 1, Chorus: 1, Bridge: 1 },
	Chorus: { Verse: 2, 'Pre-chorus': 1, Chorus: 1, Bridge: 1 },
	Bridge: { Verse: 2, 'Pre-chorus': 1, Chorus: 1.5, Bridge: 1 },
	Solo: { Solo: 1, Verse: 0.3 },
	Ending: { Ending: 1 },
};

function sameness(halves: HalfBars, other: HalfBars): number {
	const alike = likeness(halves, other);
	const addsNothing = halves.every(({ root }) => other.some((chord) => chord.root === root));
	const opensAlike = halves[0].root === other[0]?.root;
	return alike + 10 * Number(alike > 0.7) + 0.8 * Number(opensAlike) + 0.2 * Number(addsNothing);
}

/** A dominant wants its own tonic next, the more so if it left the key to get there. */
function joinFit(
	{ key, manner }: SongHabits,
	from: Chord | undefined,
	to: Chord | undefined,
): number {
	if (!from || !to) return 0;
	const leap = rootInterval(from, to);
	if (leap === 0) return to.root === key.root ? -0.3 : -1.5;
	if (!isDominant(from, key) || manner === 'blues') return 0;
	const pull = chordRole(from, key) === 'outside' || from.root === key.root ? 3 : 0.6;
	if (leap === TONE.fourth || leap === TONE.majorSeventh) return 0.3;
	return leap <= TONE.second ? -pull / 4 : -pull;
}

function habitFit(habits: SongHabits, halves: HalfBars): number {
	const { key, pace, darkness, manner } = habits;
	const chords = [
		...new Map(halves.map((chord) => [chord.root + chord.quality, chord])).values(),
	];
	const strangers = chords.filter((chord) => ownForms(habits, chord).length === 0);
	const colours = chords.filter((chord) => !isDiatonic(chord, key));
	const costs = [
		0.3 * Math.max(0, strangers.length - Math.max(1, 4 - habits.chords.length)),
		...colours.map((chord) => (strangers.includes(chord) ? 0.6 : -0.6)),
		1.5 * Math.abs(Math.log2(paceOf(halves) / Math.sqrt(clamp(pace, 0.5, 2)))),
		0.5 * Number(pace <= 1 && hasSplitBar(halves)),
		manner === 'blues'
			? 12 * darknessOf(halves, key)
			: Math.abs(darknessOf(halves, key) - darkness),
		3 * Number(hasOwnNotes(key) && !soundsOwnNote(chords, key)),
	];
	return -sum(costs);
}

/** From 0 to 1. Near ties are settled by the song's own chords, or most songs would get one bridge. */
function tieBreak({ key, chords }: SongHabits, halves: HalfBars): number {
	const mix = (hash: number, chord: Chord): number =>
		(hash * 31 + rootInterval(key, chord) + 1) % 1009;
	return halves.reduce(mix, chords.reduce(mix, 0)) / 1009;
}

export function fitAt(
	song: Song,
	habits: SongHabits,
	kind: SectionKind,
	atBar: number,
): (halves: HalfBars) => number {
	const following = indexFrom(song.chords, atBar * barBeats(song));
	const heardAs = (other: SectionKind): HalfBars[] =>
		distinctSections(sectionsOfKind(song, other)).map((section) => halfBarsIn(song, section));
	const rivals = Object.entries(CONTRASTS[kind]).flatMap(([other, weight]) =>
		heardAs(other as SectionKind).map((heard) => ({ heard, weight })),
	);
	const previous = song.chords[following - 1];
	const likelyNext = heardAs(kind === 'Chorus' ? 'Verse' : 'Chorus')[0]?.[0];
	const next = kind === 'Ending' ? undefined : (song.chords[following] ?? likelyNext);
	return (halves) =>
		habitFit(habits, halves) +
		tieBreak(habits, halves) +
		joinFit(habits, previous, halves[0]) +
		joinFit(habits, halves.at(-1), next) -
		sum(rivals.map(({ heard, weight }) => weight * sameness(halves, heard)));
}
