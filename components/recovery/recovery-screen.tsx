import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useSaveError } from '@/hooks/use-library';
import { GUTTER } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
	const styles = useStyles();
	const saveError = useSaveError();
	const edits = saveError ? 'Your edits are still here.' : 'All your edits are saved.';
	return (
		<SafeAreaView style={styles.screen}>
			{saveError && <Banner message={saveError} style={styles.banner} />}
			<EmptyState
				icon={LifeBuoy}
				title="Something went wrong"
				message={`Chordlark could not show that screen. ${edits}`}
			>
				<Button label="Back to my songs" onPress={resetErrorBoundary} />
			</EmptyState>
		</SafeAreaView>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	banner: { margin: GUTTER },
}));
