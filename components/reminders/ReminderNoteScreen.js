import { useTranslation } from 'react-i18next';
import { useRecords } from '../../stores/recordHooks';
import {
  Button,
  LandscapeBackdrop,
  Overline,
  Screen,
  StackHeader,
  Text,
  useGoBack,
  useIsTallWindow,
} from '../ui';

/** Shows the label of a custom reminder, which its notification leaves out. */
export function ReminderNoteScreen({ navigation, route }) {
  const { t } = useTranslation('reminders');
  const goBack = useGoBack();
  const isTallWindow = useIsTallWindow();
  const reminder = useRecords('reminders').find(({ id }) => id === route.params?.reminderId);

  const footer = (
    <>
      <Button
        label={t('note.startFlow')}
        icon="wind"
        onPress={() => navigation.replace('PanicFlow', { source: 'app' })}
      />
      <Button label={t('note.dismiss')} variant="secondary" onPress={goBack} />
    </>
  );
  return (
    <LandscapeBackdrop horizonRatio={0.64} isDimmed={!isTallWindow}>
      <Screen header={<StackHeader />} footer={footer}>
        <Overline>{t('note.overline')}</Overline>
        <Text variant={isTallWindow ? 'display' : 'title'} role="heading">
          {reminder?.label ?? t('kinds.custom.label')}
        </Text>
        <Text color="textSecondary">{t('note.message')}</Text>
      </Screen>
    </LandscapeBackdrop>
  );
}
