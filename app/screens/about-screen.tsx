import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { AppIdentity } from '@/components/about/app-identity';
import { CreditRow } from '@/components/about/credit-row';
import { CREDITS } from '@/components/about/credits';
import { PrivacyPromise } from '@/components/about/privacy-promise';
import { Group } from '@/components/ui/group';
import { Screen } from '@/components/ui/screen';
import { GUTTER } from '@/lib/theme/shapes';
import type { ScreenProps } from '../navigation/routes';

export function AboutScreen({ navigation }: ScreenProps<'About'>): ReactNode {
	return (
		<Screen title="About" onBack={navigation.goBack}>
			<ScrollView contentContainerStyle={styles.groups}>
				<AppIdentity />
				<PrivacyPromise />
				<Group title="Credits and licences">
					{CREDITS.map((credit) => (
						<CreditRow key={credit.subject} {...credit} />
					))}
				</Group>
			</ScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({ groups: { padding: GUTTER, paddingTop: 4, gap: 20 } });
