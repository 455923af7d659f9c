const KIND_PRIORITY = ['days', 'checkins', 'flows'];

// A day milestone of a run that has since ended would read as a reminder of the lapse.
function isMilestoneCurrent({ kind, quitPlanId, threshold }, quitTracks) {
  if (kind !== 'days') return true;
  if (quitPlanId === null) return quitTracks.length === 0;
  return quitTracks.some(
    (track) => track.quitPlan.id === quitPlanId && track.currentDayCount >= threshold,
  );
}

function compareMilestones(first, second) {
  const kindOrder = KIND_PRIORITY.indexOf(first.kind) - KIND_PRIORITY.indexOf(second.kind);
  return kindOrder || second.threshold - first.threshold;
}

/**
 * Combines uncelebrated `milestones` and `achievements` into one celebration, or returns null. Its
 * subject is `milestone`, or `achievement` when `milestone` is null. `otherCount` counts the rest.
 */
export function buildCelebration({ milestones, achievements, quitTracks }) {
  const currentMilestones = milestones
    .filter((milestone) => isMilestoneCurrent(milestone, quitTracks))
    .sort(compareMilestones);
  const awardCount = currentMilestones.length + achievements.length;
  if (awardCount === 0) return null;

  const milestone = currentMilestones[0] ?? null;
  return { milestone, achievement: milestone ? null : achievements[0], otherCount: awardCount - 1 };
}
