import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState } from '../ui';

/** Explains what an account adds to a screen. Sign-in returns to that screen. */
export function SignInPrompt({ drawing, title, message, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState drawing={drawing} title={title} message={message}>
      <Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />
      {children}
    </EmptyState>
  );
}
