import { useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider } from 'react-native-paper';
import type { Settings } from '@domain/settings';
import { createTheme, ThemeContext } from './theme';

interface ThemeProviderProps {
	readonly mode: Settings['theme'];
	readonly accent: Settings['accent'];
	readonly children: ReactNode;
}

export function ThemeProvider({ mode, accent, children }: ThemeProviderProps): ReactNode {
	const systemMode = useColorScheme();
	const isDark = (mode === 'system' ? systemMode : mode) === 'dark';
	const theme = useMemo(() => createTheme(accent, isDark), [accent, isDark]);
	const paperTheme = useMemo(() => {
		const base = theme.isDark ? MD3DarkTheme : MD3LightTheme;
		return { ...base, colors: { ...base.colors, ...theme.colors } };
	}, [theme]);

	return (
		<ThemeContext value={theme}>
			<PaperProvider theme={paperTheme}>{children}</PaperProvider>
		</ThemeContext>
	);
}
