import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../constants/typography';

const LARGE_FONT_SCALE = 1.2;

/** The factor by which the phone's text size setting enlarges the app's text. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** True when a row on a small phone no longer fits its text beside a button or an amount. */
export function useIsLargeText(): boolean {
  return useFontScale() >= LARGE_FONT_SCALE;
}
