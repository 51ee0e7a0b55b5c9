import Music from 'lucide-react-native/icons/music';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyChooser } from '@/components/song-controls/key-chooser';
import { ScaleSheet } from '@/components/song-controls/scale-sheet';
import { TempoControl } from '@/components/song-controls/tempo-control';
import { useIsShortScreen } from '@/components/ui/app-size';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Group, GroupRow } from '@/components/ui/group';
import { SectionTitle } from '@/components/ui/section-title';
import { Segmented } from '@/components/ui/segmented';
import { TextField } from '@/components/ui/text-field';
import type { SongFormState } from '@/hooks/forms/use-song-form';
import { GUTTER } from '@/lib/theme/shapes';
import { keyOf } from '@domain/song/song';
import { scaleMood } from '@domain/theory/key';
import { TIME_SIGS, type TimeSig } from '@domain/theory/meter';
import { capitalised } from '@domain/wording';

interface SongFormProps {
	readonly form: SongFormState;
	readonly onCreate: () => void;
}

const FEELS: Readonly<Record<TimeSig, string>> = {
	'4/4': 'like most songs',
	'3/4': 'like a waltz',
	'6/8': 'swaying, like a lullaby',
};

const TIME_SIG_OPTIONS = TIME_SIGS.map((value) => ({ value, label: value }));

export function SongForm({ form, onCreate }: SongFormProps): ReactNode {
	const { fields, change, untitled, draft } = form;
	const [choosingScale, setChoosingScale] = useState(false);
	const isShort = useIsShortScreen();
	return (
		<>
			<ScrollView
				keyboardShouldPersistTaps="handled"
				contentContainerStyle={[styles.fields, isShort && styles.close]}
			>
				<TextField
					label="Title"
					selectTextOnFocus
					value={fields.title}
					placeholder={untitled}
					error={draft.ok ? null : draft.message}
					onChangeText={(title) => change({ title })}
				/>
				<View style={styles.field}>
					<SectionTitle>Key</SectionTitle>
					<KeyChooser value={keyOf(fields)} onChange={(keyRoot) => change({ keyRoot })} />
				</View>
				<Group title="Scale">
					<GroupRow
						icon={Music}
						title={capitalised(fields.scaleType)}
						subtitle={scaleMood(fields.scaleType)}
						aria-label={`Scale: ${fields.scaleType}`}
						onPress={() => setChoosingScale(true)}
					/>
				</Group>
				<View style={styles.field}>
					<SectionTitle>Time signature · {FEELS[fields.timeSig]}</SectionTitle>
					<Segmented
						label="Time signature"
						options={TIME_SIG_OPTIONS}
						value={fields.timeSig}
						onChange={(timeSig) => change({ timeSig })}
					/>
				</View>
				<TempoControl
					tempo={fields.tempo}
					timeSig={fields.timeSig}
					onChange={(tempo) => change({ tempo })}
				/>
			</ScrollView>
			<Footer>
				<Button grow label="Create song" disabled={!draft.ok} onPress={onCreate} />
			</Footer>
			<ScaleSheet
				open={choosingScale}
				onClose={() => setChoosingScale(false)}
				subtitle="It sets the mood, and you can change it later."
				value={fields.scaleType}
				onChange={(scaleType) => change({ scaleType })}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	fields: { paddingHorizontal: GUTTER, paddingBottom: 8, gap: 24 },
	close: { gap: 14 },
	field: { gap: 8 },
});
