import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Square from 'lucide-react-native/icons/square';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useIsCrowded } from '@/components/ui/app-size';
import { Icon } from '@/components/ui/icon';
import { SelectionRing } from '@/components/ui/selection-ring';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { firstChangedPhrase, type Variant } from '@domain/harmony/versions/variant';
import type { Version } from '@domain/harmony/versions/versions';
import type { BarRange, Song } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { STRIP_HEIGHT, STRIP_INSET, VersionStrip } from './version-strip';

interface VersionCardProps {
	readonly song: Song;
	readonly bars: BarRange;
	readonly version: Version;
	readonly selected: boolean;
	/** What plays, while this card is the one selected. */
	readonly side: 'original' | 'change' | null;
	readonly hasStrip: boolean;
}

/** Its controls are there from the start and it keeps its height, so a tap moves nothing. */
export function VersionCard({
	song,
	bars,
	version,
	selected,
	side,
	hasStrip,
}: VersionCardProps): ReactNode {
	const styles = useStyles();
	const { earharmony } = useServices();
	const isCrowded = useIsCrowded();
	const { name, variants, excuse } = version;
	const [chosen, setChosen] = useState<Variant | null>(null);
	const index = Math.max(
		0,
		variants.findIndex((each) => each === chosen),
	);
	const variant = variants.at(index);
	const count = selected || index > 0 ? `${index + 1} of ${variants.length}` : '';

	function play(next: Variant, fromBeat: Beats = firstChangedPhrase(song, bars, next)): void {
		earharmony.tryOut({ version: { name, variant: next } }, fromBeat);
		setChosen(next);
	}

	function press(): void {
		if (side === 'change') earharmony.stop();
		else if (side === 'original') earharmony.replay(false);
		else if (variant) play(variant);
	}

	const titles = (
		<View style={styles.titles}>
			<Text
				variant="titleMedium"
				color={excuse ? 'onSurfaceVariant' : 'onSurface'}
				numberOfLines={1}
			>
				{name}
				{variants.length > 1 && (
					<Text variant="bodySmall" color="onSurfaceVariant">
						{count && ` · ${count}`}
					</Text>
				)}
			</Text>
			<Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={1}>
				{variant?.words ?? excuse ?? 'Working it out…'}
			</Text>
		</View>
	);
	if (!variant) {
		return (
			<View
				role="group"
				aria-label={name}
				aria-busy={!excuse}
				style={[styles.card, hasStrip && !excuse && styles.waiting]}
			>
				<View style={styles.heading}>{titles}</View>
			</View>
		);
	}

	const ink = selected ? 'primary' : 'onSurfaceVariant';
	return (
		<View role="group" aria-label={name} style={styles.card}>
			<View style={styles.top}>
				<Touchable
					aria-label={[
						`${side === 'change' ? 'Stop' : 'Play'} ${name}`,
						count,
						variant.words,
					]
						.filter(Boolean)
						.join(', ')}
					selected={selected}
					onPress={press}
					style={[styles.heading, styles.titles]}
				>
					<Icon icon={side === 'change' ? Square : Play} size={18} color="primary" />
					{titles}
				</Touchable>
				<Touchable
					aria-label="Another"
					repeats
					disabled={variants.length < 2}
					onPress={() => play(variants[(index + 1) % variants.length])}
					style={styles.another}
				>
					<Icon icon={RefreshCw} size={16} color={ink} />
					{!isCrowded && (
						<Text variant="labelLarge" color={ink}>
							Another
						</Text>
					)}
				</Touchable>
			</View>
			{hasStrip && (
				<VersionStrip
					key={index}
					song={song}
					bars={bars}
					variant={variant}
					follows={side !== null}
					onPlayFrom={(beat) => play(variant, beat)}
				/>
			)}
			{selected && <SelectionRing radius={RADIUS.large} />}
		</View>
	);
}

const useStyles = themedStyles(({ colors }) => {
	const row = { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.large } as const;
	return {
		card: { borderRadius: RADIUS.large, backgroundColor: colors.surfaceContainer },
		waiting: { paddingBottom: STRIP_HEIGHT },
		top: { flexDirection: 'row' },
		heading: { ...row, paddingLeft: STRIP_INSET, paddingVertical: 6, gap: 12 },
		titles: { flex: 1 },
		another: { ...row, minWidth: TOUCH_TARGET, paddingHorizontal: 14, gap: 6 },
	};
});
