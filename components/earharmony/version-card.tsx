import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useEmphasis } from '@/components/ui/emphasis';
import { Icon } from '@/components/ui/icon';
import { SelectionRing } from '@/components/ui/selection-ring';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { counted } from '@domain/wording';
import { VersionStrip, type VersionStripProps } from './version-strip';

interface VersionCardProps extends VersionStripProps {
	readonly selected: boolean;
	readonly playing: boolean;
}

export const VersionCard = memo(function VersionCard({
	selected,
	playing,
	...strip
}: VersionCardProps): ReactNode {
	const styles = useStyles();
	const { earharmony } = useServices();
	const { ground, ink } = useEmphasis(selected ? 'filled' : 'accent');
	const { version } = strip;
	const changes = counted(version.changes.size, 'change');
	return (
		<View role="group" aria-label={version.name} style={styles.card}>
			<Touchable
				aria-label={`${playing ? 'Stop' : 'Play'} ${version.name}, ${version.words}, ${changes}`}
				selected={selected}
				onPress={playing ? earharmony.stop : () => earharmony.tryOut({ version })}
				style={styles.heading}
			>
				<View style={[styles.play, ground]}>
					<Icon icon={playing ? Square : Play} size={16} color={ink} filled />
				</View>
				<View style={styles.titles}>
					<View style={styles.titleLine}>
						<Text variant="titleMedium">{version.name}</Text>
						<Text variant="labelMedium" color="onSurfaceVariant">
							{changes}
						</Text>
					</View>
					<Text variant="bodySmall" color="onSurfaceVariant">
						{version.words}
					</Text>
				</View>
			</Touchable>
			<VersionStrip {...strip} />
			{selected && <SelectionRing radius={RADIUS.large} />}
		</View>
	);
});

const useStyles = themedStyles(({ colors }) => ({
	card: { borderRadius: RADIUS.large, backgroundColor: colors.surfaceContainer },
	heading: { padding: 12, paddingBottom: 7, flexDirection: 'row', alignItems: 'center', gap: 12 },
	play: {
		width: 40,
		height: 40,
		borderRadius: RADIUS.medium,
		alignItems: 'center',
		justifyContent: 'center',
	},
	titles: { flex: 1 },
	titleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
