import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { ProgressBar } from '@/components/ui/progress-bar';
import { useExporter } from '@/hooks/use-export';
import { useServices } from '@/hooks/use-services';
import { lengthRefusal, missingStep, type ExportPlan } from '@domain/export/export-plan';
import { FORMAT_LOOKS } from './format-looks';

export function ExportFooter({ plan }: { readonly plan: ExportPlan }): ReactNode {
	const { exporter } = useServices();
	const progress = useExporter((state) => state.progress);
	const error = useExporter((state) => state.error);
	const missing = missingStep(plan);
	const refusal = lengthRefusal(plan);

	if (progress !== null) {
		return (
			<Footer>
				<ProgressBar label="Making audio" progress={progress} />
				<Button
					label="Cancel"
					kind="neutral"
					onPress={exporter.cancel}
					style={styles.apart}
				/>
			</Footer>
		);
	}
	if (missing) {
		return (
			<Footer>
				<Button
					grow
					disabled
					label={missing}
					kind="neutral"
					onPress={exporter.start}
					style={styles.legible}
				/>
			</Footer>
		);
	}
	const problem = refusal ?? error;
	const retry = refusal ? undefined : { label: 'Retry', onPress: exporter.start };
	return (
		<Footer above={problem && <Banner message={problem} action={retry} />}>
			{plan.format === 'sheet' && (
				<Button label="Copy" icon={Copy} kind="neutral" onPress={exporter.copySheet} />
			)}
			<Button
				grow
				label={FORMAT_LOOKS[plan.format].action}
				icon={Share}
				disabled={refusal !== null}
				onPress={exporter.start}
			/>
		</Footer>
	);
}

const styles = StyleSheet.create({ legible: { opacity: 1 }, apart: { marginLeft: 8 } });
