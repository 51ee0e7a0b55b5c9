import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChartPreview } from '@/components/chart-preview/chart-preview';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Footer } from '@/components/ui/footer';
import { Text } from '@/components/ui/text';
import type { PastedSheet } from '@/hooks/forms/use-pasted-sheet';
import { useServices } from '@/hooks/use-services';
import { GUTTER } from '@/lib/theme/shapes';
import type { SongDraft } from '@domain/song/create-song';
import { tonicName } from '@domain/theory/key';
import { SheetField } from './sheet-field';

interface PasteFormProps {
	readonly pasted: PastedSheet;
	readonly onCreate: (draft: SongDraft) => void;
}

export function PasteForm({ pasted, onCreate }: PasteFormProps): ReactNode {
	const { playback } = useServices();
	const { text, refusal, readText, reading, choices, draft, setText, setChoices, paste } = pasted;
	const sheet = reading.sheet.ok ? reading.sheet.value : null;
	const capoChip = sheet?.capo && (
		<Chip
			label={`Capo ${sheet.capo.fret}: play in ${tonicName(sheet.capo.sounding)}`}
			selected={choices.soundsWithCapo ?? false}
			onPress={() => setChoices({ ...choices, soundsWithCapo: !choices.soundsWithCapo })}
		/>
	);
	return (
		<>
			<SheetField text={text} reading={reading} onChangeText={setText} onPaste={paste} />
			{readText.trim() === '' ? (
				<Text color="onSurfaceVariant" style={styles.help}>
					Copy a song from a chord site, a file or a message, and paste it as it is. Its
					sections and words come along, and the band plays the chords.
				</Text>
			) : (
				<ChartPreview
					action={capoChip}
					text={readText}
					reading={reading}
					choices={choices}
					onChoose={setChoices}
					onChangeText={setText}
					onHear={playback.auditionAlone}
				/>
			)}
			<Footer above={refusal ? <Banner message={refusal} /> : null}>
				<Button
					kind="neutral"
					label="Clear"
					disabled={text === ''}
					onPress={pasted.clear}
				/>
				<Button
					grow
					label="Create song"
					disabled={!draft}
					onPress={() => draft && onCreate(draft)}
				/>
			</Footer>
		</>
	);
}

const styles = StyleSheet.create({ help: { flex: 1, margin: GUTTER } });
