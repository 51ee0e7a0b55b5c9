// What the band must keep to, worked out from a chord's name and intervals and not by the engine.
import fc from 'fast-check';
import { plainSong } from '@/dev/plain-song';
import { seededRandom } from '@/dev/seeded-random';
import { withTake } from '@/dev/with-take';
import { PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import { range } from '@domain/numbers';
import { setBand } from '@domain/song/band';
import { setLoop } from '@domain/song/loop';
import { SECTION_KINDS } from '@domain/song/sections/section-kind';
import { withSections } from '@domain/song/sections/sections';
import { allBars, ENERGIES, PARTS, songBeats, VOICING_OCTAVES } from '@domain/song/song';
import { SCALE_TYPES } from '@domain/theory/key';
import { TIME_SIGS } from '@domain/theory/meter';
import { QUALITIES, qualityOf } from '@domain/theory/quality';

export const isDominantEleventh = (quality) =>
	[4, 10, 17].every((interval) => qualityOf(quality).intervals.includes(interval));

/** The third or sus note, sixth or seventh, altered fifth and named tensions, as pitch classes. */
export const definingNotes = ({ root, quality }) =>
	qualityOf(quality)
		.intervals.filter((interval) => interval !== 0 && interval !== 7)
		.filter((interval) => interval !== 14 || quality.includes('9'))
		.filter((interval) => interval !== 4 || !isDominantEleventh(quality))
		.map((interval) => (root + interval) % 12);

export const randomChord = ({ below, pick }) => ({
	root: below(12),
	quality: pick(QUALITIES).name,
	bass: below(5) === 0 ? below(12) : null,
});

/** Any chords, lengths, rests, octaves, changes of band, sections, loop and unquantized melody. */
function unrulySong(seed) {
	const random = seededRandom(seed);
	const { below, pick, newId } = random;
	const timeSig = pick(TIME_SIGS);
	const chart = range(0, 1 + below(16)).map(() => ({
		chord:
			below(8) === 0
				? null
				: { ...randomChord(random), voicingOctave: pick(VOICING_OCTAVES) },
		beats: pick([0.5, 1, 1.5, 2, 3, 4, 4, 9]),
	}));
	const key = { keyRoot: below(12), scaleType: pick(SCALE_TYPES) };
	let song = plainSong(chart, {
		...key,
		timeSig,
		tempo: 40 + below(201),
		loopOn: below(2) === 0,
	});
	const someBars = () => {
		const fromBar = below(song.bars);
		return { fromBar, toBar: fromBar + 1 + below(song.bars - fromBar) };
	};
	for (const part of PARTS) {
		const ids = PATTERNS.filter((one) => one.part === part && one.timeSig === timeSig).map(
			({ id }) => id,
		);
		song = setBand(song, allBars(song), { [part]: pick(ids) }, newId);
		song = setBand(song, someBars(), { [part]: below(3) === 0 ? null : pick(ids) }, newId);
	}
	const melody = range(0, pick([0, 30])).map(() => ({
		startBeat: below(songBeats(song) * 1000) / 1000,
		lengthBeats: 0.05 + below(3000) / 1000,
		pitch: 70 + below(5),
		velocity: 1 + below(127),
	}));
	song = withTake(setLoop(song, someBars()), melody, newId);
	const starts = below(2) === 0 ? [] : range(0, song.bars).filter((bar) => !bar || !below(3));
	const sections = starts.map((fromBar, index) => ({
		name: pick(SECTION_KINDS),
		energy: pick(ENERGIES),
		bars: (starts[index + 1] ?? song.bars) - fromBar,
	}));
	return withSections(song, sections, newId);
}

export const unrulySongs = fc.noShrink(fc.noBias(fc.nat())).map(unrulySong);
