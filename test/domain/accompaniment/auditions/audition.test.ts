import { describe, expect, it } from 'vitest';
import { definingNotes, isDominantEleventh } from '@/test/support/band-rules';
import { songOf, withTune } from '@/test/support/songs';
import { arrange, instrumentsOf } from '@domain/accompaniment/arrange';
import { chordAudition, heldChords } from '@domain/accompaniment/auditions/audition';
import { voiceChords } from '@domain/accompaniment/score/voicing';
import { range } from '@domain/numbers';
import { temporaryId } from '@domain/song/create-song';
import { setChord } from '@domain/song/edits/chord-edits';
import { chordOn } from '@domain/theory/chord';
import { QUALITIES } from '@domain/theory/quality';

const SONG = withTune(songOf('Am | Bdim | F G | C', { loopOn: true, tempo: 40 }), [[8, 1, 80]]);
const SPAN = { startBeat: 8, lengthBeats: 2 };

const notesOf = ({ song, fromBeat, toBeat }) => arrange(song, fromBeat, toBeat);
const pitchesOf = (chord, song = SONG, span = SPAN) =>
	notesOf(chordAudition(song, span, chord))
		.map(({ pitch }) => pitch)
		.sort((a, b) => a - b);

describe('chordAudition', () => {
	it.each(QUALITIES)(
		'sounds the defining notes of $name over its root',
		({ name, intervals }) => {
			for (const root of range(0, 12)) {
				const chord = chordOn(root, name);
				const [bass, ...voicing] = pitchesOf(chord);
				const heard = voicing.map((pitch) => pitch % 12);
				expect(bass).toBe(36 + root);
				expect(heard).toEqual(expect.arrayContaining(definingNotes(chord)));
				expect(intervals.map((step) => (root + step) % 12)).toEqual(
					expect.arrayContaining(heard),
				);
				if (isDominantEleventh(name)) expect(heard).not.toContain((root + 4) % 12);
			}
		},
	);

	it('puts a slash note at the bottom', () => {
		expect(pitchesOf({ root: 7, quality: '7', bass: 11 })[0]).toBe(47);
	});

	it('has the voicing that the chord gets once it is confirmed', () => {
		for (const { name } of QUALITIES) {
			const chord = chordOn(0, name);
			const confirmed = setChord(SONG, SPAN, chord, temporaryId);
			expect(pitchesOf(chord).slice(1)).toEqual(voiceChords(confirmed.chords)[2]);
		}
	});

	it("keeps the block's octave unless it is given another", () => {
		const high = setChord(SONG, SPAN, { ...chordOn(5, 'maj'), voicingOctave: 5 }, temporaryId);
		expect(pitchesOf(chordOn(0, 'maj'), high).at(-1)).toBeGreaterThan(72);
		expect(pitchesOf({ ...chordOn(0, 'maj'), voicingOctave: 3 }, high)[1]).toBeLessThan(60);
	});

	it('is the piano alone for a second and a half, even on the last half beat of a song', () => {
		const audition = chordAudition(
			SONG,
			{ startBeat: 15.5, lengthBeats: 0.5 },
			chordOn(2, 'm'),
		);
		const seconds = notesOf(audition).map(
			(note) => (note.lengthBeats * 60) / audition.song.tempo,
		);
		expect(seconds).toEqual([1.5, 1.5, 1.5, 1.5]);
		expect(instrumentsOf(audition.song)).toEqual(['piano']);
	});
});

describe('heldChords', () => {
	it('lets the piano glide where the bass would', () => {
		const low = arrange(heldChords(songOf('C G/B Am')), 0, 12).filter(
			({ pitch }) => pitch < 48,
		);
		expect(low).toMatchObject([36, 35, 33].map((pitch) => ({ pitch, instrument: 'piano' })));
	});

	it('plays both hands of the piano, whatever the levels of the band', () => {
		const song = songOf('C G/B');
		const levels = { ...song.levels, bass: 'off', harmony: 'quiet' };
		expect(heldChords({ ...song, levels }).levels).toEqual(song.levels);
	});

	it('holds each chord from its start to its end, and keeps the melody', () => {
		const song = withTune(songOf('C | N.C. | F G'), [[1, 1, 80]]);
		const short = setChord(
			song,
			{ startBeat: 11.5, lengthBeats: 0.5 },
			chordOn(9, 'm'),
			temporaryId,
		);
		const spans = arrange(heldChords(short), 0, 12).map(
			(note) => `${note.instrument} ${note.startBeat}+${note.lengthBeats}`,
		);
		expect([...new Set(spans)]).toEqual([
			'piano 0+4',
			'flute 1+1',
			'piano 8+2',
			'piano 10+1.5',
			'piano 11.5+0.5',
		]);
	});
});
