import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, RADIUS, TOUCH_TARGET } from '@/lib/theme/shapes';
import { useIsShortScreen } from './app-size';
import { Icon } from './icon';
import { IconBadge } from './icon-badge';
import { IconButton } from './icon-button';
import { StopButton, type OwnStopProps } from './stop-button';
import { Text } from './text';
import { Touchable } from './touchable';

export interface ScreenHeaderProps extends OwnStopProps {
	readonly title: string;
	readonly subtitle?: string;
	/** One line keeps the controls below still while the subtitle changes. */
	readonly subtitleLines?: 1 | 2;
	/** The first screen shows an icon where the others show Back. */
	readonly icon?: LucideIcon;
	readonly onBack?: () => void;
	/** Makes the title a button; the label says what it opens. */
	readonly titleAction?: { readonly label: string; readonly onPress: () => void };
	readonly actions?: ReactNode;
}

/** Past this many letters a song's title is set smaller, so that more of it shows. */
const LONG_TITLE = 13;

export function ScreenHeader({
	title,
	subtitle,
	subtitleLines = 2,
	icon,
	onBack,
	titleAction,
	actions,
	hasOwnStop,
}: ScreenHeaderProps): ReactNode {
	const isShort = useIsShortScreen();
	const titles = (
		<>
			<View style={styles.titleLine}>
				<Text
					role="heading"
					variant={icon ? 'headlineMedium' : 'titleLarge'}
					numberOfLines={1}
					style={[
						styles.title,
						titleAction && title.length > LONG_TITLE && styles.longTitle,
					]}
				>
					{title}
				</Text>
				{titleAction && <Icon icon={ChevronDown} size={16} color="onSurfaceVariant" />}
			</View>
			{subtitle ? (
				<Text variant="bodySmall" color="onSurfaceVariant" numberOfLines={subtitleLines}>
					{subtitle}
				</Text>
			) : null}
		</>
	);

	return (
		<View style={[styles.header, !isShort && styles.roomy, icon && styles.withIcon]}>
			{icon && <IconBadge icon={icon} size={TOUCH_TARGET} kind="accent" />}
			{onBack && <IconButton icon={ChevronLeft} label="Back" kind="text" onPress={onBack} />}
			{titleAction ? (
				<Touchable
					aria-label={[title, subtitle, titleAction.label].join(', ')}
					onPress={titleAction.onPress}
					style={styles.titles}
				>
					{titles}
				</Touchable>
			) : (
				<View style={styles.titles}>{titles}</View>
			)}
			<View style={styles.actions}>
				{!hasOwnStop && <StopButton />}
				{actions}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		paddingHorizontal: 8,
		paddingVertical: 6,
	},
	roomy: { paddingVertical: 10 },
	withIcon: { paddingLeft: GUTTER, paddingBottom: 12, gap: 12 },
	titles: {
		flex: 1,
		minHeight: TOUCH_TARGET,
		paddingHorizontal: 2,
		justifyContent: 'center',
		borderRadius: RADIUS.small,
	},
	titleLine: { flexDirection: 'row', alignItems: 'center', gap: 4 },
	title: { flexShrink: 1 },
	longTitle: { fontSize: 17 },
	actions: { flexDirection: 'row', alignItems: 'center' },
});
