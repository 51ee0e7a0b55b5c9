import { randomUUID as newId } from 'node:crypto';
import { expect, it } from 'vitest';
import { songOf, withTune } from '@/test/support/songs';
import { decodeSong, encodeSong } from '@application/storage/song-format';
import { setBand } from '@domain/song/band';
import { duplicateSong } from '@domain/song/create-song';
import { deleteBars, insertBars } from '@domain/song/edits/bar-edits';
import { setChord } from '@domain/song/edits/chord-edits';
import { transposeSong } from '@domain/song/edits/key-edits';
import { deleteLastTake } from '@domain/song/edits/melody-edits';
import { withNotes } from '@domain/song/notes';
import { addTake } from '@domain/song/recording/take';

const bars = (fromBar, toBar) => ({ fromBar, toBar });
const takeUntil = (song, lastBeat) =>
	addTake(
		song,
		[2, lastBeat].map((startBeat) => ({ startBeat, lengthBeats: 1, pitch: 67 })),
		newId,
		0,
	);
const dmIn = (song, bar) =>
	setChord(song, song.chords[bar], { root: 2, quality: 'm', bass: null }, newId);
const noDrumsIn = (song, range) => setBand(song, range, { drums: null }, newId);

const grown = takeUntil(withTune(songOf('C G Am F'), [[0, 1, 60]]), 30);
const [older, ...taken] = grown.notes;

it.each([
	['at once', grown, 4],
	['on a later visit', decodeSong(grown.id, encodeSong(grown)).song, 4],
	['in a copy of the song', duplicateSong(grown, 'Copy', newId, 0), 4],
	['after a change of key', transposeSong(grown, 7), 4],
	['after the key is renamed', { ...grown, keyRoot: 9, scaleType: 'minor' }, 4],
	['after a new band for the whole song', noDrumsIn(grown, bars(0, 8)), 4],
	['after edits to the earlier bars', noDrumsIn(dmIn(grown, 1), bars(0, 2)), 4],
	['after a bar is inserted before them', insertBars(grown, 2, 1, newId).value, 5],
	['after a later, longer take has gone', deleteLastTake(takeUntil(grown, 40), newId), 4],
])('the bars that a take added go with it %s', (_, song, left) => {
	expect(deleteLastTake(song, newId).bars).toBe(left);
});

it.each([
	['a chord', dmIn(grown, 5)],
	['the band', noDrumsIn(grown, bars(4, 8))],
	['a note of another take', withNotes(grown, [{ ...older, startBeat: 20 }, ...taken])],
	['a deleted bar', deleteBars(grown, bars(5, 6), newId).value],
	['a bar that follows them', insertBars(grown, 8, 1, newId).value],
])('they stay once %s has made them part of the song', (_, song) => {
	const left = deleteLastTake(song, newId);
	expect([left.bars, left.chords, left.notes.length]).toEqual([song.bars, song.chords, 1]);
});
