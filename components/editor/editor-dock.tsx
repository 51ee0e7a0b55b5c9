import Drum from 'lucide-react-native/icons/drum';
import Ear from 'lucide-react-native/icons/ear';
import Guitar from 'lucide-react-native/icons/guitar';
import Piano from 'lucide-react-native/icons/piano';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TileButton } from '@/components/ui/tile-button';
import { GUTTER } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import type { OpenProps } from './destinations';

/** The ways onward from the Editor. None is tinted, which would read as the selected tab. */
export function EditorDock({ onOpen }: OpenProps): ReactNode {
	return (
		<View style={useStyles().dock}>
			<TileButton icon={Drum} label="Pattern" onPress={() => onOpen('patterns')} />
			<TileButton icon={Ear} label="Reharmonize" onPress={() => onOpen('earharmony')} />
			<TileButton icon={Piano} label="Record" onPress={() => onOpen('record')} />
			<TileButton icon={Guitar} label="Play along" onPress={() => onOpen('playAlong')} />
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	dock: {
		flexDirection: 'row',
		gap: 6,
		paddingHorizontal: GUTTER,
		paddingVertical: 8,
		borderTopWidth: 1,
		borderColor: colors.surfaceContainerHighest,
	},
}));
