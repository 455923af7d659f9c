import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useRecordActions, useRecords } from '../../stores/recordHooks';
import { MessageBubble } from '../common/chat/MessageBubble';
import { MessageRow } from '../common/chat/MessageRow';
import { Icon, MIN_TARGET_SIZE, Row, SPACING, Text, Touchable } from '../ui';

function ReplyControl({ icon, label, isActive = false, onPress }) {
  const color = isActive ? 'accentText' : 'textSecondary';
  return (
    <Touchable isSmall label={label} onPress={onPress} style={styles.control}>
      <Icon name={icon} size={16} color={color} />
      <Text variant={isActive ? 'captionStrong' : 'caption'} color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

function ListenControl({ message, readAloud: { spokenMessageId, readMessage, stopReading } }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'reply' });
  if (spokenMessageId === message.id) {
    return <ReplyControl icon="square" label={t('stop')} isActive onPress={stopReading} />;
  }
  return <ReplyControl icon="volume-2" label={t('listen')} onPress={() => readMessage(message)} />;
}

function SaveQuoteControl({ message: { id, text } }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'reply' });
  const { clock } = useServices();
  const { saveRecord, deleteRecord } = useRecordActions();
  const isSaved = useRecords('savedQuotes').some((quote) => quote.id === id);

  if (isSaved) {
    return (
      <ReplyControl
        icon="check"
        label={t('saved')}
        isActive
        onPress={() => deleteRecord('savedQuotes', id)}
      />
    );
  }
  const saveQuote = () => saveRecord('savedQuotes', { id, text, savedAt: clock.getNow() });
  return <ReplyControl icon="bookmark" label={t('saveQuote')} onPress={saveQuote} />;
}

export function ReplyMessage({ message, readAloud, onOpenOptions }) {
  const { t } = useTranslation('aiChat');
  return (
    <MessageRow>
      <MessageBubble text={message.text} onOpenActions={onOpenOptions}>
        <Row gap="xs" isWrapping style={styles.controls}>
          <ListenControl message={message} readAloud={readAloud} />
          <SaveQuoteControl message={message} />
          <Touchable
            label={t('reply.options')}
            onPress={onOpenOptions}
            style={[styles.control, styles.optionsControl]}
          >
            <Icon name="more-horizontal" size={18} color="textSecondary" />
          </Touchable>
        </Row>
      </MessageBubble>
    </MessageRow>
  );
}

const styles = StyleSheet.create({
  controls: { paddingLeft: SPACING.sm, paddingRight: SPACING.xs },
  control: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.sm,
  },
  optionsControl: { marginLeft: 'auto' },
});
