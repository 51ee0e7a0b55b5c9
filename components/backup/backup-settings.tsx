import FolderOpen from 'lucide-react-native/icons/folder-open';
import HardDriveDownload from 'lucide-react-native/icons/hard-drive-download';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Group, GroupRow } from '@/components/ui/group';
import { useNow } from '@/hooks/timing/use-now';
import { useBackup } from '@/hooks/use-backup';
import { useLibrary } from '@/hooks/use-library';
import { useServices } from '@/hooks/use-services';
import { useSetting } from '@/hooks/use-settings';
import { timeAgo } from '@domain/time-ago';
import { percentage } from '@domain/wording';

function BackupRow(): ReactNode {
	const { backup } = useServices();
	const isEmpty = useLibrary(({ status, entries }) => status === 'ready' && entries.length === 0);
	const done = useBackup(({ progress }) => (progress === null ? null : percentage(progress)));
	const lastAt = useSetting('lastBackupAt');
	const now = useNow();
	const last = lastAt === null ? 'No backup made yet' : `Last made ${timeAgo(lastAt, now)}`;
	const resting = isEmpty ? 'No songs to back up' : last;
	return (
		<GroupRow
			icon={HardDriveDownload}
			title="Back up all songs"
			subtitle={done ? `Backing up… ${done}` : resting}
			disabled={isEmpty}
			onPress={backup.make}
		/>
	);
}

export function BackupSettings(): ReactNode {
	const { backup, fileOpener } = useServices();
	const problem = useBackup((state) => state.problem);
	return (
		<Group title="Backup">
			<BackupRow />
			{problem && (
				<Banner
					message={problem}
					action={{ label: 'Retry', onPress: backup.make }}
					style={styles.banner}
				/>
			)}
			<GroupRow
				icon={FolderOpen}
				title="Open a song or backup file"
				subtitle="Adds songs, and replaces none"
				onPress={fileOpener.pick}
			/>
		</Group>
	);
}

const styles = StyleSheet.create({ banner: { marginHorizontal: 12, marginVertical: 4 } });
