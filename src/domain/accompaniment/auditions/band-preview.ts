import { range } from '../../numbers';
import { bandAt } from '../../song/band';
import { createSong, temporaryId } from '../../song/create-song';
import { MELODY_VELOCITY } from '../../song/edits/melody-edits';
import { sectionAt } from '../../song/sections/sections';
import {
	barBeats,
	keyOf,
	spanOfBar,
	type BarRange,
	type MelodyNote,
	type Song,
	type Span,
} from '../../song/song';
import { chordsIn, notesIn, shifted, within } from '../../song/spans';
import { diatonicTriads } from '../../theory/diatonic';
import { METERS, type TimeSig } from '../../theory/meter';
import type { Beats, Pitch } from '../../units';
import { degreesOf } from '../score/chord-degrees';
import { nearestTo } from '../score/registers';

const PREVIEW_BARS = 2;

/** The degrees, counted from 0, of the bars that a song with no chords previews: I, then IV. */
const SPARE_DEGREES = [0, 3];
/** G4, which every melody instrument plays well. */
const SPARE_TUNE_AROUND: Pitch = 67;

type Lane<T extends Span> = (song: Song, span: Span) => T[];

export function previewBeats(timeSig: TimeSig): Beats {
	return PREVIEW_BARS * barBeats({ timeSig });
}

/** The first bars that have something in a lane, from one bar on and then round from the start. */
function barsWith(lane: Lane<Span>, song: Song, startBar: number): Span[] {
	const found: Span[] = [];
	for (let bar = startBar; bar < startBar + song.bars && found.length < PREVIEW_BARS; bar++) {
		const span = spanOfBar(song, bar % song.bars);
		if (lane(song, span).length > 0) found.push(span);
	}
	return found;
}

function excerpt<T extends Span>(lane: Lane<T>, song: Song, bars: readonly Span[]): T[] {
	return range(0, PREVIEW_BARS).flatMap((bar) => {
		const span = bars[bar % bars.length];
		const inBar = within(lane(song, span), span, temporaryId);
		return shifted(inBar, bar * barBeats(song) - span.startBeat);
	});
}

/** Climbs through each chord, a note a pulse. */
function spareTune({ chords, timeSig }: Song): MelodyNote[] {
	const { pulseBeats } = METERS[timeSig];
	return chords.flatMap(({ id, songId, root, quality, startBeat, lengthBeats }) => {
		const { core } = degreesOf(quality);
		return range(0, Math.ceil(lengthBeats / pulseBeats)).map((pulse) => ({
			id,
			songId,
			takeId: temporaryId(),
			pitch: nearestTo(SPARE_TUNE_AROUND, root) + core[pulse % core.length],
			velocity: MELODY_VELOCITY,
			startBeat: startBeat + pulse * pulseBeats,
			lengthBeats: Math.min(pulseBeats, lengthBeats - pulse * pulseBeats),
		}));
	});
}

/** A two-bar loop of the song's own chords, played as the band plays the start of these bars. */
export function bandPreview(song: Song, { fromBar, toBar }: BarRange): Song {
	const triads = diatonicTriads(keyOf(song));
	const chart = SPARE_DEGREES.map((degree) => ({ chord: triads[degree], beats: barBeats(song) }));
	const section = sectionAt(song, fromBar);
	const energy = section && toBar <= section.toBar ? section.energy : 'steady';
	const sections = [{ name: '', bars: PREVIEW_BARS, energy }];
	const draft = { ...song, band: bandAt(song, fromBar), chart, sections, loopOn: true };
	const preview = createSong(draft, temporaryId, song.createdAt);
	const bars = barsWith(chordsIn, song, fromBar);
	return {
		...preview,
		levels: song.levels,
		melodyInstrument: song.melodyInstrument,
		chords: bars.length > 0 ? excerpt(chordsIn, song, bars) : preview.chords,
	};
}

/** The same with two bars of the melody, or with a few notes that stand in for one. */
export function melodyPreview(song: Song, chosen: BarRange): Song {
	const preview = bandPreview(song, chosen);
	const bars = barsWith(notesIn, song, chosen.fromBar);
	if (bars.length === 0) return { ...preview, notes: spareTune(preview) };
	return {
		...preview,
		chords: excerpt(chordsIn, song, bars),
		notes: excerpt(notesIn, song, bars),
	};
}
