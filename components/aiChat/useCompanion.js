import { DAY_MS, getElapsedMs } from '@leeward/domain/localDate';
import { classifyMessageRisk, isCrisisRisk } from '@leeward/domain/messageRisk';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../../stores/account/useAccount';
import {
  useAiChatActions,
  useAiStatus,
  useOpenConversation,
} from '../../stores/aiChat/aiChatHooks';
import { useIsOffline, useNow, useToast } from '../../stores/deviceHooks';
import { usePreferences } from '../../stores/recordHooks';
import { useReadAloud } from './useReadAloud';

const QUOTA_ERROR_CODES = { free: 'ai_limit_reached', premium: 'ai_fair_use_reached' };

/** Returns the error code with which a message is certain to fail, or null. */
function findBlockingCode({ isOffline, isSessionExpired, status: { isAvailable, allowance } }) {
  if (isOffline) return 'offline';
  if (isSessionExpired) return 'unauthorized';
  if (!isAvailable) return 'ai_unavailable';
  return allowance?.remainingCount === 0 ? QUOTA_ERROR_CODES[allowance.tier] : null;
}

/** The state and actions of the open conversation. */
export function useCompanion() {
  const { t } = useTranslation('aiChat');
  const navigation = useNavigation();
  const showToast = useToast();
  const { screenReader } = useServices();
  const { appLockStore } = useStores().device;
  const { sound } = usePreferences();
  const { isSessionExpired } = useAccount();
  const { enqueueMessage, deliverMessage, discardMessage, addToDraft } = useAiChatActions();
  const conversation = useOpenConversation();
  const status = useAiStatus();
  const readAloud = useReadAloud();
  const now = useNow();
  const blockingCode = findBlockingCode({ isOffline: useIsOffline(), isSessionExpired, status });

  const recentCrisis = conversation.messages.find(
    ({ risk, createdAt }) => isCrisisRisk(risk) && getElapsedMs(createdAt, now) < DAY_MS,
  );

  // A refusal can arrive after a crisis message that was sent later than the refused one.
  const recentCrisisRef = useRef(recentCrisis);
  useEffect(() => {
    recentCrisisRef.current = recentCrisis;
  }, [recentCrisis]);

  const isChatVisible = () => navigation.isFocused() && !appLockStore.getState().isLocked;

  function explainRefusal(code) {
    // Nothing is sold beside a crisis message.
    if (code === QUOTA_ERROR_CODES.free && !recentCrisisRef.current && isChatVisible()) {
      navigation.navigate('Paywall', { feature: 'ai' });
    } else {
      showToast(t('draftKept'));
    }
  }

  function presentReply(reply) {
    if (!isChatVisible()) return;
    if (isCrisisRisk(reply.risk)) Keyboard.dismiss();
    if (reply.viaVoice && sound) readAloud.readMessage(reply);
    else screenReader.announceText(reply.text);
  }

  async function requestReply(message) {
    const { reply, error } = await deliverMessage(message);
    if (reply) return presentReply(reply);

    const isOverQuota = Object.values(QUOTA_ERROR_CODES).includes(error.code);
    if (!isOverQuota || isCrisisRisk(message.risk)) return;
    discardMessage(message.id);
    addToDraft(message.text);
    explainRefusal(error.code);
  }

  /** Returns whether the message joined the conversation. A crisis message always does. */
  function sendMessage(text, { viaVoice = false } = {}) {
    const isCrisis = isCrisisRisk(classifyMessageRisk(text));
    if (blockingCode && !isCrisis) {
      explainRefusal(blockingCode);
      return false;
    }
    // On a small phone, the keyboard would cover part of the crisis card.
    if (isCrisis) Keyboard.dismiss();
    requestReply(enqueueMessage({ text, viaVoice }));
    return true;
  }

  /** Like `sendMessage`, for text that is not in the composer. A refused message moves there. */
  function sendOrDraftMessage(text, options) {
    if (!sendMessage(text, options)) addToDraft(text);
  }

  return {
    ...conversation,
    status,
    blockingCode,
    recentCrisisRisk: recentCrisis?.risk ?? null,
    readAloud,
    sendMessage,
    sendOrDraftMessage,
    retryMessage: requestReply,
  };
}
