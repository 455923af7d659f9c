import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../stores/deviceHooks';
import { useRecordActions, useRecords } from '../../stores/recordHooks';
import { ContactForm } from '../common/ContactForm';
import { DialRow } from '../common/dialler';
import { Button, IconButton, ListRow, ListSection, Sheet } from '../ui';

export function OwnHelplines() {
  const { t } = useTranslation('supportServices');
  const { random } = useServices();
  const showToast = useToast();
  const helplines = useRecords('helplines');
  const { saveRecord, deleteRecord } = useRecordActions();
  // A new helpline gets its id when the form opens, so a double tap on Save writes one record.
  const [editedId, setEditedId] = useState(null);
  const editedHelpline = helplines.find((helpline) => helpline.id === editedId);
  const closeForm = () => setEditedId(null);

  function handleSubmit(contact) {
    saveRecord('helplines', { id: editedId, ...contact });
    closeForm();
  }

  function handleDelete() {
    deleteRecord('helplines', editedId);
    showToast(t('own.deleted'));
    closeForm();
  }

  return (
    <>
      <ListSection>
        {helplines.map((helpline) => (
          <DialRow
            key={helpline.id}
            contact={helpline}
            action={
              <IconButton
                icon="edit-2"
                label={t('own.edit', { name: helpline.name })}
                onPress={() => setEditedId(helpline.id)}
              />
            }
          />
        ))}
        <ListRow
          icon="plus"
          title={t('own.add')}
          subtitle={t('own.addHint')}
          onPress={() => setEditedId(random.createUuid())}
        />
      </ListSection>
      <Sheet
        title={t(editedHelpline ? 'own.editTitle' : 'own.add')}
        isOpen={editedId !== null}
        isForm
        onClose={closeForm}
      >
        <ContactForm contact={editedHelpline} onSubmit={handleSubmit} />
        {editedHelpline && (
          <Button label={t('own.delete')} variant="danger" onPress={handleDelete} />
        )}
      </Sheet>
    </>
  );
}
