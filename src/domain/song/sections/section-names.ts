/** Latin and Cyrillic. Patterns that are built at launch stay small without all of Unicode's letters. */
export const NAME_LETTERS = 'a-zà-ɏа-я';

/**
 * What each kind of section is called in several languages. The first row that a name has a word of
 * decides, so "Final chorus" is no ending. A longer word precedes its start.
 */
export const SECTION_NAMES = [
	[
		'Pre-chorus',
		'pr[eé][- ]?(?:chorus|refrain|refr[aã]o|coro|estribillo|ritornello|hook)|Bメロ|프리코러스|предприпев',
	],
	[
		'Ending',
		'outro|ending|coda|schluss|кода|концовка|アウトロ|エンディング|[後尾]奏|후주|아웃트로',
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
	['Ending', 'end|finale?'],
	[
		null,
		'post[- ]?chorus|interl[uú]d(?:e|io)|intermezzo|zwischenspiel|break(?:down)?|riff|tag|turn(?:around)?|vamp|link|проигрыш|[間间]奏|간주|parte?|section|teil',
	],
] as const;

export const SECTION_WORD = SECTION_NAMES.map(([, names]) => names).join('|');
