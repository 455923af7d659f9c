import { getDayPeriod } from '@leeward/domain/dayPeriod';
import { getLocalDate, getLocalTime } from '@leeward/domain/localDate';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../stores/recordHooks';
import { useFormatters } from '../common/useFormatters';
import { Column, IconButton, Row, SPACING, Text, useIsTallWindow } from '../ui';

export function HomeHeader({ now }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { displayName } = useProfile();
  const isTall = useIsTallWindow();
  const greeting = t(`greetings.${getDayPeriod(getLocalTime(now))}`);

  return (
    <Row style={styles.header}>
      <Column isFlexible>
        <Text variant="caption" color="textSecondary">
          {displayName ? greeting : formatDate(getLocalDate(now), 'long')}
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
  header: { paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
