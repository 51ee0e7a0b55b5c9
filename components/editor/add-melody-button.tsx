import Music from 'lucide-react-native/icons/music';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';

/** The way into the note editor for a loop that has no melody lane to tap. */
export function AddMelodyButton(): ReactNode {
	const { noteEditor } = useServices();
	return (
		<Button
			kind="text"
			icon={Music}
			label="Add a melody"
			style={styles.button}
			onPress={() => noteEditor.open(0)}
		/>
	);
}

const styles = StyleSheet.create({
	button: { marginHorizontal: GUTTER + 2, marginTop: -6, marginBottom: 4 },
});
