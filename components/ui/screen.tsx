import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS } from '@/lib/theme/shapes';
import { themedStyles } from '@/lib/theme/theme';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';

interface ScreenProps extends ScreenHeaderProps {
	/** Sits under the title, and makes the header a tonal panel with rounded bottom corners. */
	readonly stage?: ReactNode;
	readonly children: ReactNode;
}

/** Every screen's frame: a header, and content clear of the safe areas and the keyboard. */
export function Screen({ stage, children, ...header }: ScreenProps): ReactNode {
	const styles = useStyles();
	const { top, bottom, left, right } = useSafeAreaInsets();
	const sides = { paddingLeft: left, paddingRight: right };
	return (
		<KeyboardAvoidingView behavior="padding" style={styles.screen}>
			<View style={[Boolean(stage) && styles.stage, sides, { paddingTop: top }]}>
				<ScreenHeader {...header} />
				{stage}
			</View>
			<View style={[styles.content, sides, { marginBottom: bottom }]}>{children}</View>
		</KeyboardAvoidingView>
	);
}

const useStyles = themedStyles(({ colors }) => ({
	screen: { flex: 1, backgroundColor: colors.background },
	stage: {
		backgroundColor: colors.surfaceContainer,
		borderBottomLeftRadius: RADIUS.extraLarge,
		borderBottomRightRadius: RADIUS.extraLarge,
	},
	content: { flex: 1 },
}));
