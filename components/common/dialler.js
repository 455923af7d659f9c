import { parsePhoneNumber } from '@leeward/domain/phoneNumber';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { Button, Card, Column, ListRow, Row, Sheet, Text } from '../ui';

function useDialler(number, scheme) {
  const { links } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  async function dialNumber() {
    const isOpened = await links.openUrl(`${scheme}:${parsePhoneNumber(number)}`);
    setHasFailed(!isOpened);
  }
  return {
    dialNumber,
    sheetProps: { number, isOpen: hasFailed, onClose: () => setHasFailed(false) },
  };
}

function PhoneNumberSheet({ number, ...sheetProps }) {
  const { t } = useTranslation('supportServices');
  return (
    <Sheet title={t('cannotDial.title')} {...sheetProps}>
      <Text color="textSecondary">{t('cannotDial.message')}</Text>
      <Card>
        <Text variant="display" isCentered selectable>
          {number}
        </Text>
      </Card>
    </Sheet>
  );
}

/** A Button that opens the dialler, or messages with `scheme="sms"`, or else shows the number. */
export function DialButton({ number, scheme = 'tel', ...buttonProps }) {
  const { dialNumber, sheetProps } = useDialler(number, scheme);
  return (
    <>
      <Button onPress={dialNumber} {...buttonProps} />
      <PhoneNumberSheet {...sheetProps} />
    </>
  );
}

/** A list row that dials `contact`, which is `{ name, number }`. `action` is a second control. */
export function DialRow({ contact, description, action }) {
  const { dialNumber, sheetProps } = useDialler(contact.number, 'tel');
  const subtitle = description ? `${contact.number} · ${description}` : contact.number;
  return (
    <Row>
      <Column isFlexible>
        <ListRow
          icon="phone"
          title={contact.name}
          subtitle={subtitle}
          hasChevron={!action}
          onPress={dialNumber}
        />
      </Column>
      {action}
      <PhoneNumberSheet {...sheetProps} />
    </Row>
  );
}
