import { MAX_CIRCLE_MEMBER_COUNT } from '@leeward/domain/circles';
import { formatInviteCode } from '@leeward/domain/inviteCode';
import { getLocalDate } from '@leeward/domain/localDate';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useNow, useToast } from '../../../stores/deviceHooks';
import { useFormatters } from '../../common/useFormatters';
import {
  Button,
  EmptyState,
  InlineError,
  ListRow,
  ListSection,
  Screen,
  StackHeader,
  Text,
} from '../../ui';
import { ActionSheet } from '../ActionSheet';
import { CircleGuard } from '../CircleGuard';
import { CIRCLE_DRAWINGS } from '../drawings';
import { CodeCard } from './CodeCard';

function ActiveInvitation({ circle, onRenew }) {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const { sharing } = useServices();
  const { formatDate } = useFormatters();
  const showToast = useToast();
  const code = formatInviteCode(circle.inviteCode);
  const date = formatDate(getLocalDate(circle.inviteExpiresAt), 'long');
  const share = useMutation({
    mutationFn: () => sharing.shareText(t('invitation.text', { url: circle.inviteUrl, code })),
  });
  const copy = useMutation({
    mutationFn: () => sharing.copyText(code),
    onSuccess: () => showToast(t('invitation.copied')),
  });

  return (
    <Screen
      header={<StackHeader title={t('invitation.title')} subtitle={circle.name} />}
      footer={
        <>
          <InlineError message={(share.isError || copy.isError) && t('common:errors.unknown')} />
          <Button label={t('invitation.share')} icon="share" onPress={() => share.mutate()} />
          <Button
            label={t('invitation.openChat')}
            variant="plain"
            onPress={() => navigation.popTo('CircleChat', { circleId: circle.id })}
          />
        </>
      }
    >
      <CodeCard
        inviteCode={circle.inviteCode}
        overline={t('inviteCode')}
        caption={t('invitation.expiry', { date })}
      />
      <Text color="textSecondary">
        {t('invitation.message', { count: MAX_CIRCLE_MEMBER_COUNT - circle.members.length })}
      </Text>
      <ListSection>
        <ListRow
          icon="copy"
          title={t('invitation.copy')}
          hasChevron={false}
          onPress={() => copy.mutate()}
        />
        <ListRow
          icon="refresh-cw"
          title={t('actions.renew.label')}
          subtitle={t('invitation.renewHint')}
          hasChevron={false}
          onPress={onRenew}
        />
      </ListSection>
    </Screen>
  );
}

/** `reason` is "expired", or "ownerOnly" for a member, who does not receive the code. */
function UnavailableInvitation({ circle, reason, onRenew }) {
  const { t } = useTranslation('circles');
  return (
    <Screen header={<StackHeader title={t('invitation.title')} subtitle={circle.name} />}>
      <EmptyState
        drawing={CIRCLE_DRAWINGS.envelope}
        title={t(`invitation.${reason}.title`)}
        message={t(`invitation.${reason}.message`)}
      >
        {reason === 'expired' && <Button label={t('actions.renew.label')} onPress={onRenew} />}
      </EmptyState>
    </Screen>
  );
}

function Invitation({ circle }) {
  const now = useNow();
  const [isRenewing, setIsRenewing] = useState(false);
  const openRenewal = () => setIsRenewing(true);
  const isOwner = circle.role === 'owner';

  return (
    <>
      {isOwner && circle.inviteExpiresAt > now ? (
        <ActiveInvitation circle={circle} onRenew={openRenewal} />
      ) : (
        <UnavailableInvitation
          circle={circle}
          reason={isOwner ? 'expired' : 'ownerOnly'}
          onRenew={openRenewal}
        />
      )}
      {isRenewing && (
        <ActionSheet
          actionName="renew"
          target={{ circleId: circle.id, name: circle.name }}
          onClose={() => setIsRenewing(false)}
        />
      )}
    </>
  );
}

export function InvitationScreen() {
  return <CircleGuard Content={Invitation} />;
}
