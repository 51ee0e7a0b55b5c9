import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider, useTheme as usePaperTheme } from 'react-native-paper';
import type { Settings } from '@domain/settings';
import { SCRIM_OPACITY } from './motion';
import { createTheme, ThemeContext } from './theme';

interface ThemeProviderProps {
	readonly mode: Settings['theme'];
	readonly accent: Settings['accent'];
	readonly children: ReactNode;
}

export function ThemeProvider({ mode, accent, children }: ThemeProviderProps): ReactNode {
	const systemMode = useColorScheme();
	const isDark = (mode === 'system' ? systemMode : mode) === 'dark';
	const theme = createTheme(accent, isDark);
	// Importing one of Paper's themes by name would bring all of Paper with it.
	const base = usePaperTheme();
	const backdrop = `rgba(0, 0, 0, ${SCRIM_OPACITY})`;
	const paperTheme = {
		...base,
		dark: isDark,
		colors: { ...base.colors, ...theme.colors, backdrop },
	};

	return (
		<ThemeContext value={theme}>
			<PaperProvider theme={paperTheme}>{children}</PaperProvider>
		</ThemeContext>
	);
}
