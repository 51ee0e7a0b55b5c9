import Palette from 'lucide-react-native/icons/palette';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceOption } from '@/components/ui/choice-sheet';
import { Group } from '@/components/ui/group';
import { colorsOf } from '@/lib/theme/colors';
import { RADIUS } from '@/lib/theme/shapes';
import { useTheme } from '@/lib/theme/theme';
import { ACCENTS, type Accent, type ThemeChoice } from '@domain/settings';
import { capitalised } from '@domain/wording';
import { ChoiceRow } from './choice-row';

function Swatch({ accent }: { readonly accent: Accent }): ReactNode {
	const { primary } = colorsOf(accent, useTheme().isDark);
	return <View style={[styles.swatch, { backgroundColor: primary }]} />;
}

const THEME_CHOICES: readonly ChoiceOption<ThemeChoice>[] = [
	{ value: 'system', label: 'System', detail: 'Follows your device' },
	{ value: 'light', label: 'Light' },
	{ value: 'dark', label: 'Dark' },
];

const ACCENT_CHOICES: readonly ChoiceOption<Accent>[] = ACCENTS.map((accent) => ({
	value: accent,
	label: capitalised(accent),
	trailing: <Swatch accent={accent} />,
}));

export function AppearanceSettings(): ReactNode {
	return (
		<Group title="Appearance">
			<ChoiceRow setting="theme" icon={SunMoon} title="Theme" choices={THEME_CHOICES} />
			<ChoiceRow
				setting="accent"
				icon={Palette}
				title="Accent colour"
				explanation="Chords keep their own colours."
				choices={ACCENT_CHOICES}
			/>
		</Group>
	);
}

const styles = StyleSheet.create({
	swatch: { width: 32, height: 32, borderRadius: RADIUS.full },
});
