import { codeRequestSchema } from '@leeward/domain/signIn';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../../stores/account/useAccount';
import { useIsOffline } from '../../stores/deviceHooks';
import { OfflineBanner } from '../common/OfflineBanner';
import { ScreenIntroduction } from '../common/ScreenIntroduction';
import { useErrorText } from '../common/useErrorText';
import { useForm } from '../common/useForm';
import {
  Banner,
  Button,
  ListRow,
  ListSection,
  Row,
  Screen,
  StackHeader,
  Text,
  TextField,
} from '../ui';
import { ACCOUNT_DRAWINGS } from './drawings';

function LegalLinks() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <Row justify="center" isWrapping>
      {['privacy', 'terms'].map((name) => (
        <Button
          key={name}
          label={t(`signIn.${name}`)}
          variant="plain"
          isCompact
          onPress={() => navigation.navigate('Legal', { document: name })}
        />
      ))}
    </Row>
  );
}

export function EmailStep({ initialEmail, onCodeSent }) {
  const { t } = useTranslation('account');
  const getErrorText = useErrorText('account');
  const { isSessionExpired } = useAccount();
  const isOffline = useIsOffline();
  const request = useMutation({
    mutationFn: useStores().accountStore.getState().requestCode,
    onSuccess: (response, email) => onCodeSent(email),
  });
  const form = useForm({
    schema: codeRequestSchema,
    initialValues: { email: initialEmail },
    onSubmit({ email }) {
      if (!request.isPending) request.mutate(email);
    },
  });
  const fieldProps = form.getTextFieldProps('email');
  const context = isSessionExpired ? 'expired' : undefined;

  const footer = (
    <Button label={t('signIn.sendCode')} isLoading={request.isPending} onPress={form.submitForm} />
  );
  return (
    <Screen header={<StackHeader />} footer={footer}>
      {isOffline && <OfflineBanner />}
      <ScreenIntroduction
        drawing={ACCOUNT_DRAWINGS.key}
        title={t('signIn.title', { context })}
        message={t('signIn.message', { context })}
      />
      <TextField
        {...fieldProps}
        label={t('signIn.emailLabel')}
        icon="mail"
        placeholder={t('signIn.emailPlaceholder')}
        error={fieldProps.error && t('signIn.invalidEmail')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={form.submitForm}
      />
      {request.error && <Banner variant="danger" message={getErrorText(request.error)} />}
      {!isSessionExpired && (
        <ListSection>
          <ListRow icon="refresh-cw" title={t('signIn.mergeTitle')} subtitle={t('signIn.merge')} />
          <ListRow icon="lock" title={t('signIn.privateTitle')} subtitle={t('signIn.private')} />
        </ListSection>
      )}
      <Text variant="caption" color="textSecondary" isCentered>
        {t('signIn.consent')}
      </Text>
      <LegalLinks />
    </Screen>
  );
}
