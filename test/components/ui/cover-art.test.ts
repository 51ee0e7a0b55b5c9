import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { coverArt } from '@/components/ui/cover/cover-art';
import { seededRandom } from '@/dev/seeded-random';
import { formOf } from '@/test/support/song-form';
import { songOf } from '@/test/support/songs';
import { COVER_BLANK_INK, COVER_INKS } from '@/lib/theme/cover-colors';
import { makeSong } from '@domain/form/make-song';
import { range } from '@domain/numbers';
import { setScale, transposeSong } from '@domain/song/edits/key-edits';
import { mainChords } from '@domain/song/main-chords';
import { renameKey } from '@domain/song/real-key';
import { ROLES } from '@domain/theory/role';

const coverOf = (song, id = 'a song') => coverArt(id, mainChords(song));
const rolesOn = ({ layers }) =>
	layers.map(({ ink }) => ROLES.find((role) => COVER_INKS[role].includes(ink))).sort();

describe('a cover', () => {
	it.each(['C G Am F', 'C F C', 'Dm7 G7', 'F G Em Am E7'])(
		'of %s outlasts a change of key, an intro and a whole form',
		(chords) => {
			const loop = songOf(chords);
			const edited = [
				transposeSong(loop, 6),
				renameKey(loop, { root: 2, scale: 'major' }),
				setScale(loop, 'phrygian'),
				formOf('Intro: Ab Bb', 'Chorus: F G', `Verse: ${chords}`),
				makeSong(loop, randomUUID).value,
			];
			for (const song of edited) expect(coverOf(song)).toEqual(coverOf(loop));
		},
	);

	it.each([
		['C G Am F', ['away', 'home', 'home', 'pull']],
		['Dm7 G7 Cmaj7 Ab', ['away', 'home', 'outside', 'pull']],
		['Am G F E7', ['away', 'home', 'pull', 'pull']],
	])('of %s has its chords’ colours', (chords, roles) => {
		expect(rolesOn(coverOf(songOf(chords)))).toEqual(roles);
	});

	it('changes one colour when one chord changes', () => {
		const [before, after] = ['C G Am F', 'C G Am Fm'].map((text) => coverOf(songOf(text)));
		const changed = after.layers.filter(({ ink }, at) => ink !== before.layers[at].ink);
		expect(changed).toHaveLength(1);
	});

	it('has its picture before the first chord', () => {
		const full = coverOf(songOf('C G'));
		const layers = full.layers.map((layer) => ({ ...layer, ink: COVER_BLANK_INK }));
		expect(coverArt('a song', [])).toEqual({ ...full, layers });
	});

	it('differs for each of 200 songs on one progression', () => {
		const { newId } = seededRandom(1);
		const song = songOf('C G Am F');
		const covers = range(0, 200).map(() => JSON.stringify(coverOf(song, newId())));
		expect(new Set(covers).size).toBe(200);
	});
});
