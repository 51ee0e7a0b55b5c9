import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GroupRow } from '@/components/ui/group';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { Credit } from './credits';

/** Opens the full notices, which ship inside the app. */
export function CreditRow({ icon, subject, source, licence, notices }: Credit): ReactNode {
	const [open, setOpen] = useState(false);
	return (
		<>
			<GroupRow
				icon={icon}
				title={subject}
				subtitle={source}
				caption={licence}
				onPress={() => setOpen(true)}
			/>
			<Sheet open={open} onClose={() => setOpen(false)} title={subject} subtitle={licence}>
				{notices.map(({ heading, text }) => (
					<View key={heading} style={styles.notice}>
						<Text role="heading" aria-level={3} variant="titleSmall">
							{heading}
						</Text>
						<Text color="onSurfaceVariant">{text}</Text>
					</View>
				))}
			</Sheet>
		</>
	);
}

const styles = StyleSheet.create({ notice: { gap: 4 } });
