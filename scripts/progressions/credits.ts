// The corpus misprints some titles and artists, and swaps a few. Users see them put right.
import type { FamousRecording } from '@domain/song/progressions/progression';

const ARTISTS_GIVEN_AS_TITLES = [
	'Chicago: 25 or 6 to 4',
	'Golden Earring: Twilight Zone',
	'Jimi Hendrix: Freedom',
	'Naked Eyes: Always Something There to Remind Me',
	'Simon & Garfunkel: Mrs. Robinson',
	"Yvonne Elliman: If I Can't Have You",
];

const MISPRINTS = new Map([
	['Almost by Being In Love', 'Almost Like Being In Love'],
	['Dyer Maker', "D'yer Mak'er"],
	["Schoool's out", "School's Out"],
	["Swing Talkin' Guy", "Sweet Talkin' Guy"],
	['Tarzan Boy (From "Teenage Mutant Ninja Turtles III")', 'Tarzan Boy'],
	['The Goonies `R Good Enough', "The Goonies 'R' Good Enough"],
	['Town Without', 'Town Without Pity'],
	['Where The Streets Have No Names', 'Where The Streets Have No Name'],
	['Barbara Streisand', 'Barbra Streisand'],
	['Led Zepplin', 'Led Zeppelin'],
	['Leslie Gore', 'Lesley Gore'],
	['Meatloaf', 'Meat Loaf'],
	['R Dean Tayloy', 'R. Dean Taylor'],
	['Roxy', 'Roxy Music'],
	['Simon And Garfunel', 'Simon & Garfunkel'],
	['The Greatful Dead', 'Grateful Dead'],
]);

function corrected(text: string): string {
	return MISPRINTS.get(text.trim()) ?? text.trim().replace(/\b(Don|It) ([st])\b/, "$1'$2");
}

export function creditOf(song: FamousRecording): FamousRecording {
	const [title, artist] = [song.title, song.artist].map(corrected);
	return ARTISTS_GIVEN_AS_TITLES.includes(`${title}: ${artist}`)
		? { title: artist, artist: title }
		: { title, artist };
}
