import palette from '@/assets/data/colors.json';
import type { Accent } from '@domain/settings';
import type { Role } from '@domain/theory/role';

/** For a view that must have a ground, but must not show. */
export const UNSEEN_GROUND = '#80808001';

export interface RoleColors {
	/** A tile's ground. */
	readonly container: string;
	/** The chord symbol on that ground. */
	readonly text: string;
	/** Small print on that ground. */
	readonly subtext: string;
	/** A ground for what keeps the theme's own colours, such as melody notes. */
	readonly wash: string;
	/** Bars, outlines and lit keys. */
	readonly solid: string;
}

/** `scripts/colors/palette.ts` defines each of them. */
export type ColorName = keyof typeof palette.light.accents.blue;
export type Colors = Readonly<Record<ColorName, string>>;

export function colorsOf(accent: Accent, isDark: boolean): Colors {
	return palette[isDark ? 'dark' : 'light'].accents[accent];
}

/** Colour means harmony, so these never follow the accent. */
export function roleColorsOf(role: Role, isDark: boolean): RoleColors {
	return palette[isDark ? 'dark' : 'light'].roles[role];
}
