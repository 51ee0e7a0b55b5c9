import { useEffect, useRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<T> {
	/** What a screen reader calls the whole control. */
	readonly label: string;
	readonly options: readonly { readonly value: T; readonly label: string }[];
	readonly value: T;
	readonly onChange: (value: T) => void;
	/** For more options than fit: it scrolls from edge to edge and brings its own gutters. */
	readonly scrollable?: boolean;
}

const PEEK_AT_EARLIER = 96;
/** Four labels must share a small phone's width. */
const MAX_LABEL_SCALE = 1.15;

export function Segmented<T extends string | number>({
	label,
	options,
	value,
	onChange,
	scrollable,
}: SegmentedProps<T>): ReactNode {
	const styles = useStyles();
	const scroller = useRef<ScrollView>(null);
	const offsets = useRef(new Map<T, number>());

	const reveal = useLatestCallback((shown: T, animated: boolean): void => {
		const x = Math.max(0, (offsets.current.get(shown) ?? 0) - PEEK_AT_EARLIER);
		scroller.current?.scrollTo({ x, animated });
	});
	const glides = !useReducedMotion();
	useEffect(() => reveal(value, glides), [reveal, value, glides]);

	function place(option: T, { nativeEvent }: LayoutChangeEvent): void {
		offsets.current.set(option, nativeEvent.layout.x);
		if (option === value) reveal(value, false);
	}

	const segments = (
		<View role="tablist" aria-label={label} style={styles.frame}>
			{options.map((option) => {
				const chosen = option.value === value;
				return (
					<Touchable
						key={option.value}
						// A tap scrolls another option under the finger.
						repeats={!scrollable}
						role="tab"
						aria-label={option.label}
						aria-selected={chosen}
						onPress={() => onChange(option.value)}
						onLayout={scrollable ? (event) => place(option.value, event) : undefined}
						style={[
							styles.segment,
							scrollable && styles.roomy,
							chosen && styles.chosen,
						]}
					>
						<Text
							variant="titleSmall"
							color={chosen ? 'onPrimaryContainer' : 'onSurface'}
							numberOfLines={1}
							maxFontSizeMultiplier={MAX_LABEL_SCALE}
						>
							{option.label}
						</Text>
					</Touchable>
				);
			})}
		</View>
	);

	if (!scrollable) return segments;
	return (
		<ScrollView
			ref={scroller}
			horizontal
			style={styles.scroller}
			contentContainerStyle={styles.gutters}
		>
			{segments}
		</ScrollView>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	frame: {
		flexDirection: 'row',
		borderWidth: 1,
		borderColor: colors.outlineVariant,
		borderRadius: RADIUS.full,
	},
	segment: {
		flexGrow: 1,
		flexShrink: 1,
		minWidth: TOUCH_TARGET,
		minHeight: TOUCH_TARGET,
		paddingHorizontal: 2,
		borderRadius: RADIUS.full,
		alignItems: 'center',
		justifyContent: 'center',
	},
	roomy: { paddingHorizontal: 16 },
	chosen: { backgroundColor: colors.primaryContainer, boxShadow: `0 0 0 1px ${colors.primary}` },
	scroller: { flexGrow: 0, flexShrink: 0 },
	gutters: { paddingHorizontal: GUTTER },
}));
