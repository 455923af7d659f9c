import { selectGuidanceStage } from '@leeward/domain/guidance';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../../stores/recordHooks';

/** Returns `{ topic, stageId, name, title, summary, steps }`. `t` is bound to "guidance". */
export function buildStageContent(t, { topic, stageId }) {
  return {
    topic,
    stageId,
    name: t(`stageNames.${stageId}`),
    ...t(`${topic}.${stageId}`, { returnObjects: true }),
  };
}

export function useGuidanceStage(track) {
  const { t } = useTranslation('guidance');
  const { focus } = useProfile();
  return buildStageContent(t, selectGuidanceStage({ focus, track }));
}
