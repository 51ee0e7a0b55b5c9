import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ChordSymbol } from '@/components/chord/chord-symbol';
import { Touchable } from '@/components/ui/touchable';
import { usePlayPosition } from '@/hooks/use-transport';
import { RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import { endOf } from '@domain/song/song';
import type { Beats } from '@domain/units';
import { TILE_GAP, TILE_PADDING, type StripPage, type StripTile } from './strip-pages';

interface StripPageViewProps {
	readonly page: StripPage;
	readonly follows: boolean;
	readonly onPlayFrom: (beat: Beats) => void;
}

function spokenTile({ face, isNew }: StripTile): string {
	return `${isNew ? 'new ' : ''}${face?.spoken ?? 'no chord'}`;
}

/** A few bars of a version. A dot marks each chord that is new. */
export function StripPageView({
	page: { fromBar, tiles },
	follows,
	onPlayFrom,
}: StripPageViewProps): ReactNode {
	const styles = useStyles();
	const { roles } = useTheme();
	const lit = usePlayPosition(follows ? 'earharmony' : null, (beat) =>
		tiles.findIndex((tile) => beat !== null && tile.startBeat <= beat && beat < endOf(tile)),
	);
	return (
		<Touchable
			aria-label={`${tiles.map(spokenTile).join(', ')}, play from bar ${fromBar + 1}`}
			onPress={() => onPlayFrom(tiles[0].startBeat)}
			style={styles.page}
		>
			{tiles.map(({ face, isNew, width, startBeat }, index) => (
				<View
					key={startBeat}
					style={[
						styles.tile,
						{ width: width - TILE_GAP },
						face ? { backgroundColor: roles[face.role].container } : styles.rest,
					]}
				>
					{face && (
						<ChordSymbol
							symbol={face.symbol}
							color={roles[face.role].text}
							width={width - TILE_GAP - TILE_PADDING}
							size={14}
						/>
					)}
					{face && isNew && (
						<View style={[styles.dot, { backgroundColor: roles[face.role].text }]} />
					)}
					{index === lit && <View style={styles.lit} />}
				</View>
			))}
		</Touchable>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	page: { height: TOUCH_TARGET, flexDirection: 'row' },
	tile: {
		height: 38,
		marginRight: TILE_GAP,
		borderRadius: RADIUS.small,
		alignItems: 'center',
		justifyContent: 'center',
	},
	rest: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outlineVariant },
	dot: { position: 'absolute', bottom: 4, width: 4, height: 4, borderRadius: RADIUS.full },
	lit: {
		position: 'absolute',
		inset: 0,
		borderRadius: RADIUS.small,
		borderWidth: 2,
		borderColor: colors.primary,
		boxShadow: `inset 0 0 0 2px ${colors.background}`,
	},
}));
