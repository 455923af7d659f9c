import { getDayPeriod } from '@leeward/domain/dayPeriod';
import { getLocalDate, getLocalTime } from '@leeward/domain/localDate';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../stores/recordHooks';
import { useFormatters } from '../common/useFormatters';
import {
  Column,
  Deferred,
  IconButton,
  Row,
  SPACING,
  Text,
  TEXT_STYLES,
  useIsTallWindow,
} from '../ui';

// The first Intl.DateTimeFormat of a launch loads the locale's data, which Home must not wait for.
function LongDate({ now }) {
  return useFormatters().formatDate(getLocalDate(now), 'long');
}

export function HomeHeader({ now }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { displayName } = useProfile();
  const isTall = useIsTallWindow();
  const greeting = t(`greetings.${getDayPeriod(getLocalTime(now))}`);

  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {displayName ? (
            greeting
          ) : (
            <Deferred>
              <LongDate now={now} />
            </Deferred>
          )}
        </Text>
        <Text variant={isTall ? 'title' : 'heading'} role="heading" numberOfLines={2}>
          {displayName ?? greeting}
        </Text>
      </Column>
      <IconButton
        icon="book-open"
        label={t('library')}
        onPress={() => navigation.navigate('Library')}
      />
      <IconButton
        icon="phone"
        label={t('common:supportServices')}
        onPress={() => navigation.navigate('SupportServices')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  caption: { minHeight: TEXT_STYLES.caption.lineHeight },
  header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
