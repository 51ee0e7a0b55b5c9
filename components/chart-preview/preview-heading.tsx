import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/components/ui/link-button';
import { Text } from '@/components/ui/text';
import { TOUCH_TARGET } from '@/lib/theme/shapes';
import {
	chordsPerBarIn,
	withChordsPerBar,
	type SheetChoices,
} from '@domain/song/sheet/sheet-choices';
import type { SheetSection } from '@domain/song/sheet/sheet-sections';

interface PreviewHeadingProps {
	readonly section: SheetSection;
	/** Null where its chords' length is not for this heading to choose. */
	readonly choices: SheetChoices | null;
	readonly onChoose: (choices: SheetChoices) => void;
}

export function PreviewHeading({ section, choices, onChoose }: PreviewHeadingProps): ReactNode {
	const { name, times, words } = section;
	const other = choices && chordsPerBarIn(choices, name) === 1 ? 2 : 1;
	const aside = [times === 2 && 'twice', times > 2 && `${times} times`, words.split('\n')[0]];
	return (
		<View style={styles.heading}>
			<Text
				role="heading"
				aria-level={3}
				variant="titleMedium"
				numberOfLines={1}
				style={styles.name}
			>
				{name}
			</Text>
			<Text
				variant="bodySmall"
				color="onSurfaceVariant"
				numberOfLines={1}
				style={styles.aside}
			>
				{aside.filter(Boolean).join(' · ')}
			</Text>
			{choices && (
				<LinkButton
					label={other === 2 ? 'Halve' : 'Double'}
					aria-label={`${other === 2 ? 'Halve' : 'Double'} the length of the chords in ${name}`}
					onPress={() => onChoose(withChordsPerBar(choices, other, name))}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	heading: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: TOUCH_TARGET },
	name: { flexShrink: 1 },
	aside: { flex: 1, paddingTop: 2 },
});
