import type { ProgressionStyle } from '../progression-style';

/**
 * Words that lead to a whole style, after any closer match: its neighbours, and artists known for
 * it. They say nothing of who played which progression.
 */
export const NEAR_STYLES: Readonly<Record<ProgressionStyle, string>> = {
	Pop: 'catchy, modern, indie, synthpop, ABBA, Adele, Ariana Grande, Billie Eilish, Bruno Mars, Coldplay, Dua Lipa, Ed Sheeran, Harry Styles, Justin Bieber, Katy Perry, Lady Gaga, Madonna, Olivia Rodrigo, Taylor Swift',
	Rock: 'rock and roll, classic rock, heavy metal, indie, alternative, guitar, AC/DC, Arctic Monkeys, Fleetwood Mac, Jimi Hendrix, Linkin Park, Metallica, Nirvana, Oasis, Pink Floyd, Queen, Radiohead',
	Jazz: 'swing, big band, Bill Evans, Duke Ellington, Frank Sinatra, John Coltrane, Louis Armstrong, Miles Davis',
	Blues: 'boogie woogie, rockabilly, harmonica, Muddy Waters, Robert Johnson',
	'R&B': 'neo soul, Alicia Keys, Beyoncé, Frank Ocean, Rihanna, SZA, The Weeknd',
	Ballad: 'piano, Billy Joel, Céline Dion, Whitney Houston',
	'Hip-hop': 'trap, phonk, Drake, Eminem, Kanye West, Kendrick Lamar',
	'Lo-fi': 'chillout, downtempo, study',
	Dance: 'techno, dubstep, drum and bass, club, rave, Avicii, Calvin Harris, Daft Punk',
	Soul: 'Motown, Amy Winehouse, Aretha Franklin, Marvin Gaye',
	Funk: 'groovy, James Brown',
	Gospel: 'worship, hymn, praise, Christian, choir',
	Latin: 'Spanish, Brazilian, Cuban, Mexican, bachata, mambo, Bad Bunny, Jobim, Santana',
	Reggae: 'ska, Jamaican, Caribbean, Bob Marley',
	Folk: 'acoustic, guitar, ukulele, Celtic, Bob Dylan',
	Country: 'Americana, banjo, Dolly Parton, Johnny Cash, Willie Nelson',
	Punk: 'punk rock, pop punk, emo, Blink-182, Green Day, Ramones',
	'J-pop': 'anime, Japan, video game',
	'K-pop': 'Korea, K-drama, Blackpink, BTS',
	Film: 'score, orchestral, video game, Disney, Hans Zimmer, John Williams',
	Classical: 'baroque, medieval, opera, Bach, Beethoven, Chopin, Mozart',
};
