import { useWindowDimensions } from 'react-native';

const MIN_TALL_WINDOW_HEIGHT = 700;

/** Returns false on a small phone, where a screen tightens its headings and spacing. */
export function useIsTallWindow() {
  return useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
}
