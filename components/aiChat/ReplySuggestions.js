import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SuggestionChips } from '../common/chat/SuggestionChips';

const NEXT_STEP_TARGETS = {
  panic_flow: { icon: 'wind', routeName: 'PanicFlow', params: { source: 'app' } },
  daily_signal: { icon: 'sun', routeName: 'DailySignal' },
  urge_plan: { icon: 'list', routeName: 'UrgePlans' },
  thought_record: { icon: 'edit-3', routeName: 'ThoughtRecords' },
  safety_plan: { icon: 'shield', routeName: 'SafetyPlan' },
  why: { icon: 'video', routeName: 'Why' },
  library: { icon: 'book-open', routeName: 'Library' },
  circles: { icon: 'users', routeName: 'Circles' },
  support_services: { icon: 'life-buoy', routeName: 'SupportServices' },
};

/** The reply's next step, as a button that opens it, and its suggested follow-up messages. */
export function ReplySuggestions({ reply: { nextStep, followUps }, onSend }) {
  const { t } = useTranslation('aiChat');
  const navigation = useNavigation();
  const suggestions = [...new Set(followUps)].map((text) => ({
    label: text,
    onPress: () => onSend(text),
  }));
  const target = NEXT_STEP_TARGETS[nextStep];
  if (target) {
    suggestions.unshift({
      label: t(`nextSteps.${nextStep}`),
      icon: target.icon,
      onPress: () => navigation.navigate(target.routeName, target.params),
    });
  }
  return <SuggestionChips suggestions={suggestions} />;
}
