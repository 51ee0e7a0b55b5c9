// Decides whether a corpus song plays a progression. It errs towards no.
import {
	outlineIndexAt,
	progressionBars,
	progressionOutline,
	type Progression,
} from '@domain/song/progressions/progression';
import { barBeats } from '@domain/song/song';
import type { Chord } from '@domain/theory/chord';
import { qualityOf, TONE } from '@domain/theory/quality';
import type { Semitones } from '@domain/units';
import type { CorpusChord } from '../corpus/harte-chord';
import type { CorpusSong } from '../corpus/read-corpus';

/** Anything longer is a form, such as a twelve-bar blues, where the lengths are the point. */
const MAX_LOOP_BARS = 4;
/** Fewer chords than this turn up anywhere, so they count only when they go round twice. */
const TELLING_LENGTH = 4;
/** Transcribers count the same music in bars of half or twice the length. */
const BAR_SCALES = [1, 2, 0.5];

interface Slot {
	readonly chord: CorpusChord | null;
	/** From the song's start, so the second half of its first bar is 0.5. */
	readonly bar: number;
}

/** For each phrase, the song from there to its end. */
function phraseOnwards(song: CorpusSong): Slot[][] {
	const slots = song.bars.flatMap(({ chords }, bar) =>
		chords.map((chord, place) => ({ chord, bar: bar + place / chords.length })),
	);
	const starts = [0];
	for (const phrase of song.sections.flatMap(({ phrases }) => phrases).slice(0, -1)) {
		starts.push(starts[starts.length - 1] + phrase.length);
	}
	return starts.map((start) => slots.filter(({ bar }) => bar >= start));
}

/** A suspended fourth stands in for the major third that it holds back. */
function tonesOf({ intervals }: CorpusChord, wanted: Chord): readonly Semitones[] {
	const isSuspended = wanted.quality === 'maj' && intervals.includes(TONE.fourth);
	return isSuspended ? [...intervals, TONE.majorThird] : intervals;
}

/** The song may enrich, suspend or invert a chord, but not change its third or its named bass. */
function plays(played: CorpusChord | null, wanted: Chord): boolean {
	if (played?.root !== wanted.root) return false;
	const tones = qualityOf(wanted.quality).intervals.map((interval) => interval % 12);
	const basses =
		wanted.bass === null ? tones.map((tone) => (wanted.root + tone) % 12) : [wanted.bass];
	return (
		basses.includes(played.bass ?? played.root) &&
		[...tones, TONE.minorThird, TONE.majorThird].every(
			(tone) => tonesOf(played, wanted).includes(tone) === tones.includes(tone),
		)
	);
}

/** Whether the chords come in order, with nothing between them, inside a number of bars. */
function opensWith(slots: readonly Slot[], chords: readonly Chord[], bars: number): boolean {
	const lastBar = slots[0].bar + bars;
	let heard = 0;
	for (const { chord, bar } of slots) {
		if (bar >= lastBar) return false;
		if (plays(chord, chords[heard])) heard++;
		else if (heard === 0 || !plays(chord, chords[heard - 1])) return false;
		if (heard === chords.length) return true;
	}
	return false;
}

function keepsLengths(slots: readonly Slot[], form: Progression): boolean {
	const chords = progressionOutline(form);
	return BAR_SCALES.some((scale) =>
		slots.every(({ chord, bar }) => {
			const barsIn = (bar - slots[0].bar) / scale;
			if (barsIn >= progressionBars(form)) return true;
			return plays(chord, chords[outlineIndexAt(form, barsIn * barBeats(form))]);
		}),
	);
}

/** For each progression, how many of the song's phrases open with it, on the same tonic. */
export function timesPlayed(song: CorpusSong, progressions: readonly Progression[]): number[] {
	const phrases = phraseOnwards(song);
	return progressions.map((progression) => {
		const chords = progressionOutline(progression);
		const bars = progressionBars(progression);
		const loops = (slots: readonly Slot[]): boolean =>
			bars <= MAX_LOOP_BARS && opensWith(slots, [...chords, ...chords], 2 * MAX_LOOP_BARS);
		const playsAsWritten = (slots: readonly Slot[]): boolean =>
			chords.length >= TELLING_LENGTH &&
			opensWith(slots, chords, bars * Math.max(...BAR_SCALES)) &&
			keepsLengths(slots, progression);
		return phrases.filter((slots) => loops(slots) || playsAsWritten(slots)).length;
	});
}
