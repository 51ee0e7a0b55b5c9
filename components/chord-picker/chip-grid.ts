import { StyleSheet } from 'react-native';

const HALF_GAP = 2;

/** The gap lies inside each chip's target, so that seven fit a small phone's width. */
export const chipGrid = StyleSheet.create({
	rows: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -HALF_GAP },
	cell: { width: '14.28%', paddingHorizontal: HALF_GAP },
});
