interface StyleFacts {
	/** The genre whose band plays it, unless a progression names another. */
	readonly genre: string;
	/** What else people type for it. */
	readonly alsoCalled?: readonly string[];
}

const FACTS = {
	Pop: { genre: 'pop' },
	Rock: { genre: 'rock' },
	Jazz: { genre: 'swing' },
	Blues: { genre: 'blues' },
	'R&B': { genre: 'rnb', alsoCalled: ['RnB', 'Rhythm and blues'] },
	Ballad: { genre: 'ballad' },
	'Hip-hop': { genre: 'hip-hop', alsoCalled: ['Rap'] },
	'Lo-fi': { genre: 'hip-hop', alsoCalled: ['Chill'] },
	Dance: { genre: 'dance', alsoCalled: ['EDM', 'Electronic'] },
	Soul: { genre: 'rnb' },
	Funk: { genre: 'funk' },
	Gospel: { genre: 'gospel', alsoCalled: ['Church'] },
	Latin: { genre: 'latin' },
	Reggae: { genre: 'reggae' },
	Folk: { genre: 'folk', alsoCalled: ['Traditional'] },
	Country: { genre: 'country' },
	Punk: { genre: 'punk' },
	'J-pop': { genre: 'pop', alsoCalled: ['Japanese'] },
	'K-pop': { genre: 'pop', alsoCalled: ['Korean'] },
	Film: { genre: 'cinematic', alsoCalled: ['Movie', 'Soundtrack', 'Cinematic'] },
	Classical: { genre: 'ballad' },
} satisfies Record<string, StyleFacts>;

export type ProgressionStyle = keyof typeof FACTS;

/** In the order of the Browser's chips. */
export const STYLES = Object.keys(FACTS) as readonly ProgressionStyle[];

export function styleFacts(style: ProgressionStyle): StyleFacts {
	return FACTS[style];
}
