import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppMark } from '@/components/ui/app-mark';
import { Text } from '@/components/ui/text';
import manifest from '@/package.json';

export function AppIdentity(): ReactNode {
	return (
		<View style={styles.identity}>
			<AppMark size={96} />
			<Text variant="headlineMedium" style={styles.name}>
				Chordlark
			</Text>
			<Text color="onSurfaceVariant">Version {manifest.version}</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	identity: { alignItems: 'center' },
	name: { marginTop: 12 },
});
