import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  Overline,
  Screen,
  SPACING,
  Text,
  useAnnouncement,
  useIsTallWindow,
} from '../../ui';

/** A Screen headed by `question`, a key of the onboarding namespace. `overline` replaces its own. */
export function AnswerScreen({ question, overline, children, ...screenProps }) {
  const { t } = useTranslation('onboarding', { keyPrefix: question });
  const isTall = useIsTallWindow();
  const subtitle = t('subtitle', { defaultValue: '' });
  useAnnouncement(t('title'));

  return (
    <Screen {...screenProps}>
      <Column gap={isTall ? 'sm' : 'xs'} style={isTall && styles.tallHeading}>
        <Overline>{overline ?? t('overline')}</Overline>
        <Text variant={isTall ? 'title' : 'heading'} role="heading">
          {t('title')}
        </Text>
        {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ tallHeading: { marginVertical: SPACING.sm } });
