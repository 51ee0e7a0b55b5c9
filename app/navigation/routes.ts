import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type RouteName =
	| 'SongList'
	| 'NewSong'
	| 'BuildSong'
	| 'PasteSheet'
	| 'Progressions'
	| 'Editor'
	| 'FamousSection'
	| 'Earharmony'
	| 'Record'
	| 'PlayAlong'
	| 'Export'
	| 'Settings'
	| 'About';

/** No route takes parameters: the song that a screen works on is the editor's open one. */
export type Routes = Record<RouteName, undefined>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Routes, Name>;
