import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Group } from '@/components/ui/group';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { ToggleMark } from '@/components/ui/toggle-mark';
import { useServices } from '@/hooks/use-services';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { describeAudioSize, type ExportPlan } from '@domain/export/export-plan';
import { EXPORT_FORMATS } from '@domain/settings';
import { FORMAT_LOOKS } from './format-looks';

export function FormatList({ plan }: { readonly plan: ExportPlan }): ReactNode {
	const styles = useStyles();
	const { exporter } = useServices();
	return (
		<Group>
			<View role="radiogroup" aria-label="Kind of file">
				{EXPORT_FORMATS.map((format) => {
					const { title, purpose, icon } = FORMAT_LOOKS[format];
					const isChosen = format === plan.format;
					return (
						<ListRow
							key={format}
							role="radio"
							aria-checked={isChosen}
							title={title}
							subtitle={
								format === 'audio'
									? `${purpose} · ${describeAudioSize(plan)}`
									: purpose
							}
							leading={<Icon icon={icon} />}
							trailing={<ToggleMark role="radio" checked={isChosen} />}
							onPress={() => exporter.setFormat(format)}
							style={[styles.row, isChosen && styles.chosen]}
						/>
					);
				})}
			</View>
		</Group>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	row: { marginHorizontal: 4, borderRadius: RADIUS.medium },
	chosen: { backgroundColor: colors.primaryContainer },
}));
