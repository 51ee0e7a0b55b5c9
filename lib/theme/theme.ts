import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { memoiseWeakly } from '@domain/memoise';
import type { Accent } from '@domain/settings';
import type { Role } from '@domain/theory/role';
import { colorsOf, roleColorsOf, type Colors, type RoleColors } from './colors';

export interface Theme {
	readonly isDark: boolean;
	readonly colors: Colors;
	readonly roles: Readonly<Record<Role, RoleColors>>;
	/** The `boxShadow` of whatever floats over a screen. */
	readonly shadow: string;
	/** The see-through ground of a control while it is pressed. */
	readonly pressTint: string;
}

export function createTheme(accent: Accent, isDark: boolean): Theme {
	return {
		isDark,
		colors: colorsOf(accent, isDark),
		roles: {
			home: roleColorsOf('home', isDark),
			away: roleColorsOf('away', isDark),
			pull: roleColorsOf('pull', isDark),
			outside: roleColorsOf('outside', isDark),
		},
		shadow: `0 2px 8px rgba(0, 0, 0, ${isDark ? 0.5 : 0.18})`,
		pressTint: isDark ? 'rgba(255, 255, 255, 0.16)' : 'rgba(0, 0, 0, 0.12)',
	};
}

export const ThemeContext = createContext<Theme | null>(null);

export function useTheme(): Theme {
	return useContext(ThemeContext)!;
}

/** Makes a hook for a style sheet that is built once for each theme. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
	build: (theme: Theme) => T,
): () => T {
	const sheetFor = memoiseWeakly((theme: Theme): T => StyleSheet.create(build(theme)));
	return function useStyles(): T {
		return sheetFor(useTheme());
	};
}
