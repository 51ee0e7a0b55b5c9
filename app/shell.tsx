import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RecoveryBoundary } from '@/components/recovery/recovery-boundary';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { LayerHost } from '@/components/ui/layers';
import { Toast } from '@/components/ui/toast';
import { ToastClearanceProvider } from '@/components/ui/toast-clearance';
import { useSetting } from '@/hooks/use-settings';
import { MAX_APP_WIDTH } from '@/lib/theme/shapes';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import { ThemeProvider } from '@/lib/theme/theme-provider';
import { useMouseScrolling } from './mouse-scrolling';
import { RootStack } from './navigation/root-stack';
import { Preloader } from './preloader';
import { colourBrowserBar } from './web-app';

function Column(): ReactNode {
	const styles = useStyles();
	const { isDark, colors } = useTheme();
	useEffect(() => {
		void setBackgroundColorAsync(colors.background);
		colourBrowserBar(colors.background);
	}, [colors]);
	useMouseScrolling();
	return (
		<GestureHandlerRootView>
			<DoubleTapGuard style={styles.window}>
				<StatusBar style={isDark ? 'light' : 'dark'} />
				<RecoveryBoundary>
					<LayerHost>
						<View role="main" style={styles.column}>
							<RootStack />
						</View>
					</LayerHost>
				</RecoveryBoundary>
				<Toast />
				<Preloader />
			</DoubleTapGuard>
		</GestureHandlerRootView>
	);
}

/** The themed column that holds the screens, the sheets over them and the toast over all. */
export function Shell(): ReactNode {
	return (
		<SafeAreaProvider initialMetrics={initialWindowMetrics}>
			<ThemeProvider mode={useSetting('theme')} accent={useSetting('accent')}>
				<ToastClearanceProvider>
					<Column />
				</ToastClearanceProvider>
			</ThemeProvider>
		</SafeAreaProvider>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	window: { flex: 1, backgroundColor: colors.background },
	column: {
		flex: 1,
		width: '100%',
		maxWidth: MAX_APP_WIDTH,
		alignSelf: 'center',
		overflow: 'hidden',
	},
}));
