import {
	DefaultTheme,
	NavigationContainer,
	StackActions,
	useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode } from 'react';
import { OpenFileSheet } from '@/components/backup/open-file-sheet';
import { useDoubleTapGuard } from '@/components/ui/double-tap-guard';
import { useServices } from '@/hooks/use-services';
import { useTheme } from '@/lib/theme/theme';
import { AboutScreen } from '../screens/about-screen';
import { BuildSongScreen } from '../screens/build-song-screen';
import { EarharmonyScreen } from '../screens/earharmony-screen';
import { EditorScreen } from '../screens/editor-screen';
import { ExportScreen } from '../screens/export-screen';
import { FamousSectionScreen } from '../screens/famous-section-screen';
import { NewSongScreen } from '../screens/new-song-screen';
import { PasteSheetScreen } from '../screens/paste-sheet-screen';
import { PlayAlongScreen } from '../screens/play-along-screen';
import { ProgressionsScreen } from '../screens/progressions-screen';
import { RecordScreen } from '../screens/record-screen';
import { SettingsScreen } from '../screens/settings-screen';
import { SongListScreen } from '../screens/song-list-screen';
import { coverOptions } from './covered-screens';
import type { Routes } from './routes';
import { screenLayout } from './screen-layout';

const Stack = createNativeStackNavigator<Routes>();

const DOCUMENT_TITLE = { formatter: (): string => 'Chordlark' };

/** Where a reloaded page starts if a song was open. */
const IN_EDITOR = { routes: [{ name: 'SongList' }, { name: 'Editor' }] };

// A finger that drags a loop handle or slides along the keys must not swipe the screen away.
const NO_SWIPE_BACK = { gestureEnabled: false };

export function RootStack(): ReactNode {
	const { editor } = useServices();
	const { isDark, colors } = useTheme();
	const theme = {
		...DefaultTheme,
		dark: isDark,
		colors: { ...DefaultTheme.colors, background: colors.background },
	};
	const navigation = useNavigationContainerRef<Routes>();
	return (
		<NavigationContainer
			ref={navigation}
			initialState={editor.store.getState().song ? IN_EDITOR : undefined}
			theme={theme}
			documentTitle={DOCUMENT_TITLE}
			onStateChange={useDoubleTapGuard().coverLastTap}
		>
			<Stack.Navigator
				screenLayout={screenLayout}
				screenOptions={({ navigation }) => ({
					headerShown: false,
					fullScreenGestureEnabled: false,
					...coverOptions(navigation.isFocused()),
				})}
			>
				<Stack.Screen name="SongList" component={SongListScreen} />
				<Stack.Screen name="NewSong" getComponent={() => NewSongScreen} />
				<Stack.Screen name="BuildSong" getComponent={() => BuildSongScreen} />
				<Stack.Screen name="PasteSheet" getComponent={() => PasteSheetScreen} />
				<Stack.Screen name="Progressions" getComponent={() => ProgressionsScreen} />
				<Stack.Screen
					name="Editor"
					getComponent={() => EditorScreen}
					options={NO_SWIPE_BACK}
				/>
				<Stack.Screen name="FamousSection" getComponent={() => FamousSectionScreen} />
				<Stack.Screen name="Earharmony" getComponent={() => EarharmonyScreen} />
				<Stack.Screen
					name="Record"
					getComponent={() => RecordScreen}
					options={NO_SWIPE_BACK}
				/>
				<Stack.Screen
					name="PlayAlong"
					getComponent={() => PlayAlongScreen}
					options={NO_SWIPE_BACK}
				/>
				<Stack.Screen name="Export" getComponent={() => ExportScreen} />
				<Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
				<Stack.Screen name="About" getComponent={() => AboutScreen} />
			</Stack.Navigator>
			<OpenFileSheet
				onAdded={() => navigation.dispatch(StackActions.popTo('SongList'))}
				onOpened={() => navigation.navigate('Editor')}
			/>
		</NavigationContainer>
	);
}
