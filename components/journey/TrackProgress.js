import { listDayMilestoneStates } from '@leeward/domain/milestones';
import { useState } from 'react';
import { useRecords } from '../../stores/recordHooks';
import { JourneyMap } from './map/JourneyMap';
import { MilestoneSheet } from './map/MilestoneSheet';
import { TrackSummary } from './TrackSummary';

export function TrackProgress({ track }) {
  const milestones = useRecords('milestones');
  const [openThreshold, setOpenThreshold] = useState(null);
  const milestoneStates = listDayMilestoneStates({ milestones, track });
  const openState = milestoneStates.find(({ threshold }) => threshold === openThreshold);

  return (
    <>
      <JourneyMap track={track} milestoneStates={milestoneStates} onSelect={setOpenThreshold} />
      <TrackSummary track={track} />
      {openState && (
        <MilestoneSheet
          track={track}
          milestoneState={openState}
          onClose={() => setOpenThreshold(null)}
        />
      )}
    </>
  );
}
