import { RESPONSE_DEPTHS } from '@leeward/domain/options';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../stores/account/useAccount';
import { usePreferences, useRecordActions } from '../../stores/recordHooks';
import { AiConsentForm } from '../common/AiConsentForm';
import { AiContextSheet } from '../common/AiContextSheet';
import { COACHING_STYLE_DRAWINGS, VOICE_DRAWINGS } from '../common/answers/drawings';
import { StatusCard } from '../common/StatusCard';
import {
  DRAWINGS,
  LineIllustration,
  ListRow,
  ListSection,
  Screen,
  Sheet,
  StackHeader,
  SwitchRow,
} from '../ui';
import { ChoiceCard } from './ChoiceCard';
import { AnswerRow } from './LinkRow';

function getSharingLevel({ aiConsent, aiDataSharing }) {
  if (!aiConsent) return 'none';
  return aiDataSharing ? 'activity' : 'messages';
}

function ConsentRow() {
  const { t } = useTranslation('settings');
  const { aiConsent } = usePreferences();
  const { updatePreferences } = useRecordActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  function handleChange(isOn) {
    if (isOn) setIsSheetOpen(true);
    else updatePreferences({ aiConsent: false, aiDataSharing: false });
  }

  function handleAccept() {
    updatePreferences({ aiConsent: true });
    closeSheet();
  }

  return (
    <>
      <SwitchRow
        icon="message-circle"
        title={t('ai.consent')}
        subtitle={t('ai.consentHint')}
        isOn={aiConsent}
        onChange={handleChange}
      />
      <Sheet title={t('ai.consentSheetTitle')} isOpen={isSheetOpen} onClose={closeSheet}>
        <AiConsentForm onAccept={handleAccept} onDecline={closeSheet} />
      </Sheet>
    </>
  );
}

function AiContextRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'rows.aiContext' });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="eye"
        title={t('title')}
        subtitle={t('subtitle')}
        onPress={() => setIsSheetOpen(true)}
      />
      <AiContextSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}

export function AiSettingsScreen() {
  const { t } = useTranslation('settings');
  const { aiConsent, aiDataSharing, coachingStyle, responseDepth, voiceId } = usePreferences();
  const { updatePreferences } = useRecordActions();
  const { isSignedIn } = useAccount();
  const sharingLevel = getSharingLevel({ aiConsent, aiDataSharing });

  return (
    <Screen header={<StackHeader title={t('rows.ai.title')} />}>
      <StatusCard
        drawing={DRAWINGS.speech}
        title={t(`ai.sharingLevels.${sharingLevel}.title`)}
        message={t(`ai.sharingLevels.${sharingLevel}.message`)}
      />
      <ListSection title={t('ai.consentSection')}>
        <ConsentRow />
        <SwitchRow
          icon="bar-chart-2"
          title={t('ai.sharing')}
          subtitle={t(aiConsent ? 'ai.sharingHint' : 'ai.sharingUnavailable')}
          isOn={sharingLevel === 'activity'}
          isDisabled={!aiConsent}
          onChange={(isOn) => updatePreferences({ aiDataSharing: isOn })}
        />
        {isSignedIn && aiConsent && <AiContextRow />}
      </ListSection>
      <ListSection title={t('ai.styleSection')}>
        <AnswerRow
          question="coachingStyle"
          leading={<LineIllustration drawing={COACHING_STYLE_DRAWINGS[coachingStyle]} size={44} />}
          subtitle={t(`options:coachingStyles.${coachingStyle}`)}
        />
        <AnswerRow
          question="voice"
          leading={<LineIllustration drawing={VOICE_DRAWINGS[voiceId]} size={44} />}
          subtitle={t(`options:voices.${voiceId}`)}
        />
      </ListSection>
      <ChoiceCard
        title={t('ai.depth')}
        description={t(`ai.depths.${responseDepth}`)}
        options={RESPONSE_DEPTHS.map((value) => ({
          value,
          label: t(`options:responseDepths.${value}`),
        }))}
        value={responseDepth}
        onChange={(value) => updatePreferences({ responseDepth: value })}
      />
    </Screen>
  );
}
