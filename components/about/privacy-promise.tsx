import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { Group, GroupRow } from '@/components/ui/group';

export function PrivacyPromise(): ReactNode {
	return (
		<Group title="Privacy">
			<GroupRow
				icon={ShieldCheck}
				title="Chordlark collects nothing"
				subtitle="No account, no adverts and no analytics. It needs no connection."
			/>
			<GroupRow
				icon={Smartphone}
				title="Your songs stay on this device"
				subtitle="They leave it only in an export or a backup. Removing the app removes them too."
			/>
		</Group>
	);
}
