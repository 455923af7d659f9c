import { isRecentFlow } from '@leeward/domain/aiContext';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useNow } from '../../stores/deviceHooks';
import { usePreferences, useProfile, useRecords } from '../../stores/recordHooks';
import {
  Button,
  Card,
  Column,
  DRAWINGS,
  Icon,
  LineIllustration,
  RADIUS,
  SPACING,
  Text,
  useIsTallWindow,
} from '../ui';

const OPENER_ICONS = {
  anxious: 'activity',
  overthinking: 'repeat',
  sleep: 'moon',
  craving: 'zap',
  lapse: 'rotate-ccw',
  planAhead: 'map',
  explainFlow: 'help-circle',
  stillStruggling: 'cloud',
  staySteady: 'anchor',
};

const OPENER_IDS_BY_FOCUS = {
  anxiety: ['anxious', 'overthinking', 'sleep'],
  cravings: ['craving', 'lapse', 'planAhead'],
  both: ['anxious', 'craving', 'overthinking'],
};

const OPENER_IDS_BY_OUTCOME = {
  better: ['explainFlow', 'staySteady', 'planAhead'],
  same: ['stillStruggling', 'explainFlow', 'overthinking'],
  worse: ['stillStruggling', 'explainFlow', 'overthinking'],
};

function Opener({ openerId, onSend }) {
  const { t } = useTranslation('aiChat');
  const text = t(`openers.${openerId}`);
  return (
    <Card label={text} onPress={() => onSend(text)} style={styles.opener}>
      <Icon name={OPENER_ICONS[openerId]} size={18} color="accentText" />
      <Text style={styles.openerText}>{text}</Text>
      <Icon name="arrow-up-right" size={18} color="textSecondary" />
    </Card>
  );
}

/** The greeting and suggested openers of a new conversation. */
export function ConversationStarters({ flowSessionId, onSend, onOpenContext }) {
  const { t } = useTranslation('aiChat');
  const { focus } = useProfile();
  const { aiDataSharing } = usePreferences();
  const isTallWindow = useIsTallWindow();
  const now = useNow();
  const flowSession = useRecords('flowSessions').find(
    (session) => session.id === flowSessionId && isRecentFlow(session, now),
  );
  const openerIds = OPENER_IDS_BY_OUTCOME[flowSession?.outcome] ?? OPENER_IDS_BY_FOCUS[focus];
  const flowGreetingKey = aiDataSharing ? 'afterSharedFlow' : 'afterPrivateFlow';
  const greetingKey = flowSession ? flowGreetingKey : 'default';

  return (
    <>
      <Column gap="xs" style={styles.greeting}>
        {isTallWindow && (
          <LineIllustration
            drawing={flowSession ? DRAWINGS.wave : DRAWINGS.speech}
            size={88}
            style={styles.illustration}
          />
        )}
        <Text variant="heading" role="heading" isCentered>
          {t(`greetings.${greetingKey}.title`)}
        </Text>
        <Text color="textSecondary" isCentered>
          {t(`greetings.${greetingKey}.message`)}
        </Text>
        <Button
          label={t('context.title')}
          icon="eye"
          variant="plain"
          isCompact
          onPress={onOpenContext}
        />
      </Column>
      <Column gap="sm">
        {openerIds.map((openerId) => (
          <Opener key={openerId} openerId={openerId} onSend={onSend} />
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  greeting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  illustration: { marginBottom: SPACING.md },
  opener: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 14,
    borderRadius: RADIUS.control,
  },
  openerText: { flex: 1 },
});
