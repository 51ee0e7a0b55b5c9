import type { ReactNode } from 'react';
import { View } from 'react-native';
import { assistedPress } from '@/components/ui/assisted-press';
import { selectedState } from '@/components/ui/selected-state';
import { Text } from '@/components/ui/text';
import { useIsKeyHeld } from '@/hooks/use-live-keys';
import { useServices } from '@/hooks/use-services';
import type { ColorName } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles, useTheme } from '@/lib/theme/theme';
import { spokenNote } from '@domain/theory/naming/speech';
import { FIT_WORDS, type NoteFit, type FittedNote } from '@domain/theory/note-fit';
import { octaveOf } from '@domain/theory/octave';
import type { Pitch } from '@domain/units';
import { BLACK_KEY_LENGTH, type KeyShape } from './keyboard-layout';

interface PianoKeyProps extends FittedNote {
	readonly shape: KeyShape;
	readonly pitch: Pitch;
}

const KEY_COLORS: Readonly<Record<'whiteKey' | 'blackKey', Record<NoteFit, ColorName>>> = {
	whiteKey: { chord: 'whiteKeyFitting', scale: 'whiteKey', outside: 'whiteKeyDimmed' },
	blackKey: { chord: 'blackKeyFitting', scale: 'blackKey', outside: 'blackKeyDimmed' },
};

/** A screen reader or a computer's keyboard cannot hold a key, so it is held for them. */
const ASSISTED_HOLD_MS = 250;

export function PianoKey({ shape, pitch, name, fit }: PianoKeyProps): ReactNode {
	const styles = useStyles();
	const { colors } = useTheme();
	const { liveKeys } = useServices();
	const held = useIsKeyHeld(pitch);

	const kind = shape.black ? 'blackKey' : 'whiteKey';
	const isC = shape.step === 0;

	function strike(): void {
		liveKeys.press(pitch);
		setTimeout(() => liveKeys.release(pitch), ASSISTED_HOLD_MS);
	}

	return (
		<View
			accessible
			role="button"
			aria-label={`${spokenNote(name)} ${octaveOf(pitch)}, ${FIT_WORDS[fit]}`}
			style={[
				styles.key,
				styles[kind],
				{
					left: `${shape.left * 100}%`,
					width: `${shape.width * 100}%`,
					backgroundColor: colors[held ? 'heldKey' : KEY_COLORS[kind][fit]],
				},
			]}
			{...assistedPress(strike)}
			{...selectedState(held)}
		>
			<Text
				variant="labelMedium"
				color={shape.black && !held ? 'onBlackKey' : 'onWhiteKey'}
				maxFontSizeMultiplier={1.2}
			>
				{isC ? `C${octaveOf(pitch)}` : fit === 'chord' && name}
			</Text>
		</View>
	);
}

const useStyles = themedStyles(({ colors, isDark }) => ({
	key: {
		position: 'absolute',
		top: 0,
		paddingBottom: 8,
		alignItems: 'center',
		justifyContent: 'flex-end',
		cursor: 'pointer',
		userSelect: 'none',
	},
	whiteKey: {
		height: '100%',
		borderWidth: 1,
		borderColor: isDark ? colors.background : colors.surfaceContainerHighest,
		borderBottomLeftRadius: RADIUS.medium,
		borderBottomRightRadius: RADIUS.medium,
	},
	blackKey: {
		height: `${BLACK_KEY_LENGTH * 100}%`,
		zIndex: 1,
		borderBottomLeftRadius: RADIUS.small,
		borderBottomRightRadius: RADIUS.small,
	},
}));
