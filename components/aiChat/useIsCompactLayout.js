import { useWindowDimensions } from 'react-native';
import { useIsTallWindow } from '../ui';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Returns true on a small phone or with enlarged text, where the messages need the height. */
export function useIsCompactLayout() {
  const { fontScale } = useWindowDimensions();
  return !useIsTallWindow() || fontScale > MAX_REGULAR_FONT_SCALE;
}
