import type { ReactNode } from 'react';
import { Touchable, type TouchableProps } from '../touchable';
import { Cover, coverRadius, type CoverProps } from './cover';

export const ROW_COVER_SIZE = 68;

interface PlayableCoverProps
	extends Pick<CoverProps, 'id' | 'chords'>, Pick<TouchableProps, 'onPress' | 'onLand'> {
	/** What a screen reader says. */
	readonly label: string;
	readonly playing: boolean;
}

const ROUNDED = { borderRadius: coverRadius(ROW_COVER_SIZE) };

/** A row's cover, which plays and stops what the row names. */
export function PlayableCover({
	label,
	playing,
	onPress,
	onLand,
	...cover
}: PlayableCoverProps): ReactNode {
	return (
		<Touchable aria-label={label} onPress={onPress} onLand={onLand} style={ROUNDED}>
			<Cover {...cover} size={ROW_COVER_SIZE} badge={playing ? 'stop' : 'play'} />
		</Touchable>
	);
}
