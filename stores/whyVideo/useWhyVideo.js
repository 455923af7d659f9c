import { useLocalValue } from '../valueHooks';

/** Returns the saved WhyVideo, or null. */
export function useWhyVideo() {
  const [whyVideo] = useLocalValue('whyVideo');
  return whyVideo;
}
