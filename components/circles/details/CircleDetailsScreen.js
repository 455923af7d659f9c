import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, SegmentedControl, StackHeader } from '../../ui';
import { CircleGuard } from '../CircleGuard';
import { ConnectionBanner } from '../ConnectionBanner';
import { SharedProgress } from '../progress/SharedProgress';
import { CircleSettings } from './CircleSettings';
import { MemberList } from './MemberList';

const SECTION_NAMES = ['members', 'progress'];

function CircleDetails({ circle }) {
  const { t } = useTranslation('circles');
  const [sectionName, setSectionName] = useState(SECTION_NAMES[0]);
  const subtitle = t('chat.subtitle', { count: circle.members.length });

  return (
    <Screen header={<StackHeader title={circle.name} subtitle={subtitle} />}>
      <ConnectionBanner />
      <SegmentedControl
        label={t('chat.details')}
        options={SECTION_NAMES.map((value) => ({ value, label: t(`details.sections.${value}`) }))}
        value={sectionName}
        onChange={setSectionName}
      />
      {sectionName === 'progress' ? (
        <SharedProgress circle={circle} />
      ) : (
        <>
          <MemberList circle={circle} />
          <CircleSettings circle={circle} />
        </>
      )}
    </Screen>
  );
}

export function CircleDetailsScreen() {
  return <CircleGuard Content={CircleDetails} />;
}
