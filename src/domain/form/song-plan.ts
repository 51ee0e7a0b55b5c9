import type { SectionKind } from '../song/sections/section-kind';
import { barBeats, MAX_BARS, MAX_NOTES, type Song } from '../song/song';
import type { Seconds } from '../units';
import { FULL_BARS, SHORT_BARS } from './section-shape';

/** How a loop is laid out as a song. */
export interface SongPlan {
	/** What comes between the first verse and the ending. */
	readonly body: readonly SectionKind[];
	/** How often the loop comes round in a verse. */
	readonly verseRounds: number;
	/** The length of the chorus's and the bridge's progressions. */
	readonly ideaBars: number;
	readonly chorusRounds: number;
}

const SHORTEST: Seconds = 120;
const LONGEST: Seconds = 210;
const USUAL_VERSE: Seconds = 24;
const USUAL_CHORUS: Seconds = 20;

/** With what each costs against the usual form. Only a very long loop gets a single verse. */
const BODIES: readonly (readonly [number, readonly SectionKind[]])[] = [
	[0, ['Chorus', 'Verse', 'Chorus', 'Bridge', 'Chorus']],
	[0.2, ['Chorus', 'Verse', 'Chorus', 'Bridge', 'Chorus', 'Chorus']],
	[0.6, ['Chorus', 'Verse', 'Chorus', 'Verse', 'Chorus', 'Bridge', 'Chorus']],
	[5, ['Chorus', 'Bridge', 'Chorus']],
];
const VERSE_ROUNDS = [1, 2, 4, 8, 16];
const CHORUSES = [
	{ ideaBars: SHORT_BARS, chorusRounds: 1 },
	{ ideaBars: FULL_BARS, chorusRounds: 1 },
	{ ideaBars: FULL_BARS, chorusRounds: 2 },
	{ ideaBars: FULL_BARS, chorusRounds: 4 },
];

/** The song's limits come first, then its length, then its proportions. */
function costOf(song: Song, { body, verseRounds, ideaBars, chorusRounds }: SongPlan): number {
	const times = (kind: SectionKind): number => body.filter((other) => other === kind).length;
	const seconds = (bars: number): Seconds => (bars * barBeats(song) * 60) / song.tempo;
	const loops = verseRounds * (1 + times('Verse'));
	const chorusBars = ideaBars * chorusRounds;
	const bars = loops * song.bars + times('Chorus') * chorusBars + ideaBars + 2 * SHORT_BARS;
	if (bars > MAX_BARS || loops * song.notes.length > MAX_NOTES) return 1e6 + bars;
	const missedBy = Math.max(SHORTEST - seconds(bars), seconds(bars) - LONGEST);
	return (
		(missedBy > 0 ? 100 + missedBy : 0) +
		Math.abs(Math.log(seconds(verseRounds * song.bars) / USUAL_VERSE)) +
		Math.abs(Math.log(seconds(chorusBars) / USUAL_CHORUS))
	);
}

export function planFor(song: Song): SongPlan {
	const costed = BODIES.flatMap(([cost, body]) =>
		VERSE_ROUNDS.flatMap((verseRounds) =>
			CHORUSES.map((chorus) => {
				const plan = { body, verseRounds, ...chorus };
				return { plan, cost: cost + costOf(song, plan) };
			}),
		),
	);
	return costed.reduce((best, other) => (other.cost < best.cost ? other : best)).plan;
}
