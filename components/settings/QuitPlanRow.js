import { getLocalDate } from '@leeward/domain/localDate';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useQuitPlans } from '../../stores/settings/useQuitPlans';
import { BEHAVIOUR_DRAWINGS } from '../common/answers/drawings';
import { useFormatters } from '../common/useFormatters';
import { LineIllustration, ListRow } from '../ui';
import { joinSummary, useBehaviourName } from './profileSummaries';

export function QuitPlanRow({ behaviour }) {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { formatDate, formatMoney } = useFormatters();
  const getBehaviourName = useBehaviourName();
  const quitPlan = useQuitPlans().findQuitPlan(behaviour);

  function describeQuitPlan({ quitAt, dailyCost, currency }) {
    return joinSummary(
      t('quitPlan.date', { date: formatDate(getLocalDate(quitAt)) }),
      dailyCost && currency && t('quitPlan.cost', { amount: formatMoney(dailyCost, currency) }),
    );
  }

  return (
    <ListRow
      leading={<LineIllustration drawing={BEHAVIOUR_DRAWINGS[behaviour]} size={44} />}
      title={getBehaviourName(behaviour)}
      subtitle={quitPlan ? describeQuitPlan(quitPlan) : t('quitPlan.noDate')}
      onPress={() => navigation.navigate('QuitPlanEditor', { behaviour })}
    />
  );
}
