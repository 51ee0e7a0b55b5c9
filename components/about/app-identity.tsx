import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { RADIUS } from '@/lib/theme/shapes';
import manifest from '@/package.json';

export function AppIdentity(): ReactNode {
	return (
		<View style={styles.identity}>
			<Image
				source={require('../../assets/images/icon.png')}
				aria-hidden
				style={styles.icon}
			/>
			<Text variant="headlineMedium">Chordlark</Text>
			<Text color="onSurfaceVariant">Version {manifest.version}</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	identity: { alignItems: 'center' },
	icon: { width: 96, height: 96, marginBottom: 12, borderRadius: RADIUS.extraLarge },
});
