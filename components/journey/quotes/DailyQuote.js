import { selectMentorQuote } from '@leeward/domain/mentorQuotes';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useLocalDate } from '../../../stores/deviceHooks';
import { useProfile, useRecordActions, useRecords } from '../../../stores/recordHooks';
import { Card, Chip, LiveText, Row, useAppearance } from '../../ui';
import { SectionHeading } from '../SectionHeading';

function useDailyQuote() {
  const { i18n } = useTranslation();
  const { focus } = useProfile();
  const localDate = useLocalDate();
  const [skipCount, setSkipCount] = useState(0);
  const textsByTopic = i18n.getResourceBundle(i18n.language, 'mentorQuotes');
  return {
    quote: selectMentorQuote({ textsByTopic, focus, localDate, skipCount }),
    skipQuote: () => setSkipCount(skipCount + 1),
  };
}

export function DailyQuote() {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  const { isDark } = useAppearance();
  const { clock } = useServices();
  const { quote, skipQuote } = useDailyQuote();
  const savedQuotes = useRecords('savedQuotes');
  const { saveRecord, deleteRecord } = useRecordActions();
  const isSaved = savedQuotes.some(({ id }) => id === quote.id);

  function toggleSaved() {
    if (isSaved) deleteRecord('savedQuotes', quote.id);
    else saveRecord('savedQuotes', { ...quote, savedAt: clock.getNow() });
  }

  return (
    <>
      <SectionHeading
        title={t('quotes.daily')}
        link={{
          text: t('quotes.savedCount', { count: savedQuotes.length }),
          label: t('quotes.seeAll', { count: savedQuotes.length }),
          onPress: () => navigation.navigate('SavedQuotes'),
        }}
      />
      <Card color={isDark ? 'surface' : 'accentSurface'}>
        <LiveText variant="heading">{t('quotes.quoted', { text: quote.text })}</LiveText>
        <Row isWrapping>
          <Chip
            icon="bookmark"
            label={t(isSaved ? 'quotes.saved' : 'common:save')}
            aria-label={t('quotes.save')}
            isSelected={isSaved}
            onPress={toggleSaved}
          />
          <Chip role="button" icon="refresh-cw" label={t('quotes.another')} onPress={skipQuote} />
        </Row>
      </Card>
    </>
  );
}
