import { CODE_TTL_MINUTES, codeSchema } from '@leeward/domain/signIn';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStores } from '../../contexts/StoresContext';
import { ScreenIntroduction } from '../common/ScreenIntroduction';
import { useErrorText } from '../common/useErrorText';
import { Button, FONTS, Screen, StackHeader, TextField, useBackButton } from '../ui';
import { ACCOUNT_DRAWINGS } from './drawings';
import { ResendButton } from './ResendButton';

export function CodeStep({ email, onBack, onSignIn }) {
  const { t } = useTranslation('account');
  const getErrorText = useErrorText('account');
  const [text, setText] = useState('');
  const [errorText, setErrorText] = useState(null);
  const verification = useMutation({
    mutationFn: useStores().accountStore.getState().signIn,
    onSuccess: onSignIn,
    onError: (error) => setErrorText(getErrorText(error)),
  });
  useBackButton(onBack);

  function verifyCode(code) {
    setErrorText(null);
    if (!verification.isPending) verification.mutate({ email, code });
  }

  // A complete code is sent at once, whether it was typed, pasted or autofilled.
  function handleChangeText(nextText) {
    setText(nextText);
    setErrorText(null);
    const code = codeSchema.safeParse(nextText).data;
    if (code) verifyCode(code);
  }

  function handleSubmit() {
    const code = codeSchema.safeParse(text).data;
    if (code) verifyCode(code);
    else setErrorText(t('code.invalid'));
  }

  const footer = (
    <Button label={t('common:signIn')} isLoading={verification.isPending} onPress={handleSubmit} />
  );
  return (
    <Screen header={<StackHeader onBack={onBack} />} footer={footer}>
      <ScreenIntroduction
        drawing={ACCOUNT_DRAWINGS.envelope}
        title={t('code.title')}
        message={t('code.message', { email })}
      />
      <TextField
        label={t('code.label')}
        hint={t('code.hint', { count: CODE_TTL_MINUTES })}
        value={text}
        error={errorText}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={handleChangeText}
        onSubmitEditing={handleSubmit}
        style={styles.code}
      />
      <ResendButton email={email} onResend={() => handleChangeText('')} />
      <Button label={t('code.changeEmail')} variant="plain" isCompact onPress={onBack} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.semibold, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
});
