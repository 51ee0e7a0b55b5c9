import { expect, it } from 'vitest';
import { readCorpusSong } from '@/scripts/corpus/read-corpus';
import { hitOutline } from '@/scripts/sections/outline';
import { pointsList } from '@/scripts/sections/rank';
import { standardOutline } from '@/scripts/sections/standard-outline';
import { SECTION_KINDS } from '@domain/song/sections/section-kind';

const HIT = `# metre: 4/4
# tonic: D
0.0	A, verse, | G:maj | D:maj | G:maj | A:maj |
9.0	B, bridge, | B:min7 | B:min7 | D:maj | D:maj | E:min | E:min | A:sus4 | A:7 |
20.0	C, outro, | D:maj |`;

it('ranks a progression highest for the kind of section that played it, in C and at a bar a chord', () => {
	const list = pointsList([hitOutline(readCorpusSong(HIT))], {
		style: 'pop',
		mode: 'major',
		bars: 4,
	});
	const best = (kind) => {
		const column = SECTION_KINDS.indexOf(kind);
		return Object.keys(list).sort((a, b) => list[b][column] - list[a][column])[0];
	};
	expect(['Verse', 'Bridge'].map(best)).toEqual(['F C F G', 'Am C Dm G']);
});

it('takes the B of a standard’s AABA as its bridge', () => {
	const strain = (root) => [32, root, [0, 4, 7, 11], null];
	const { sections } = standardOutline({ key: 'F major', chords: [5, 5, 10, 5].map(strain) });
	expect(sections.map(({ kinds }) => kinds.includes('Bridge'))).toEqual([
		false,
		false,
		true,
		false,
	]);
	expect(sections[2].halves[0]).toMatchObject({ root: 5, quality: 'maj7' });
});
