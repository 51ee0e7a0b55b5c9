import { argbFromHex, Hct, hexFromArgb, TonalPalette } from '@material/material-color-utilities';
import type { RoleColors } from '@/lib/theme/colors';
import { ACCENTS, type Accent } from '@domain/settings';
import { ROLES, type Role } from '@domain/theory/role';

const ACCENT_SEEDS: Readonly<Record<Accent, string>> = {
	blue: '#1F5FD6',
	teal: '#00838F',
	green: '#3B7D23',
	amber: '#B26A00',
	rose: '#C2356B',
	violet: '#6F43C0',
};

/** A chroma and a tone. */
type Shade = readonly [number, number];

interface RoleShades {
	readonly hue: number;
	/** In the light theme, then in the dark. */
	readonly container: readonly [Shade, Shade];
	readonly wash: readonly [Shade, Shade];
	readonly solid: readonly [Shade, Shade];
}

/**
 * The roles differ in tone as well as hue, which is what a colour-blind eye goes by. Tiles stay
 * light in the dark theme, because a dark amber and a dark coral are both brown.
 */
// prettier-ignore
const ROLE_SHADES: Readonly<Record<Role, RoleShades>> = {
	home:    { hue: 184, container: [[23, 94], [27, 72]], wash: [[23, 94], [24, 37]], solid: [[44, 66], [44, 80]] },
	away:    { hue:  92, container: [[30, 93], [35, 75]], wash: [[30, 93], [35, 42]], solid: [[52, 72], [54, 82]] },
	pull:    { hue:  22, container: [[20, 82], [36, 62]], wash: [[20, 82], [36, 34]], solid: [[60, 52], [56, 58]] },
	outside: { hue: 294, container: [[22, 83], [34, 61]], wash: [[22, 83], [30, 33]], solid: [[46, 50], [50, 64]] },
};

/** Picks a hue's tone for the light theme or for the dark one. */
type Tones = (light: number, dark: number) => string;

function tonesOf(seed: string, chroma: number, isDark: boolean): Tones {
	const palette = TonalPalette.fromHueAndChroma(Hct.fromInt(argbFromHex(seed)).hue, chroma);
	return (light, dark) => hexFromArgb(palette.tone(isDark ? dark : light));
}

const SCHEME = {
	primary: ['primary', 40, 80],
	onPrimary: ['primary', 100, 20],
	primaryContainer: ['primary', 90, 30],
	onPrimaryContainer: ['primary', 10, 90],
	inversePrimary: ['primary', 80, 40],
	background: ['neutral', 98, 6],
	surfaceContainer: ['neutral', 94, 12],
	surfaceContainerHigh: ['neutral', 92, 17],
	surfaceContainerHighest: ['neutral', 89, 23],
	/** Cards and trays that stand on a sheet. */
	surfaceRaised: ['neutral', 100, 16],
	onSurface: ['neutral', 10, 90],
	inverseSurface: ['neutral', 20, 90],
	inverseOnSurface: ['neutral', 95, 20],
	onSurfaceVariant: ['variant', 30, 80],
	outline: ['variant', 50, 60],
	outlineVariant: ['variant', 80, 32],
	error: ['error', 40, 80],
	onError: ['error', 100, 20],
	errorContainer: ['error', 90, 26],
	onErrorContainer: ['error', 10, 90],
	scrim: ['neutral', 0, 0],
	whiteKey: ['neutral', 100, 96],
	whiteKeyDimmed: ['neutral', 84, 66],
	/** Keys that fit take the accent, since a chord's own coral would read as a warning. */
	whiteKeyFitting: ['primary', 88, 82],
	heldKey: ['primary', 68, 62],
	onWhiteKey: ['neutral', 10, 10],
	blackKey: ['variant', 17, 14],
	blackKeyDimmed: ['variant', 48, 38],
	blackKeyFitting: ['primary', 40, 40],
	onBlackKey: ['neutral', 100, 100],
} as const;

function colorsOf(accent: Accent, isDark: boolean): Record<string, string> {
	const seed = ACCENT_SEEDS[accent];
	const palettes = {
		primary: tonesOf(seed, isDark ? 36 : 50, isDark),
		neutral: tonesOf(seed, 4, isDark),
		variant: tonesOf(seed, 8, isDark),
		error: tonesOf('#BA1A1A', isDark ? 40 : 84, isDark),
	};
	const entries = Object.entries(SCHEME).map(([name, [palette, light, dark]]) => [
		name,
		palettes[palette](light, dark),
	]);
	return Object.fromEntries(entries);
}

/** Colour means harmony, so these never follow the accent. */
function roleColorsOf(role: Role, isDark: boolean): RoleColors {
	const { hue, container, wash, solid } = ROLE_SHADES[role];
	const shade = (light: Shade, dark: Shade): string =>
		hexFromArgb(Hct.from(hue, ...(isDark ? dark : light)).toInt());
	return {
		container: shade(...container),
		text: shade([52, 12], [20, 6]),
		subtext: shade([52, 28], [24, 14]),
		wash: shade(...wash),
		solid: shade(...solid),
	};
}

function themeOf(isDark: boolean): object {
	return {
		accents: Object.fromEntries(ACCENTS.map((accent) => [accent, colorsOf(accent, isDark)])),
		roles: Object.fromEntries(ROLES.map((role) => [role, roleColorsOf(role, isDark)])),
	};
}

export const PALETTE = { light: themeOf(false), dark: themeOf(true) };
