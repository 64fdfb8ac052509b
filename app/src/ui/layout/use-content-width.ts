import { useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH } from '../theme';

/** The width of the app's column, which a wide window exceeds. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
}
