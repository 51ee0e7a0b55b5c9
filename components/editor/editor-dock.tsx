import Drum from 'lucide-react-native/icons/drum';
import Ear from 'lucide-react-native/icons/ear';
import Layers from 'lucide-react-native/icons/layers';
import Piano from 'lucide-react-native/icons/piano';
import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsShortScreen } from '@/components/ui/app-size';
import { useEmphasis, type Emphasis } from '@/components/ui/emphasis';
import { GroupRow } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { InstantTouchable } from '@/components/ui/instant-touchable';
import { Text } from '@/components/ui/text';
import { usePlayheadBar } from '@/hooks/use-playback';
import { GUTTER, RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { describeBand, type BandDescription } from '@domain/accompaniment/patterns/pattern-library';
import { bandAt } from '@domain/song/band';
import type { Destination, OpenProps, SongProps } from './destinations';

interface DockButtonProps extends OpenProps {
	readonly icon: LucideIcon;
	readonly label: string;
	readonly kind?: Emphasis;
	readonly destination: Destination;
}

const DockButton = memo(function DockButton({
	icon,
	label,
	kind = 'neutral',
	destination,
	onOpen,
}: DockButtonProps): ReactNode {
	const { ground, ink } = useEmphasis(kind);
	return (
		<InstantTouchable
			aria-label={label}
			style={[useStyles().button, ground]}
			onPress={() => onOpen(destination)}
		>
			<Icon icon={icon} size={20} color={ink} />
			<Text variant="labelMedium" color={ink} numberOfLines={1}>
				{label}
			</Text>
		</InstantTouchable>
	);
});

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
				<DockButton icon={Layers} label="Pattern" destination="patterns" onOpen={onOpen} />
				<DockButton
					icon={Ear}
					label="Reharmonize"
					kind="accent"
					destination="earharmony"
					onOpen={onOpen}
				/>
				<DockButton icon={Piano} label="Record" destination="record" onOpen={onOpen} />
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
	button: {
		flex: 1,
		minHeight: 54,
		gap: 2,
		borderRadius: RADIUS.large,
		alignItems: 'center',
		justifyContent: 'center',
	},
}));
