import Drum from 'lucide-react-native/icons/drum';
import Ear from 'lucide-react-native/icons/ear';
import Layers from 'lucide-react-native/icons/layers';
import Piano from 'lucide-react-native/icons/piano';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortScreen } from '@/components/ui/app-size';
import { GroupRow } from '@/components/ui/group';
import { TileButton } from '@/components/ui/tile-button';
import { usePlayheadBar } from '@/hooks/use-playback';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { describeBand, type BandDescription } from '@domain/accompaniment/patterns/pattern-library';
import { bandAt } from '@domain/song/band';
import type { OpenProps, SongProps } from './destinations';

const BandCard = memo(function BandCard({
	title,
	detail,
	onOpen,
}: BandDescription & OpenProps): ReactNode {
	return (
		<GroupRow
			icon={Drum}
			title={title}
			caption={detail}
			lines={1}
			aria-label={`Band: ${title}, ${detail}`}
			style={useStyles().band}
			onPress={() => onOpen('patterns')}
		/>
	);
});

function PlayingBand({ song, onOpen }: SongProps & OpenProps): ReactNode {
	return <BandCard {...describeBand(bandAt(song, usePlayheadBar(song)))} onOpen={onOpen} />;
}

interface EditorDockProps extends SongProps, OpenProps {
	readonly tools: ReactNode;
}

/** The Editor's foot: the timeline's tools, the band at the playhead, and the three ways onward. */
export function EditorDock({ song, tools, onOpen }: EditorDockProps): ReactNode {
	const styles = useStyles();
	return (
		<View style={styles.dock}>
			{tools}
			{!useIsShortScreen() && <PlayingBand song={song} onOpen={onOpen} />}
			<View style={styles.buttons}>
				<TileButton icon={Layers} label="Pattern" onPress={() => onOpen('patterns')} />
				<TileButton
					icon={Ear}
					label="Reharmonize"
					kind="accent"
					wide
					onPress={() => onOpen('earharmony')}
				/>
				<TileButton icon={Piano} label="Record" onPress={() => onOpen('record')} />
			</View>
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	dock: {
		paddingTop: 4,
		paddingBottom: 10,
		gap: 4,
		borderTopWidth: 1,
		borderColor: colors.surfaceContainerHighest,
	},
	band: {
		marginHorizontal: GUTTER,
		marginBottom: 4,
		borderRadius: RADIUS.large,
		backgroundColor: colors.surfaceContainer,
	},
	buttons: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER },
}));
