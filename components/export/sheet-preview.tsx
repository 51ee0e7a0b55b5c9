import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/ui/group';
import { Text } from '@/components/ui/text';
import { GUTTER } from '@/lib/theme/shapes';
import { MONOSPACE } from '@/lib/theme/typography';
import { writeSheet } from '@domain/song/sheet/write-sheet';
import type { Song } from '@domain/song/song';

export function SheetPreview({ song }: { readonly song: Song }): ReactNode {
	return (
		<Group>
			<View style={styles.page}>
				<Text variant="bodySmall" selectable style={styles.text}>
					{writeSheet(song).trimEnd()}
				</Text>
			</View>
		</Group>
	);
}

const styles = StyleSheet.create({
	page: { paddingHorizontal: GUTTER, paddingVertical: 12 },
	text: { fontFamily: MONOSPACE, lineHeight: 18 },
});
