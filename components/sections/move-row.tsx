import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useServices } from '@/hooks/use-services';
import { moveSection } from '@domain/song/sections/section-edits';
import { describeSectionPlace } from '@domain/song/sections/section-text';
import type { SectionProps } from './section-items';

/** The sheet stays open, so that a section can be moved several places. */
export function MoveRow({ song, section }: SectionProps): ReactNode {
	const { editor, inHand } = useServices();

	function move(step: -1 | 1): void {
		editor.apply((current, newId) => moveSection(current, section, step, newId));
		const moved = editor.store.getState().song?.sections.find(({ id }) => id === section.id);
		if (moved) inHand.show(moved);
	}

	return (
		<ListRow
			dense
			title="Move"
			subtitle={`Now ${describeSectionPlace(song, section.fromBar)}`}
			lines={1}
			leading={<Icon icon={ArrowUpDown} color="onSurfaceVariant" />}
			action={
				<View style={styles.buttons}>
					<IconButton
						icon={ArrowUp}
						label="Move earlier"
						kind="neutral"
						repeats
						disabled={section.fromBar === 0}
						onPress={() => move(-1)}
					/>
					<IconButton
						icon={ArrowDown}
						label="Move later"
						kind="neutral"
						repeats
						disabled={section.toBar === song.bars}
						onPress={() => move(1)}
					/>
				</View>
			}
		/>
	);
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: 8 } });
