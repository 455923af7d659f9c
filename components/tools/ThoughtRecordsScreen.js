import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../ui';
import { Answer, Conclusion } from './answers';
import { EntryList } from './EntryList';

const DETAIL_NAMES = ['situation', 'evidenceFor', 'evidenceAgainst'];

function ThoughtRecordContent({ entry }) {
  const { t } = useTranslation('tools');
  const [isExpanded, setIsExpanded] = useState(false);
  const { beliefBefore, beliefAfter } = entry;
  const answerProps = { collection: 'thoughtRecords', entry };
  return (
    <>
      <Answer name="thought" variant="bodyStrong" {...answerProps} />
      {isExpanded && DETAIL_NAMES.map((name) => <Answer key={name} name={name} {...answerProps} />)}
      <Conclusion>
        <Answer name="balancedThought" variant="heading" {...answerProps} />
        {beliefBefore !== null && beliefAfter !== null && (
          <Text variant="captionStrong" color="success">
            {t('thoughtRecords.beliefChange', { beliefBefore, beliefAfter })}
          </Text>
        )}
      </Conclusion>
      {DETAIL_NAMES.some((name) => entry[name]) && (
        <Button
          label={t(isExpanded ? 'thoughtRecords.hideDetails' : 'thoughtRecords.showDetails')}
          trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
          variant="secondary"
          isCompact
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}

export function ThoughtRecordsScreen() {
  return (
    <EntryList
      collection="thoughtRecords"
      editorRouteName="ThoughtRecordEditor"
      EntryContent={ThoughtRecordContent}
      getTitle={(entry) => entry.thought}
    />
  );
}
