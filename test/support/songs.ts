import { randomUUID } from 'node:crypto';
import { keyFields, PLAIN_DRAFT, plainSong } from '@/dev/plain-song';
import { askedKey, askedSheet } from '@/dev/probe-format';
import { withTake } from '@/dev/with-take';
import { defaultBand, genreBand, genresFor } from '@domain/accompaniment/patterns/pattern-library';
import { MELODY_VELOCITY } from '@domain/song/edits/melody-edits';
import { setLoop, setLoopOn } from '@domain/song/loop';
import { keyOf } from '@domain/song/song';
import { TIME_SIGS } from '@domain/theory/meter';

/** The fields of a song for each genre's default band in each of its metres, at its best tempo. */
export const DEFAULT_BANDS = TIME_SIGS.flatMap((timeSig) =>
	genresFor(timeSig).map(({ id, name, tempo }) => ({
		title: `${name} in ${timeSig}`,
		tempo,
		timeSig,
		band: genreBand(id, timeSig),
	})),
);

/** A `plainSong` from typed chords and headings, with the default band. */
export function songOf(text, fields = {}) {
	const draft = { ...PLAIN_DRAFT, ...fields };
	const { chart, sections } = askedSheet(text, keyOf(draft), draft.timeSig);
	return plainSong(chart, { band: defaultBand(draft.timeSig), sections, ...fields });
}

/** `songIn('D dorian', 'Dm G')`. */
export const songIn = (keyName, text, fields = {}) =>
	songOf(text, { ...keyFields(askedKey(keyName)), ...fields });

/** A beat is half a second. */
export const songAt120 = (text, fields = {}) => songOf(text, { tempo: 120, ...fields });

export const looping = (song, fromBar, toBar) => setLoopOn(setLoop(song, { fromBar, toBar }), true);

/** Adds a take. Each note is `[start, length, pitch]`. */
export function withTune(song, tune) {
	const notes = tune.map(([startBeat, lengthBeats, pitch]) => ({
		startBeat,
		lengthBeats,
		pitch,
		velocity: MELODY_VELOCITY,
	}));
	return withTake(song, notes, randomUUID);
}
