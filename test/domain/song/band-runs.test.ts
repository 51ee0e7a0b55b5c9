import { expect, it } from 'vitest';
import { songOf } from '@/test/support/songs';
import { defaultBand } from '@domain/accompaniment/patterns/pattern-library';
import { setBand } from '@domain/song/band';
import { bandRuns, unchangingParts } from '@domain/song/band-runs';
import { temporaryId } from '@domain/song/create-song';

const band = defaultBand('4/4');
const plain = songOf('C | G | Am | F', { band });
const breakdown = setBand(plain, { fromBar: 1, toBar: 3 }, { drums: null }, temporaryId);

it('cuts a song wherever its band changes', () => {
	expect(bandRuns(plain)).toEqual([{ fromBar: 0, toBar: 4, band }]);
	expect(bandRuns(breakdown)).toEqual([
		{ fromBar: 0, toBar: 1, band },
		{ fromBar: 1, toBar: 3, band: { ...band, drums: null } },
		{ fromBar: 3, toBar: 4, band },
	]);
});

it('tells a part that is off in some bars from one that changes in them', () => {
	const { bass, harmony } = band;
	expect(unchangingParts(breakdown, { fromBar: 1, toBar: 3 })).toEqual({
		drums: null,
		bass,
		harmony,
	});
	expect(unchangingParts(breakdown, { fromBar: 0, toBar: 4 })).toStrictEqual({ bass, harmony });
});
