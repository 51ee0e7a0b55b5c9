import { expect, it } from 'vitest';
import { DEFAULT_BANDS, songOf } from '@/test/support/songs';
import { arrangeTrack } from '@domain/accompaniment/arrange';
import { setLevel } from '@domain/song/levels';
import { ENERGIES, songBeats } from '@domain/song/song';
import { bassOf } from '@domain/theory/chord';

const C3 = 48;

it.each(DEFAULT_BANDS)(
	'$title with the bass Off stands each chord on its bass note, above the bassist',
	(fields) => {
		for (const energy of ENERGIES) {
			const sections = [{ name: 'Part', bars: 6, energy }];
			const song = setLevel(
				songOf('C G/B Am9 F D/F# G13', { ...fields, sections }),
				'bass',
				'off',
			);
			const notes = arrangeTrack(song, 'harmony', 0, songBeats(song));
			const lowest = song.chords.map(({ startBeat }) => {
				const heard = notes.filter(
					(note) =>
						note.startBeat < startBeat + 2 &&
						note.startBeat + note.lengthBeats > startBeat + 0.1,
				);
				return Math.min(...heard.map(({ pitch }) => pitch));
			});
			expect(lowest).toEqual(song.chords.map((chord) => C3 + bassOf(chord)));
		}
	},
);
