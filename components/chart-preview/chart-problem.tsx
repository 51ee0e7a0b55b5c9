import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import type { Mending } from '@domain/song/sheet/mend-sheet';

interface ChartProblemProps {
	readonly message: string;
	readonly mending: Mending | null;
	/** In a long sheet the part at fault gets a field of its own, so that nobody hunts for it. */
	readonly hasField: boolean;
	readonly onMended: (text: string) => void;
}

export function ChartProblem({
	message,
	mending,
	hasField,
	onMended,
}: ChartProblemProps): ReactNode {
	const [part, setPart] = useState(mending?.part ?? '');
	const mend = (): void => void (mending && onMended(mending.withPart(part)));
	return (
		<>
			<Banner message={message} />
			{mending && mending.meanings.length > 0 && (
				<View style={styles.row}>
					{mending.meanings.map(({ label, text }) => (
						<Button
							key={label}
							kind="outlined"
							label={label}
							onPress={() => onMended(text)}
						/>
					))}
				</View>
			)}
			{mending && hasField && (
				<View style={styles.row}>
					<View style={styles.field}>
						<TextField
							label="Change it to"
							autoCapitalize="none"
							autoCorrect={false}
							value={part}
							onChangeText={setPart}
							onSubmitEditing={mend}
						/>
					</View>
					<Button
						kind="neutral"
						label={part === '' ? 'Leave out' : 'Change'}
						disabled={part === mending.part}
						onPress={mend}
						style={styles.change}
					/>
				</View>
			)}
		</>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end', gap: 8 },
	field: { flex: 1 },
	change: { marginBottom: 2 },
});
