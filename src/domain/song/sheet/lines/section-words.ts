import type { SectionKind } from '../../sections/section-kind';

/** Latin and Cyrillic. Patterns that are built at launch stay small without all of Unicode's letters. */
export const LETTERS = 'a-zà-ɏа-я';

/** What sheets in several languages call each kind of section. A longer name precedes its start. */
const NAMES: readonly (readonly [SectionKind | null, string])[] = [
	[
		'Pre-chorus',
		'pr[eé][- ]?(?:chorus|refrain|refr[aã]o|coro|estribillo|ritornello|hook)|Bメロ|프리코러스|предприпев',
	],
	[
		'Intro',
		'intro(?:duction|du[cç][aã]o|ducci[oó]n|duzione)?|vorspiel|einleitung|wstęp|вступление|イントロ|前奏|전주|인트로',
	],
	[
		'Verse',
		'vers[eo]?|strophe|strofa|estrof[ae]|couplet|zwrotka|sloka|куплет|(?:primeira|segunda|terceira) parte|Aメロ|主歌|\\d ?[절番]|벌스',
	],
	[
		'Chorus',
		'chorus|refrain|refr[aã]o|refrein|refräng|refr[eé]n|ref\\.|estribillo|coro|ritornello|rit\\.?(?=:)|hook|припев|[大落]?サビ|副歌|후렴구?|코러스',
	],
	['Bridge', 'bridge|middle (?:8|eight)|ponte?|puente|brücke|brug|бридж|Cメロ|桥段|브[릿리]지'],
	['Solo', 'solo|instrumental|assolo|соло|ソロ|솔로'],
	[
		'Ending',
		'outro|ending|end|coda|finale?|schluss|кода|концовка|アウトロ|エンディング|[後尾]奏|후주|아웃트로',
	],
	[
		null,
		'post[- ]?chorus|interl[uú]d(?:e|io)|intermezzo|zwischenspiel|break(?:down)?|riff|tag|turn(?:around)?|vamp|link|проигрыш|[間间]奏|간주|parte?|section|teil',
	],
];

export const SECTION_WORD = NAMES.map(([, names]) => names).join('|');

const KINDS = NAMES.map(
	([kind, names]) => [kind, new RegExp(`^(?:${names})(?![${LETTERS}])`, 'iu')] as const,
);

/** "Refrão" is a Chorus. Null for a name that starts with no such word. */
export function kindInAnyLanguage(name: string): SectionKind | null {
	return KINDS.find(([, names]) => names.test(name))?.[0] ?? null;
}
