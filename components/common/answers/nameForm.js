import { profileSchema } from '@leeward/domain/records/settingsSchemas';
import { toStorableText } from '@leeward/domain/storableText';
import { useTranslation } from 'react-i18next';
import { useProfile, useRecordActions } from '../../../stores/recordHooks';
import { TextField } from '../../ui';
import { useDraftForm } from '../useDraftForm';

const nameSchema = profileSchema.pick({ displayName: true });

export function useNameForm(onSaved) {
  const { displayName } = useProfile();
  const { updateProfile } = useRecordActions();
  return useDraftForm({
    draftName: 'displayNameDraft',
    schema: nameSchema,
    initialValues: { displayName: displayName ?? '' },
    toInput: (values) => ({ displayName: toStorableText(values.displayName) }),
    onSubmit(changes) {
      updateProfile(changes);
      onSaved();
    },
  });
}

export function NameField({ form }) {
  const { t } = useTranslation('onboarding');
  return (
    <TextField
      label={t('name.field')}
      hint={t('name.hint')}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
      onSubmitEditing={form.submitForm}
      {...form.getTextFieldProps('displayName')}
    />
  );
}
