import { useTranslation } from 'react-i18next';
import { ScreenIntroduction } from '../../common/ScreenIntroduction';
import { SessionExpiredBanner } from '../../common/SessionExpiredBanner';
import { StatusCard } from '../../common/StatusCard';
import { useErrorText } from '../../common/useErrorText';
import { Button, Screen, StackHeader, SwitchRow, TextField } from '../../ui';
import { CIRCLE_DRAWINGS } from '../drawings';
import { MemberSetup } from './MemberSetup';
import { useJoinForm } from './useJoinForm';

function InvitationPreview({ invitation: { circleName, ownerName, memberCount } }) {
  const { t } = useTranslation('circles');
  return (
    <StatusCard
      drawing={CIRCLE_DRAWINGS.people}
      title={circleName}
      message={t('join.preview', { name: ownerName ?? t('unnamed'), count: memberCount })}
    />
  );
}

export function JoinForm({ initialText }) {
  const { t } = useTranslation('circles');
  const getErrorText = useErrorText('circles');
  const form = useJoinForm(initialText);

  if (form.setup.step) return <MemberSetup setup={form.setup} />;

  const footer =
    form.error?.code === 'already_member' ? (
      <Button label={t('missing.action')} onPress={() => form.openCircles()} />
    ) : (
      <Button label={t('join.submit')} isLoading={form.isPending} onPress={form.submitForm} />
    );
  return (
    <Screen header={<StackHeader />} footer={footer}>
      <SessionExpiredBanner />
      <ScreenIntroduction
        drawing={CIRCLE_DRAWINGS.envelope}
        title={t('join.title')}
        message={t(form.invitation ? 'join.foundMessage' : 'join.message')}
      />
      <TextField
        label={t('inviteCode')}
        icon="key"
        value={form.text}
        error={form.error && getErrorText(form.error)}
        autoFocus={initialText === ''}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={form.changeText}
        onSubmitEditing={form.submitForm}
      />
      {form.invitation && <InvitationPreview invitation={form.invitation} />}
      {form.invitation && form.canChooseRole && (
        <SwitchRow
          icon="heart"
          title={t('join.supporter')}
          subtitle={t('join.supporterHint')}
          isOn={form.isSupporter}
          onChange={form.setIsSupporter}
        />
      )}
    </Screen>
  );
}
