import { useRef, type ReactNode } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { Chip } from './chip';
import { ChipRow } from './chip-row';

interface ChoiceChipsProps {
	readonly labels: readonly string[];
	/** A place among the labels, or -1 for none. */
	readonly chosen: number;
	readonly onChoose: (place: number) => void;
}

const PEEK_AT_EARLIER = 200;

/** One of a line of chips. It opens with the chosen one in view. */
export function ChoiceChips({ labels, chosen, onChoose }: ChoiceChipsProps): ReactNode {
	const row = useRef<ScrollView>(null);

	function reveal({ nativeEvent }: LayoutChangeEvent): void {
		const x = Math.max(0, nativeEvent.layout.x - PEEK_AT_EARLIER);
		row.current?.scrollTo({ x, animated: false });
	}

	return (
		<ChipRow ref={row}>
			{labels.map((label, place) => (
				<Chip
					key={place}
					label={label}
					selected={place === chosen}
					onPress={() => onChoose(place)}
					onLayout={(event) => place === chosen && reveal(event)}
				/>
			))}
		</ChipRow>
	);
}
