import { describe, expect, it } from 'vitest';
import { loudness } from '@/scripts/samples/loudness';
import { between } from '@/scripts/samples/signal';
import { peakDb } from '@/test/support/audio-measures';
import { renderSong, secondsAt } from '@/test/support/render-audio';
import { DEFAULT_BANDS, songOf } from '@/test/support/songs';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { ENERGIES, songBeats } from '@domain/song/song';

describe.each(DEFAULT_BANDS)('$title, on the real engine at full volume', (fields) => {
	it('plays Soft 2 LU under Steady and Big 1 LU over, with room for a fill and its crash', async () => {
		const played = (text, ...energies) => {
			const sections = energies.map((energy) => ({
				name: 'Part',
				bars: 2 / energies.length,
				energy,
			}));
			return renderSong(songOf(text, { ...fields, sections }));
		};
		const renders = await Promise.all([
			...ENERGIES.map((energy) => played('C Am7', energy)),
			played('G7 C', 'big', 'big'),
		]);
		const [soft, steady, big] = renders.map((audio) => loudness(...audio));
		expect(steady - soft).toBeGreaterThan(2);
		expect(big - steady).toBeGreaterThan(1);
		expect(peakDb(...renders.flat())).toBeLessThan(-1.5);
	});
});

describe.each(['pop', 'punk', 'cinematic'])("the last chord of the %s band's Ending", (genre) => {
	const band = { ...genreBand(genre, '4/4'), drums: null };
	const endingOn = (name) => songOf('G C', { tempo: 176, band, sections: [{ name, bars: 2 }] });
	const end = secondsAt(endingOn('Ending'), songBeats(endingOn('Ending')));

	async function peaksAfterEnd(name, during = []) {
		const audio = await renderSong(endingOn(name), { seconds: end + 3.2, during });
		return (from) =>
			peakDb(...audio.map((side) => between(side, end + from, end + from + 0.2)));
	}

	it('rings on past the last bar line, and dies away', async () => {
		const [ending, verse] = await Promise.all([
			peaksAfterEnd('Ending'),
			peaksAfterEnd('Verse'),
		]);
		expect(ending(0.6)).toBeGreaterThan(ending(-0.2) - 12);
		expect(ending(3)).toBeLessThan(-90);
		expect(verse(0.6)).toBeLessThan(-90);
	});

	it('can still be stopped', async () => {
		const stop = [end + 0.2, (transport) => transport.stop('song')];
		expect((await peaksAfterEnd('Ending', [stop]))(0.6)).toBeLessThan(-90);
	});
});
