import { DAY_STAGES } from '@leeward/domain/guidance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepList } from '../../common/StepList';
import { Card, ListRow, ListSection, Overline, Sheet, Text } from '../../ui';
import { buildStageContent } from './useGuidanceStage';

/** Every day stage of the topic of `currentStage` except that stage, each readable in a sheet. */
export function StageList({ currentStage }) {
  const { t } = useTranslation('guidance');
  const [openStage, setOpenStage] = useState(null);
  const stages = DAY_STAGES.filter(({ id }) => id !== currentStage.stageId).map(({ id }) =>
    buildStageContent(t, { topic: currentStage.topic, stageId: id }),
  );

  return (
    <>
      <ListSection title={t('journey:guidance.otherStages')}>
        {stages.map((stage) => (
          <ListRow
            key={stage.stageId}
            title={stage.title}
            subtitle={stage.name}
            onPress={() => setOpenStage(stage)}
          />
        ))}
      </ListSection>
      {openStage && (
        <Sheet title={openStage.title} isOpen onClose={() => setOpenStage(null)}>
          <Text color="textSecondary">{openStage.summary}</Text>
          <Card>
            <Overline>{openStage.name}</Overline>
            <StepList steps={openStage.steps} />
          </Card>
        </Sheet>
      )}
    </>
  );
}
