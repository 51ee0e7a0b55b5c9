import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { LinkButton } from '@/components/ui/link-button';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { ChordSheet } from '@domain/song/sheet/read-sheet';
import type { SheetChoices } from '@domain/song/sheet/sheet-choices';
import { quoted } from '@domain/theory/typing/typed-text';

interface ChartNoticesProps {
	readonly sheet: ChordSheet;
	readonly choices: SheetChoices;
	readonly onChoose: (choices: SheetChoices) => void;
}

/** All that was changed, left out, or read in one of two ways. */
export function ChartNotices({ sheet, choices, onChoose }: ChartNoticesProps): ReactNode {
	return (
		<>
			{sheet.nearMiss && <Banner message={sheet.nearMiss} />}
			{sheet.openHabits.map(({ habit, isTaken, written, readAs, otherwise }) => (
				<Notice key={habit} text={`${quoted(written)} is read as ${readAs}.`}>
					<LinkButton
						label={`Read as ${otherwise}`}
						onPress={() =>
							onChoose({
								...choices,
								habits: { ...choices.habits, [habit]: !isTaken },
							})
						}
					/>
				</Notice>
			))}
			{sheet.notices.map((notice) => (
				<Notice key={notice} text={notice} />
			))}
		</>
	);
}

function Notice({ text, children }: PropsWithChildren<{ readonly text: string }>): ReactNode {
	return (
		<View style={styles.notice}>
			<Icon icon={Info} size={18} color="onSurfaceVariant" />
			<Text style={styles.text}>{text}</Text>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	notice: { flexDirection: 'row', alignItems: 'center', gap: 8 },
	text: { flex: 1 },
});
