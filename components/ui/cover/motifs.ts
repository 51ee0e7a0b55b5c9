import type { Dice } from './dice';
import {
	bowl,
	disc,
	house,
	leaf,
	mountain,
	polygon,
	quarter,
	streak,
	wave,
	type CoverShape,
} from './shapes';

/** Draws four shapes, from the back to the front. Each takes the colour of one chord. */
type Motif = (dice: Dice) => CoverShape[];

const FOUR = [0, 1, 2, 3];

const hills: Motif = ({ roll }) => [
	disc(roll(55, 76), roll(22, 30), roll(11, 15)),
	disc(roll(5, 25), roll(92, 100), 54),
	disc(roll(85, 100), roll(100, 108), 50),
	disc(roll(20, 45), roll(134, 140), 60),
];

const mountains: Motif = ({ roll }) => [
	disc(roll(72, 80), roll(20, 26), roll(9, 12)),
	mountain(roll(30, 42), roll(20, 30)),
	mountain(roll(72, 86), roll(48, 56)),
	mountain(roll(8, 24), roll(60, 68)),
];

const sea: Motif = ({ roll }) => {
	const length = roll(24, 40);
	return [
		disc(roll(35, 65), roll(40, 46), roll(22, 27)),
		...[54, 69, 84].map((y) => wave(y, roll(0, 50), length, 9)),
	];
};

const ribbons: Motif = ({ roll }) => {
	const [shift, length] = [roll(10, 60), roll(62, 80)];
	return FOUR.map((at) => wave(30 + 18 * at, shift + 7 * at, length, 28));
};

const rainbow: Motif = ({ roll }) => {
	const [x, y, band] = [roll(0, 40), roll(88, 104), roll(14, 18)];
	return FOUR.map((at) => disc(x, y, 10 + band * (4 - at)));
};

const moons: Motif = ({ roll }) => {
	const [rise, radius, growth] = [roll(6, 16), roll(20, 27), roll(0, 4)];
	return FOUR.map((at) => disc(8 + 19 * at, 38 + rise * (3 - at), radius - growth * (3 - at)));
};

const rays: Motif = ({ roll }) => {
	const [x, y] = [roll(14, 34), roll(70, 84)];
	const ray = (angle: number): number[] => [x + 200 * Math.cos(angle), y - 200 * Math.sin(angle)];
	const beams = [0.05, 0.7, 1.35].map((from) => polygon(x, y, ...ray(from), ...ray(from + 0.36)));
	return [...beams, disc(x, y, roll(15, 19))];
};

const comets: Motif = ({ roll }) =>
	[roll(8, 14), roll(-8, 0), roll(24, 30), roll(2, 8)].map((drop, at) =>
		streak(6 + 15 * at + drop, 51 - 15 * at + drop, roll(30, 42)),
	);

const town: Motif = ({ roll }) => [
	disc(roll(70, 78), roll(22, 28), roll(10, 13)),
	house(18, roll(22, 30), 26),
	house(roll(48, 54), roll(44, 50), 20),
	house(84, roll(56, 64), 19),
];

const tiles: Motif = ({ pick }) =>
	FOUR.map((at) => {
		const [across, down] = [pick([-50, 50]), pick([-50, 50])];
		const [x, y] = [at % 2 ? 75 : 25, at < 2 ? 25 : 75];
		return quarter(x - across / 2, y - down / 2, across, down);
	});

const lark: Motif = ({ roll }) => {
	const y = roll(44, 48);
	return [
		polygon(80, y - 13, 95, y - 7, 80, y),
		`${bowl(46, y, 36)}${disc(67, y - 5, 15)}`,
		leaf(54, y + 18, -roll(26, 34), -roll(38, 44)),
		disc(71, y - 8, 3),
	];
};

const cairn: Motif = ({ roll }) => [
	bowl(50, 66, 34),
	bowl(roll(40, 60), 44, 22),
	bowl(roll(42, 58), 29, 15),
	disc(roll(44, 56), 20, 9),
];

const boat: Motif = ({ roll }) => {
	const mast = roll(44, 54);
	return [
		polygon(mast + 2, roll(10, 16), mast + 36, 60, mast + 2, 60),
		polygon(mast - 2, roll(22, 30), mast - 2, 60, mast - 28, 60),
		bowl(mast + 3, 64, 34),
		wave(83, roll(0, 40), 22, 7),
	];
};

const flower: Motif = ({ roll }) => {
	const [x, y] = [roll(44, 56), roll(33, 38)];
	return [
		leaf(x, 100, -42, -roll(32, 44)),
		leaf(x, 100, 42, -roll(32, 44)),
		disc(x, y, 24),
		disc(x, y, roll(8, 12)),
	];
};

const petals: Motif = ({ roll }) => {
	const [across, down] = [roll(44, 50), roll(30, 48)];
	return [
		leaf(50, 50, across, down),
		leaf(50, 50, -down, across),
		leaf(50, 50, -across, -down),
		leaf(50, 50, down, -across),
	];
};

const planets: Motif = ({ roll }) => [
	disc(roll(10, 26), roll(76, 90), roll(42, 48)),
	disc(roll(72, 82), roll(20, 28), roll(14, 18)),
	disc(roll(60, 68), roll(64, 74), roll(13, 17)),
	disc(roll(24, 42), roll(14, 20), roll(6, 8)),
];

/** A change to this list, or to its order, gives every song another cover. */
// prettier-ignore
export const MOTIFS: readonly Motif[] = [
	hills, mountains, sea, ribbons, rainbow, moons, rays, comets,
	town, tiles, lark, cairn, boat, flower, petals, planets,
];
