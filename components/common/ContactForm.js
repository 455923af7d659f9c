import { contactSchema } from '@leeward/domain/records/supportSchemas';
import { useTranslation } from 'react-i18next';
import { Button, TextField } from '../ui';
import { useForm } from './useForm';

/** The name and phone number fields of a helpline or a safety plan contact. */
export function ContactForm({ contact, onSubmit }) {
  const { t } = useTranslation('supportServices');
  const form = useForm({
    schema: contactSchema,
    initialValues: { name: contact?.name ?? '', number: contact?.number ?? '' },
    onSubmit,
  });
  return (
    <>
      <TextField
        label={t('contactForm.name')}
        autoCapitalize="words"
        {...form.getTextFieldProps('name')}
      />
      <TextField
        label={t('contactForm.number')}
        inputMode="tel"
        {...form.getTextFieldProps('number')}
      />
      <Button label={t('common:save')} onPress={form.submitForm} />
    </>
  );
}
