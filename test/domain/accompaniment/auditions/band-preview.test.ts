import { describe, expect, it } from 'vitest';
import { demoSongs } from '@/dev/demo-songs';
import { songOf, withTune } from '@/test/support/songs';
import { bandPreview, melodyPreview } from '@domain/accompaniment/auditions/band-preview';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { bandsOf, setBand } from '@domain/song/band';
import { temporaryId } from '@domain/song/create-song';
import { setChord } from '@domain/song/edits/chord-edits';
import { allBars, keyOf } from '@domain/song/song';
import { chordOn } from '@domain/theory/chord';
import { chordSymbol } from '@domain/theory/naming/spelling';

/** Each chord of the preview with its beats, as in "C 0–4". */
const previewed = (song, fromBar = 0) =>
	bandPreview(song, { fromBar, toBar: song.bars })
		.chords.map((chord) => {
			const { startBeat, lengthBeats } = chord;
			return `${chordSymbol(chord, keyOf(song))} ${startBeat}–${startBeat + lengthBeats}`;
		})
		.join(', ');

describe('bandPreview', () => {
	it("loops two bars at the song's tempo, without its melody", () => {
		const [song] = demoSongs();
		expect(bandPreview({ ...song, loopOn: false }, allBars(song))).toMatchObject({
			bars: 2,
			tempo: song.tempo,
			loopOn: true,
			loopStartBeat: 0,
			loopEndBeat: 8,
			notes: [],
		});
	});

	it("plays the song's own chords from the first chosen bar, coming round at its end", () => {
		const song = songOf('C | G | Am | F G7');
		expect(previewed(song)).toBe('C 0–4, G 4–8');
		expect(previewed(song, 2)).toBe('Am 0–4, F 4–6, G7 6–8');
		expect(previewed(song, 3)).toBe('F 0–2, G7 2–4, C 4–8');
	});

	it('skips empty bars, and repeats an only bar', () => {
		expect(previewed(songOf('N.C. | Dm | N.C. | G'))).toBe('Dm 0–4, G 4–8');
		expect(previewed(songOf('Em', { timeSig: '6/8' }))).toBe('Em 0–3, Em 3–6');
	});

	it('cuts a chord that reaches outside the two bars', () => {
		const long = { startBeat: 2, lengthBeats: 12 };
		const song = setChord(songOf('C | G | Am | F'), long, chordOn(2, 'm'), temporaryId);
		expect(previewed(song, 1)).toBe('Dm 0–4, Dm 4–8');
	});

	it("plays the key's first and fourth chords in a song that has none", () => {
		const empty = songOf('N.C. | N.C.', { keyRoot: 9, scaleType: 'dorian', timeSig: '3/4' });
		expect(previewed(empty)).toBe('Am 0–3, D 3–6');
	});

	it('plays the band of the first chosen bar', () => {
		const punk = genreBand('punk', '4/4');
		const song = setBand(songOf('C | G | Am | F'), { fromBar: 2, toBar: 3 }, punk, temporaryId);
		expect(bandsOf(bandPreview(song, { fromBar: 2, toBar: 4 }))).toEqual([punk, punk]);
	});

	it('plays a section as the band plays it there, and several steadily', () => {
		const sections = ['Intro', 'Chorus'].map((name) => ({ name, bars: 2 }));
		const song = songOf('C G Am F', { sections });
		const energyOf = (bars) => bandPreview(song, bars).sections[0].energy;
		expect([...song.sections, allBars(song)].map(energyOf)).toEqual(['soft', 'big', 'steady']);
	});
});

describe('melodyPreview', () => {
	const tuneOf = (song) =>
		melodyPreview(song, allBars(song)).notes.map(({ startBeat, pitch }) => [startBeat, pitch]);

	it('plays the first two bars that have a melody, over their own chords', () => {
		const song = withTune(songOf('C G Am F'), [
			[9, 1, 72],
			[12, 1, 69],
		]);
		expect(tuneOf(song)).toEqual([
			[1, 72],
			[4, 69],
		]);
		expect(melodyPreview(song, allBars(song)).chords.map(({ root }) => root)).toEqual([9, 5]);
	});

	it("climbs through the chords' notes in a song with no melody", () => {
		const pitches = tuneOf(songOf('C Am', { timeSig: '3/4' })).map(([, pitch]) => pitch);
		expect(pitches).toEqual([72, 76, 79, 69, 72, 76]);
	});
});
