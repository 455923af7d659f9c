import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../stores/recordHooks';
import { NameField, useNameForm } from '../common/answers/nameForm';
import { Button, ListRow, Sheet } from '../ui';

function NameForm({ onSaved }) {
  const { t } = useTranslation();
  const form = useNameForm(onSaved);
  return (
    <>
      <NameField form={form} />
      <Button label={t('save')} onPress={form.submitForm} />
    </>
  );
}

export function NameRow() {
  const { t } = useTranslation('settings', { keyPrefix: 'rows.name' });
  const { displayName } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <ListRow
        icon="user"
        title={t('title')}
        subtitle={displayName ?? t('subtitle')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet title={t('title')} isOpen={isSheetOpen} isForm onClose={closeSheet}>
        <NameForm onSaved={closeSheet} />
      </Sheet>
    </>
  );
}
