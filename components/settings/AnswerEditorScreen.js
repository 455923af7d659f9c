import { useTranslation } from 'react-i18next';
import { AnswerEditor } from '../common/answers/AnswerEditor';
import { AnswerScreen } from '../common/answers/AnswerScreen';
import { Button, StackHeader, useGoBack } from '../ui';

export function AnswerEditorScreen({ route }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { question } = route.params;
  return (
    <AnswerScreen
      question={question}
      header={<StackHeader />}
      footer={<Button label={t('done')} onPress={goBack} />}
    >
      <AnswerEditor question={question} />
    </AnswerScreen>
  );
}
