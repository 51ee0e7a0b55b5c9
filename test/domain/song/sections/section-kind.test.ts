import { expect, it } from 'vitest';
import { formOf } from '@/test/support/song-form';
import { endsRinging } from '@domain/accompaniment/form/last-chord';
import { barForSection } from '@domain/song/sections/placing';
import { sectionKind } from '@domain/song/sections/section-kind';

it.each([
	['Verse', 'VERSE2; Last verse; 2. Strophe; Куплет 1; Aメロ; End of verse'],
	['Pre-chorus', 'Prechorus; Pre – chorus 2; Pré-refrão'],
	['Chorus', 'Final chorus; Refrão final; Último estribillo; ラストサビ'],
	['Ending', 'The end; Outro solo; Final; Schluss; 尾奏'],
	[null, 'Weekend; Universe; Interlude; Coronation; Shouty bit'],
])('knows the names of a %s in any language', (kind, names) => {
	expect(names.split('; ').filter((name) => sectionKind(name) !== kind)).toEqual([]);
});

it('rings out a German ending, and keeps it last', () => {
	const song = formOf('Strophe: C G', 'Schluss: F C');
	expect(endsRinging(song)).toBe(true);
	expect(barForSection(song, 'Chorus')).toBe(2);
});
