import { range } from '../../numbers';
import { bandAt } from '../../song/band';
import { createSong, temporaryId } from '../../song/create-song';
import { barBeats, keyOf, spanOfBar, type Band, type Song, type Span } from '../../song/song';
import { chordsIn, shifted, within } from '../../song/spans';
import { diatonicTriads } from '../../theory/diatonic';
import type { TimeSig } from '../../theory/meter';
import type { Beats } from '../../units';

const PREVIEW_BARS = 2;

/** The degrees, counted from 0, of the bars that a song with no chords previews: I, then IV. */
const SPARE_DEGREES = [0, 3];

export function previewBeats(timeSig: TimeSig): Beats {
	return PREVIEW_BARS * barBeats({ timeSig });
}

/** The bars that have a chord, from one bar on and then round from the song's start. */
function barsWithChords(song: Song, startBar: number): Span[] {
	return range(startBar, startBar + song.bars)
		.map((bar) => spanOfBar(song, bar % song.bars))
		.filter((span) => chordsIn(song, span).length > 0);
}

/** A two-bar loop of the song's own chords, with the patterns that are being tried. */
export function bandPreview(song: Song, startBar: number, chosen: Partial<Band>): Song {
	const band = { ...bandAt(song, startBar), ...chosen };
	const triads = diatonicTriads(keyOf(song));
	const chart = SPARE_DEGREES.map((degree) => ({ chord: triads[degree], beats: barBeats(song) }));
	const preview = createSong(
		{ ...song, band, chart, sections: [], loopOn: true },
		temporaryId,
		song.createdAt,
	);
	const ownBars = barsWithChords(song, startBar);
	if (ownBars.length === 0) return preview;

	const chords = range(0, PREVIEW_BARS).flatMap((bar) => {
		const span = ownBars[bar % ownBars.length];
		const inBar = within(chordsIn(song, span), span, temporaryId);
		return shifted(inBar, bar * barBeats(song) - span.startBeat);
	});
	return { ...preview, chords };
}
