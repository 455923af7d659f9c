import { MILESTONE_THRESHOLDS } from '@leeward/domain/quitProgress';
import { calculateMapLayout } from '../../components/journey/map/geometry';

// The widths of the card on screens of 320 and 430 points.
describe.each([276, 386])('calculateMapLayout at width %i', (width) => {
  const dayCounts = Array.from({ length: 366 }, (_, dayCount) => dayCount);
  const getMarker = (dayCount) => calculateMapLayout({ width, dayCount }).marker;

  it('puts the marker on a node exactly on the days of the milestones', () => {
    const nodeDayCounts = dayCounts.filter((dayCount) => getMarker(dayCount).isOnNode);

    expect(nodeDayCounts).toEqual(MILESTONE_THRESHOLDS.days);
  });

  it('never moves the marker backwards', () => {
    const pointIndexes = dayCounts.map((dayCount) => getMarker(dayCount).pointIndex);

    expect(pointIndexes).toEqual([...pointIndexes].sort((first, second) => first - second));
  });

  it('keeps the marker on the last node after five years', () => {
    expect(getMarker(1826)).toEqual(getMarker(365));
  });
});
