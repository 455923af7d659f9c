import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useServices } from '../../../contexts/ServicesContext';

/** Speaks `text` in one voice at a time, and stops when the screen loses focus. */
export function useVoicePreview(text) {
  const { speech } = useServices();
  const [activeRequest, setActiveRequest] = useState(null);
  const [hasError, setHasError] = useState(false);
  const stopPreview = useCallback(() => speech.stop(), [speech]);
  useFocusEffect(useCallback(() => stopPreview, [stopPreview]));

  async function playPreview(voiceId) {
    const request = { text, voiceId };
    setActiveRequest(request);
    const isSpoken = await speech.speak(request);
    setHasError(!isSpoken);
    setActiveRequest((latestRequest) => (latestRequest === request ? null : latestRequest));
  }

  return { playingVoiceId: activeRequest?.voiceId, hasError, playPreview, stopPreview };
}
