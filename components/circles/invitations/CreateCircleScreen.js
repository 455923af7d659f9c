import { circleNameSchema } from '@leeward/domain/circleSchemas';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useCircleMutation } from '../../../stores/circles/circleHooks';
import { ScreenIntroduction } from '../../common/ScreenIntroduction';
import { SessionExpiredBanner } from '../../common/SessionExpiredBanner';
import { useErrorText } from '../../common/useErrorText';
import { useForm } from '../../common/useForm';
import { Button, Chip, DRAWINGS, InlineError, Row, Screen, StackHeader, TextField } from '../../ui';
import { useFocusedResult } from '../useFocusedResult';
import { MemberSetup, useMemberSetup } from './MemberSetup';

export function CreateCircleScreen({ navigation }) {
  const { t } = useTranslation('circles', { keyPrefix: 'create' });
  const getErrorText = useErrorText('circles');
  const [circleId] = useState(useServices().random.createUuid);
  const form = useForm({
    schema: circleNameSchema,
    initialValues: { name: '' },
    onSubmit: () => setup.startSetup(),
  });
  const creation = useCircleMutation({
    needsProfile: true,
    buildRequest: () => ({
      method: 'POST',
      path: '/v1/circles',
      body: { id: circleId, name: form.values.name, hasAcceptedRules: true },
    }),
  });
  const setup = useMemberSetup(creation);
  useFocusedResult(creation, () => navigation.replace('CircleInvitation', { circleId }));

  if (setup.step) return <MemberSetup setup={setup} />;
  return (
    <Screen
      header={<StackHeader />}
      footer={
        <>
          <InlineError message={creation.error && getErrorText(creation.error)} />
          <Button label={t('submit')} isLoading={creation.isPending} onPress={form.submitForm} />
        </>
      }
    >
      <SessionExpiredBanner />
      <ScreenIntroduction drawing={DRAWINGS.rings} title={t('title')} message={t('message')} />
      <TextField
        label={t('field')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
        {...form.getTextFieldProps('name')}
      />
      <Row isWrapping>
        {t('suggestions', { returnObjects: true }).map((name) => (
          <Chip
            key={name}
            role="button"
            label={name}
            onPress={() => form.setFieldValue('name', name)}
          />
        ))}
      </Row>
    </Screen>
  );
}
