import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useIsAppLocked, useToast } from '../../stores/deviceHooks';
import { usePreferences } from '../../stores/recordHooks';

/** Reads one message at a time in the chosen voice, until the screen loses focus or the app locks. */
export function useReadAloud() {
  const { t } = useTranslation('aiChat');
  const { speech } = useServices();
  const { voiceId } = usePreferences();
  const showToast = useToast();
  const isAppLocked = useIsAppLocked();
  const [spokenMessageId, setSpokenMessageId] = useState(null);

  useFocusEffect(useCallback(() => () => speech.stop(), [speech]));
  useEffect(() => {
    if (isAppLocked) speech.stop();
  }, [isAppLocked, speech]);

  async function readMessage({ id, text }) {
    setSpokenMessageId(id);
    const isSpoken = await speech.speak({ text, voiceId });
    setSpokenMessageId((currentId) => (currentId === id ? null : currentId));
    if (!isSpoken) showToast(t('reply.cannotSpeak'));
  }

  return { spokenMessageId, readMessage, stopReading: () => speech.stop() };
}
