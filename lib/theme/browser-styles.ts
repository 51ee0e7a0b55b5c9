import type { ViewStyle } from 'react-native';

// A phone needs none of these. The web twin says what each is for.
export const OFTEN_MOVED: ViewStyle = {};
export const SET_ASIDE: ViewStyle = {};
export const KEEPS_OWN_PLACE: ViewStyle = {};
