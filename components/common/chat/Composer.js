import { toStorableText } from '@leeward/domain/storableText';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useStores } from '../../../contexts/StoresContext';
import { useLocalValue } from '../../../stores/valueHooks';
import {
  Column,
  FONTS,
  IconButton,
  InlineError,
  Row,
  SPACING,
  useAppearance,
  useStyles,
} from '../../ui';

export const COMPOSER_CONTROL_SIZE = 52;

/**
 * A message field with a send button. The draft is the local value `draftName`, so it survives a
 * restart. `onSend(text)` returns whether it took the message; otherwise the draft stays.
 * `emptyAction` replaces the button while the draft is empty, and `fieldContent` replaces the field.
 */
export function Composer({ draftName, placeholder, maxLength, onSend, emptyAction, fieldContent }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'chat' });
  const styles = useStyles(buildStyles);
  const { colors, isDark } = useAppearance();
  const { valueStore } = useStores();
  const [draft, setDraft] = useLocalValue(draftName, '');
  const draftLength = draft.trim().length;
  const isTooLong = draftLength > maxLength;

  function handleSend() {
    // The store is read directly, so that the second press of a double tap finds no draft.
    const text = toStorableText(valueStore.getState().values[draftName]);
    if (text && onSend(text)) setDraft('');
  }

  return (
    <Column gap="xs" style={styles.composer}>
      {isTooLong && <InlineError message={t('tooLong', { count: draftLength - maxLength })} />}
      <Row style={styles.row}>
        <View style={[styles.field, isTooLong && styles.invalidField]}>
          {fieldContent ?? (
            <TextInput
              aria-label={t('message')}
              multiline
              value={draft}
              onChangeText={setDraft}
              placeholder={placeholder}
              placeholderTextColor={colors.textSecondary}
              keyboardAppearance={isDark ? 'dark' : 'light'}
              maxFontSizeMultiplier={1.4}
              style={[styles.input, draft === '' && styles.emptyInput]}
            />
          )}
        </View>
        {draftLength === 0 && emptyAction ? (
          emptyAction
        ) : (
          <IconButton
            icon="arrow-up"
            label={t('send')}
            isPrimary
            isDisabled={draftLength === 0 || isTooLong}
            onPress={handleSend}
            style={styles.sendButton}
          />
        )}
      </Row>
    </Column>
  );
}

const buildStyles = (colors) => ({
  composer: { paddingHorizontal: SPACING.lg, paddingVertical: 10 },
  row: { alignItems: 'flex-end' },
  field: {
    flex: 1,
    minHeight: COMPOSER_CONTROL_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 18,
    borderRadius: COMPOSER_CONTROL_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  invalidField: { borderColor: colors.danger },
  input: {
    maxHeight: 132,
    marginVertical: 10,
    paddingHorizontal: 0,
    paddingVertical: SPACING.xs,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // iOS keeps the height of a multiline field when its value is cleared from JavaScript.
  emptyInput: { height: 36, marginBottom: SPACING.xs, textAlignVertical: 'top' },
  sendButton: { width: COMPOSER_CONTROL_SIZE, height: COMPOSER_CONTROL_SIZE },
});
