import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui';

/** A row that opens `route`. Its text is `rows.<name>`, unless `subtitle` gives a current value. */
export function LinkRow({ name, route, params, subtitle, ...rowProps }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <ListRow
      title={t(`rows.${name}.title`)}
      subtitle={subtitle || t(`rows.${name}.subtitle`)}
      onPress={() => navigation.navigate(route, params)}
      {...rowProps}
    />
  );
}

/** A row that opens the editor of an onboarding `question`. */
export function AnswerRow({ question, ...rowProps }) {
  return <LinkRow name={question} route="AnswerEditor" params={{ question }} {...rowProps} />;
}
