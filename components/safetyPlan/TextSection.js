import { MAX_SENTENCE_LENGTH } from '@leeward/domain/limits';
import { safetyPlanItemSchema } from '@leeward/domain/safetyPlanItemSchema';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SuggestionList } from '../common/SuggestionList';
import { useDraftForm } from '../common/useDraftForm';
import { Button, Icon, Row, SPACING, Text, TextField, Touchable } from '../ui';
import { PlanSection } from './PlanSection';
import { useSectionEditor } from './useSectionEditor';

const MAX_SUGGESTION_COUNT = 4;

function TextItemForm({ editor: { listName, items, editedItem, saveItem }, ownSuggestions }) {
  const { t } = useTranslation('safetyPlan');
  const initialValues = { editedItem, text: editedItem ?? '' };
  const form = useDraftForm({
    draftName: `drafts/safetyPlan/${listName}/${editedItem ? 'edited' : 'new'}`,
    schema: safetyPlanItemSchema,
    initialValues,
    restoreDraft: (draft) => (draft.editedItem === editedItem ? draft : initialValues),
    onSubmit: ({ text }) => saveItem(text),
  });
  const fieldProps = form.getTextFieldProps('text');
  const suggestions = [...ownSuggestions, ...t(`${listName}.ideas`, { returnObjects: true })]
    .filter((suggestion) => !items.includes(suggestion))
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <>
      <TextField
        label={t(`${listName}.field`)}
        multiline
        maxLength={MAX_SENTENCE_LENGTH}
        {...fieldProps}
      />
      {fieldProps.value === '' && (
        <SuggestionList
          title={t('suggestions')}
          suggestions={suggestions}
          text={fieldProps.value}
          onChangeText={fieldProps.onChangeText}
        />
      )}
      <Button label={t('common:save')} onPress={form.submitForm} />
    </>
  );
}

/** A section of sentences. `ownSuggestions` are offered before the general ones. */
export function TextSection({ number, listName, ownSuggestions = [] }) {
  const { t } = useTranslation('safetyPlan');
  const editor = useSectionEditor(listName);
  return (
    <PlanSection
      number={number}
      editor={editor}
      form={<TextItemForm editor={editor} ownSuggestions={ownSuggestions} />}
    >
      {editor.items.map((text) => (
        <Touchable key={text} label={t('edit', { text })} onPress={() => editor.openForm(text)}>
          <Row gap="md" justify="space-between" style={styles.item}>
            <Text>{text}</Text>
            <Icon name="edit-2" size={15} color="textSecondary" />
          </Row>
        </Touchable>
      ))}
    </PlanSection>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: SPACING.md, paddingRight: 14 } });
