import { getItemKey } from '@leeward/domain/safetyPlan';
import { useTranslation } from 'react-i18next';
import { ContactForm } from '../common/ContactForm';
import { DialRow } from '../common/dialler';
import { IconButton } from '../ui';
import { PlanSection } from './PlanSection';
import { useSectionEditor } from './useSectionEditor';

export function ContactSection({ number }) {
  const { t } = useTranslation('safetyPlan');
  const editor = useSectionEditor('contacts');

  function renderContact(contact) {
    const editButton = (
      <IconButton
        icon="edit-2"
        label={t('edit', { text: contact.name })}
        onPress={() => editor.openForm(contact)}
      />
    );
    return <DialRow key={getItemKey(contact)} contact={contact} action={editButton} />;
  }

  return (
    <PlanSection
      number={number}
      editor={editor}
      form={<ContactForm contact={editor.editedItem} onSubmit={editor.saveItem} />}
    >
      {editor.items.map(renderContact)}
    </PlanSection>
  );
}
