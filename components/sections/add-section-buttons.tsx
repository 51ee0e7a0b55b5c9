import Plus from 'lucide-react-native/icons/plus';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';

interface AddSectionButtonsProps {
	readonly isPlainLoop: boolean;
	readonly onAdd: () => void;
}

export function AddSectionButtons({ isPlainLoop, onAdd }: AddSectionButtonsProps): ReactNode {
	const { sectionAdder } = useServices();

	function add(): void {
		sectionAdder.offer();
		onAdd();
	}

	return (
		<View style={styles.row}>
			<Button grow kind="outlined" icon={Plus} label="Add a section" onPress={add} />
			{isPlainLoop && (
				<Button
					grow
					kind="neutral"
					icon={WandSparkles}
					label="Make it a song"
					onPress={sectionAdder.addForm}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { paddingHorizontal: GUTTER + 2, paddingBottom: 12, flexDirection: 'row', gap: 8 },
});
