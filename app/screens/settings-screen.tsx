import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BackupSettings } from '@/components/backup/backup-settings';
import { AppearanceSettings } from '@/components/settings/appearance-settings';
import { RecordingSettings } from '@/components/settings/recording-settings';
import { SoundSettings } from '@/components/settings/sound-settings';
import { Group, GroupRow } from '@/components/ui/group';
import { Screen } from '@/components/ui/screen';
import { GUTTER } from '@/lib/theme/shapes';
import type { ScreenProps } from '../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactNode {
	return (
		<Screen title="Settings" onBack={navigation.goBack}>
			<ScrollView contentContainerStyle={styles.groups}>
				<SoundSettings />
				<RecordingSettings />
				<BackupSettings />
				<AppearanceSettings />
				<Group>
					<GroupRow
						icon={Info}
						title="About"
						subtitle="Version, privacy and credits"
						onPress={() => navigation.navigate('About')}
					/>
				</Group>
			</ScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({ groups: { padding: GUTTER, paddingTop: 4, gap: 20 } });
