import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { HeadingLine } from '@/components/ui/heading-line';
import { LinkButton } from '@/components/ui/link-button';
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
	const change = other === 2 ? 'Shorter chords' : 'Longer chords';
	const aside = [times === 2 && 'twice', times > 2 && `${times} times`, words.split('\n')[0]];
	return (
		<HeadingLine name={name} detail={aside.filter(Boolean).join(' · ')} style={styles.heading}>
			{choices && (
				<LinkButton
					label={change}
					aria-label={`${change} in ${name}`}
					onPress={() => onChoose(withChordsPerBar(choices, other, name))}
				/>
			)}
		</HeadingLine>
	);
}

const styles = StyleSheet.create({ heading: { minHeight: TOUCH_TARGET } });
