import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useAiChatActions } from '../../stores/aiChat/aiChatHooks';
import { createVoiceInputStore } from '../../stores/aiChat/voiceInputStore';

/** Returns a voice input store whose recording is cancelled when the user leaves the screen or the app. */
export function useVoiceInput() {
  const services = useServices();
  const { transcribeAudio } = useAiChatActions();
  const [voiceStore] = useState(() => createVoiceInputStore({ services, transcribeAudio }));
  const { cancelRecording, dismissError } = voiceStore.getState();
  const { appState } = services;

  useFocusEffect(
    useCallback(
      () => () => {
        cancelRecording();
        dismissError();
      },
      [cancelRecording, dismissError],
    ),
  );

  useEffect(
    () =>
      appState.subscribe(() => {
        if (appState.getStatus() === 'background') cancelRecording();
      }),
    [appState, cancelRecording],
  );

  return voiceStore;
}
