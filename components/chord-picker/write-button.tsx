import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/button';
import { GUTTER } from '@/lib/theme/shapes';

interface WriteButtonProps {
	readonly label: string;
	/** False when the song refused the change. */
	readonly write: () => boolean;
	readonly onWritten: () => void;
}

export function WriteButton({ label, write, onWritten }: WriteButtonProps): ReactNode {
	return <Button label={label} onPress={() => write() && onWritten()} style={styles.button} />;
}

const styles = StyleSheet.create({ button: { marginHorizontal: GUTTER, marginVertical: 10 } });
