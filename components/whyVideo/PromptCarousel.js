import { MAX_WHY_DURATION_SEC } from '@leeward/domain/whyVideo';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, IconButton, Overline, Row, Text, TEXT_STYLES } from '../ui';
import { usePrompts } from './usePrompts';

/** Shows each prompt for an equal share of the recording. The button skips to the next one. */
export function PromptCarousel({ elapsedSec }) {
  const { t } = useTranslation('whyVideo');
  const prompts = usePrompts();
  const [selection, setSelection] = useState({ index: 0, elapsedSec: 0 });
  const promptDurationSec = MAX_WHY_DURATION_SEC / prompts.length;
  const advanceCount = Math.floor((elapsedSec - selection.elapsedSec) / promptDurationSec);
  const index = Math.min(selection.index + advanceCount, prompts.length - 1);

  return (
    <Row gap="md">
      <Column gap="xs" isFlexible>
        <Overline>
          {t('recorder.promptNumber', { number: index + 1, total: prompts.length })}
        </Overline>
        <Text variant="heading" style={styles.prompt}>
          {prompts[index]}
        </Text>
      </Column>
      <IconButton
        icon="chevron-right"
        label={t('recorder.nextPrompt')}
        onPress={() => setSelection({ index: (index + 1) % prompts.length, elapsedSec })}
      />
    </Row>
  );
}

// Reserving two lines keeps the camera from resizing between prompts.
const styles = StyleSheet.create({ prompt: { minHeight: 2 * TEXT_STYLES.heading.lineHeight } });
