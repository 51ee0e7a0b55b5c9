import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Group } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { TextField } from '@/components/ui/text-field';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import { describeTracks, FORMAT_TRACKS, type ExportPlan } from '@domain/export/export-plan';
import { TrackList } from './track-list';

interface FileOptionsProps {
	readonly plan: ExportPlan;
	/** As the file will be named, which shows as one types what a name cannot hold. */
	readonly fileName: string;
	/** Tells where it lies in its parent. */
	readonly onUnfold: (top: number) => void;
}

/** One row that says what the file will hold, and unfolds to change it. */
export function FileOptions({ plan, fileName, onUnfold }: FileOptionsProps): ReactNode {
	const { exporter } = useServices();
	const [isOpen, setOpen] = useState(false);
	const top = useRef(0);
	const hasTracks = FORMAT_TRACKS[plan.format].length > 0;
	return (
		<View onLayout={({ nativeEvent }) => (top.current = nativeEvent.layout.y)}>
			<Group>
				<ListRow
					aria-expanded={isOpen}
					title={hasTracks ? 'Tracks and file name' : 'File name'}
					subtitle={hasTracks ? `${describeTracks(plan)} · ${fileName}` : fileName}
					leading={<Icon icon={hasTracks ? ListChecks : Pencil} />}
					trailing={<Icon icon={isOpen ? ChevronUp : ChevronDown} size={22} />}
					onPress={() => {
						if (!isOpen) onUnfold(top.current);
						setOpen(!isOpen);
					}}
					style={styles.summary}
				/>
				{isOpen && (
					<>
						<View style={styles.name}>
							<TextField
								label="File name"
								value={plan.name}
								onChangeText={(name) => exporter.choose({ name })}
								autoCorrect={false}
							/>
						</View>
						<TrackList plan={plan} />
					</>
				)}
			</Group>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { marginHorizontal: 4 },
	name: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 12 },
});
