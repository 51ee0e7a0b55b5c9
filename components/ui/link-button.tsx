import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '@/lib/theme/shapes';
import { Button } from './button';

/** A quiet action at the end of a row, whose label lines up with the row's edge. */
export function LinkButton(
	props: Omit<ComponentProps<typeof Button>, 'kind' | 'style'>,
): ReactNode {
	return <Button kind="text" style={styles.link} {...props} />;
}

const styles = StyleSheet.create({
	link: { minHeight: TOUCH_TARGET, paddingHorizontal: 10, marginRight: -10 },
});
