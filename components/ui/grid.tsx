import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface GridProps {
	readonly columns: number;
	readonly gap?: number;
	readonly children: ReactNode;
}

/** Equal columns that wrap; a short last row keeps the same widths. */
export function Grid({ columns, gap = 6, children }: GridProps): ReactNode {
	// Rounded down, because six sixths can add up to a hair over the row and wrap.
	const cell = { width: `${Math.floor(10_000 / columns) / 100}%`, padding: gap / 2 } as const;
	return (
		<View style={[styles.grid, { margin: -gap / 2 }]}>
			{Children.map(children, (child) => child && <View style={cell}>{child}</View>)}
		</View>
	);
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
