import { describe, expect, it } from 'vitest';
import { demoSongs } from '@/dev/demo-songs';
import { songOf } from '@/test/support/songs';
import { bandPreview } from '@domain/accompaniment/auditions/band-preview';
import { genreBand } from '@domain/accompaniment/patterns/pattern-library';
import { bandsOf, setBand } from '@domain/song/band';
import { temporaryId } from '@domain/song/create-song';
import { setChord } from '@domain/song/edits/chord-edits';
import { keyOf } from '@domain/song/song';
import { chordOn } from '@domain/theory/chord';
import { chordSymbol } from '@domain/theory/naming/spelling';

/** Each chord of the preview with its beats, as in "C 0–4". */
const previewed = (song, startBar = 0) =>
	bandPreview(song, startBar, {})
		.chords.map((chord) => {
			const { startBeat, lengthBeats } = chord;
			return `${chordSymbol(chord, keyOf(song))} ${startBeat}–${startBeat + lengthBeats}`;
		})
		.join(', ');

describe('bandPreview', () => {
	it("loops two bars at the song's tempo, without its melody", () => {
		const [song] = demoSongs();
		expect(bandPreview({ ...song, loopOn: false }, 0, {})).toMatchObject({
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

	it('puts the chosen parts into the band of the first chosen bar', () => {
		const punk = genreBand('punk', '4/4');
		const song = setBand(songOf('C | G | Am | F'), { fromBar: 2, toBar: 3 }, punk, temporaryId);
		const chosen = { bass: 'funk-bass-slap', harmony: null };
		const band = { ...chosen, drums: punk.drums };
		expect(bandsOf(bandPreview(song, 2, chosen))).toEqual([band, band]);
	});
});
