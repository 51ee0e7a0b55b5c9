import { beforeAll, describe, expect, it } from 'vitest';
import { loudness } from '@/scripts/samples/loudness';
import { peakDb } from '@/test/support/audio-measures';
import { renderSong } from '@/test/support/render-audio';
import { songOf } from '@/test/support/songs';
import { genreBand, genresFor } from '@domain/accompaniment/patterns/pattern-library';
import { PARTS } from '@domain/song/song';
import { TIME_SIGS } from '@domain/theory/meter';

/** Three equal parts each lie about 5 LU under their band. At 10, one is half as loud as the whole. */
const AUDIBLE_WITHIN_LU = 10;

const SONGS = TIME_SIGS.flatMap((timeSig) =>
	genresFor(timeSig).map(({ id, name, tempo }) =>
		songOf('C | Am7 | F | G7', {
			title: `${name} in ${timeSig}`,
			tempo,
			timeSig,
			band: genreBand(id, timeSig),
		}),
	),
);

describe("each genre's band, on the real engine at full volume", () => {
	const levels = new Map();

	beforeAll(async () => {
		for (const song of SONGS) {
			const audio = await renderSong(song);
			levels.set(song, { peak: peakDb(audio), lufs: loudness(audio) });
		}
	});

	it('peaks below -1 dBFS', () => {
		const tooHot = SONGS.filter((song) => levels.get(song).peak >= -1);
		expect(tooHot.map((song) => song.title)).toEqual([]);
	});

	it('lies within 3 LU of the others', () => {
		const all = SONGS.map((song) => levels.get(song).lufs);
		expect(Math.max(...all) - Math.min(...all)).toBeLessThan(3);
	});

	it.each(SONGS)('has every part audible: $title', async (song) => {
		for (const part of PARTS) {
			const alone = loudness(await renderSong(song, { solo: part }));
			expect(levels.get(song).lufs - alone, part).toBeLessThan(AUDIBLE_WITHIN_LU);
		}
	});
});
