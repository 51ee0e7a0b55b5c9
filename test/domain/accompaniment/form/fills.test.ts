import { describe, expect, it } from 'vitest';
import { readMidi } from '@/test/support/read-midi';
import { formOf } from '@/test/support/song-form';
import { looping, songOf } from '@/test/support/songs';
import { arrangeTrack } from '@domain/accompaniment/arrange';
import { fillsOf } from '@domain/accompaniment/form/fills';
import { DRUM_NOTES } from '@domain/accompaniment/instrument';
import { PATTERNS } from '@domain/accompaniment/patterns/pattern-library';
import { songToMidi } from '@domain/midi/song-to-midi';
import { range } from '@domain/numbers';
import { NO_BAND, setBand } from '@domain/song/band';
import { temporaryId } from '@domain/song/create-song';
import { barBeats } from '@domain/song/song';
import { ticksOf } from '@domain/song/ticks';

const GROOVES = PATTERNS.filter(({ part }) => part === 'drums');
const ENERGIES = 'steady steady steady big big big soft soft steady big soft big'.split(' ');

const drumsIn = (song, bar, afterWrap?) =>
	arrangeTrack(song, 'drums', bar * barBeats(song), (bar + 1) * barBeats(song), afterWrap);
const strokesIn = (song, bar) =>
	drumsIn(song, bar)
		.map(({ pitch, startBeat }) => `${pitch}@${ticksOf(startBeat - bar * barBeats(song))}`)
		.join();

/** The bars that are played otherwise than if their section were the whole song. */
function filledBars(song) {
	return song.sections.flatMap((section) => {
		const sections = [{ ...section, fromBar: 0, toBar: song.bars }];
		const last = section.toBar - 1;
		return strokesIn(song, last) === strokesIn({ ...song, sections }, last) ? [] : last;
	});
}

const crashedBars = (song, afterWrap?) =>
	range(0, song.bars).filter((bar) =>
		drumsIn(song, bar, afterWrap).some(
			({ pitch, startBeat }) =>
				pitch === DRUM_NOTES.crash && startBeat === bar * barBeats(song),
		),
	);

describe('every drum pattern', () => {
	it.each(GROOVES)(
		'$id fills into each section, in its kit and feel, and never twice alike',
		(groove) => {
			const { id, timeSig, swing, instrument } = groove;
			const sections = ENERGIES.map((energy) => ({ name: 'Part', bars: 2, energy }));
			const band = { ...NO_BAND, drums: id };
			const song = songOf('C G '.repeat(sections.length), { timeSig, band, sections });
			const starts = song.sections.slice(1).map(({ fromBar }) => fromBar);
			expect(filledBars(song)).toEqual(starts.map((bar) => bar - 1));
			expect(crashedBars(song)).toEqual(expect.arrayContaining(starts));

			const played = starts.map((bar) => {
				const strokes = strokesIn(song, bar - 1);
				return fillsOf(groove).findLastIndex(({ steps }) =>
					strokes.endsWith(
						steps.map((step) => `${step.note}@${ticksOf(step.beatOffset)}`).join(),
					),
				);
			});
			expect(played).not.toContain(-1);
			expect(played.filter((fill, index) => fill === played[index - 1])).toEqual([]);

			const notes = range(0, song.bars).flatMap((bar) => drumsIn(song, bar));
			expect([...new Set(notes.map((note) => note.instrument))]).toEqual([instrument]);
			const straight = { eighths: [240], sixteenths: [120, 360] }[swing] ?? [];
			const written = readMidi(songToMidi(song, ['drums'])).tracks[1].notes;
			expect(written).toHaveLength(notes.length);
			expect(written.filter(({ on }) => straight.includes(on % 480))).toEqual([]);
		},
	);

	it('has three fills or more, which no other genre shares', () => {
		expect(GROOVES.filter((groove) => fillsOf(groove).length < 3)).toEqual([]);
		const fills = new Map(GROOVES.flatMap(fillsOf).map((fill) => [fill.id, fill]));
		const strokes = [...fills.values()].map(({ timeSig, steps }) =>
			[
				timeSig,
				...steps.map(({ note, beatOffset }) => `${note}@${beatOffset}`).sort(),
			].join(),
		);
		expect(strokes.filter((text, index) => strokes.indexOf(text) !== index)).toEqual([]);
	});
});

describe('fills', () => {
	const song = formOf('Verse: C G', 'Chorus: F G', 'Verse');

	it('are left out where the drums are', () => {
		const drumless = setBand(song, song.sections[1], { drums: null }, temporaryId);
		expect([filledBars(drumless), crashedBars(drumless)]).toEqual([[1], [4]]);
		expect(drumsIn(drumless, 3)).toEqual([]);
	});

	it('lead round a loop of several sections, whose first beat is marked from then on', () => {
		const looped = looping(song, 0, 6);
		expect(filledBars(looped)).toEqual([1, 3, 5]);
		expect([crashedBars(looped), crashedBars(looped, true)]).toEqual([
			[2, 4],
			[0, 2, 4],
		]);
	});

	it('differ on both sides of the way round', () => {
		const verses = looping(formOf('Verse: C G', 'Verse', 'Verse'), 0, 6);
		expect(new Set([1, 3, 5].map((bar) => strokesIn(verses, bar))).size).toBe(3);
	});

	it('do not come round and round in a loop of one section', () => {
		expect(filledBars(looping(song, 2, 4))).toEqual([1]);
	});
});
