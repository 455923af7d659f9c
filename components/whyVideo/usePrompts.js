import { useTranslation } from 'react-i18next';
import { useProfile } from '../../stores/recordHooks';

/** Returns the suggestions of what to say, for the user's focus. */
export function usePrompts() {
  const { t } = useTranslation('whyVideo');
  return t(`prompts.${useProfile().focus}`, { returnObjects: true });
}
