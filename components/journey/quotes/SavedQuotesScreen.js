import { getElapsedMs, getLocalDate } from '@leeward/domain/localDate';
import { isMentorQuote } from '@leeward/domain/mentorQuotes';
import { useTranslation } from 'react-i18next';
import { useUndoableDeletion } from '../../../stores/journey/useUndoableDeletion';
import { useRecords } from '../../../stores/recordHooks';
import { useFormatters } from '../../common/useFormatters';
import {
  Button,
  Card,
  Column,
  EmptyState,
  IconButton,
  Overline,
  Row,
  StackHeader,
  Text,
} from '../../ui';
import { RecordListScreen } from '../RecordListScreen';

const BOOKMARK_DRAWING = {
  inkPath: 'M21 12h22a3 3 0 0 1 3 3v37l-14-9l-14 9V15a3 3 0 0 1 3-3',
  accentPath: 'M30 27h-5v-5h5v5q0 5-4 6M39 27h-5v-5h5v5q0 5-4 6',
};

function SavedQuoteCard({ quote, onRemove }) {
  const { t } = useTranslation('journey');
  const { formatDate } = useFormatters();
  const isFromMentor = isMentorQuote(quote);
  return (
    <Card>
      <Text variant={isFromMentor ? 'heading' : 'body'} selectable>
        {isFromMentor ? t('quotes.quoted', { text: quote.text }) : quote.text}
      </Text>
      <Row>
        <Column isFlexible>
          <Overline>{t(isFromMentor ? 'quotes.fromMentor' : 'quotes.fromAi')}</Overline>
          <Text variant="caption" color="textSecondary">
            {t('quotes.savedOn', { date: formatDate(getLocalDate(quote.savedAt)) })}
          </Text>
        </Column>
        <IconButton icon="trash-2" label={t('quotes.remove')} onPress={() => onRemove(quote)} />
      </Row>
    </Card>
  );
}

export function SavedQuotesScreen({ navigation }) {
  const { t } = useTranslation('journey');
  const deletion = useUndoableDeletion('savedQuotes');
  const quotes = [...useRecords('savedQuotes')].sort((first, second) =>
    getElapsedMs(first.savedAt, second.savedAt),
  );

  return (
    <RecordListScreen
      header={<StackHeader title={t('quotes.title')} />}
      deletion={deletion}
      deletedMessage={t('quotes.removed')}
      data={quotes}
      renderItem={({ item }) => <SavedQuoteCard quote={item} onRemove={deletion.deleteRecord} />}
      ListEmptyComponent={
        <EmptyState
          drawing={BOOKMARK_DRAWING}
          title={t('quotes.empty.title')}
          message={t('quotes.empty.message')}
        >
          <Button
            label={t('quotes.empty.action')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Journey' })}
          />
        </EmptyState>
      }
    />
  );
}
