import { range } from '../../numbers';
import { failure, success, type Result } from '../../result';
import type { Beats } from '../../units';
import { bandAt } from '../band';
import { withAddedSection } from '../sections/sections';
import { barBeats, MAX_BARS, songBeats, type BarRange, type NewId, type Song } from '../song';
import { shifted } from '../spans';
import { copyBars, EMPTY_CLIP, insertClip, spliceBars, TOO_MANY_BARS } from './splice';

/** Empty bars, in which the band of the bar before carries on. */
export function insertBars(song: Song, atBar: number, count: number, newId: NewId): Result<Song> {
	if (song.bars + count > MAX_BARS) return TOO_MANY_BARS;
	const band = bandAt(song, Math.max(0, atBar - 1));
	const bands = range(0, count).map(() => band);
	return insertClip(song, atBar, { ...EMPTY_CLIP, bands }, newId);
}

/** Appends the empty bars, if any, that the song needs to reach a beat. */
export function growTo(song: Song, endBeat: Beats, newId: NewId): Result<Song> {
	const missing = Math.ceil(endBeat / barBeats(song)) - song.bars;
	return missing > 0 ? insertBars(song, song.bars, missing, newId) : success(song);
}

export function deleteBars(song: Song, bars: BarRange, newId: NewId): Result<Song> {
	if (bars.toBar - bars.fromBar >= song.bars) return failure('A song needs at least one bar.');
	return spliceBars(song, bars, EMPTY_CLIP, newId);
}

/** Inserts a copy of the bars, with their melody and band. */
export function repeatBars(song: Song, bars: BarRange, atBar: number, newId: NewId): Result<Song> {
	return insertClip(song, atBar, copyBars(song, bars, newId), newId);
}

/** Grows the song to this many bars, or to the limit, with its chords and band coming round again. */
export function cycleTo(song: Song, bars: number, newId: NewId): Song {
	const added = Math.min(bars, MAX_BARS) - song.bars;
	if (added <= 0) return song;
	const backing = { ...song, notes: [] };
	const rounds = range(0, Math.ceil(added / song.bars)).map((round) =>
		copyBars(
			backing,
			{ fromBar: 0, toBar: Math.min(song.bars, added - round * song.bars) },
			newId,
		),
	);
	const clip = {
		...EMPTY_CLIP,
		bands: rounds.flatMap(({ bands }) => bands),
		chords: rounds.flatMap(({ chords }, round) => shifted(chords, round * songBeats(song))),
	};
	const grown = insertClip(song, song.bars, clip, newId);
	return grown.ok ? withAddedSection(song, grown.value, newId) : song;
}
