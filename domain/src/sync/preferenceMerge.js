import { addMilliseconds, getElapsedMs } from '../localDate.js';
import { CLOCK_TOLERANCE_MS } from './timestamps.js';

const AI_FLAG_NAMES = ['aiConsent', 'aiDataSharing'];

function readFlag(preferences, name) {
  return { isOn: preferences[name], changedAt: preferences[`${name}ChangedAt`] };
}

function selectFlag({ storedFlag, pushedFlag, now }) {
  // A timestamp in the future comes from a wrong clock, and says nothing about the order.
  if (pushedFlag.changedAt && getElapsedMs(now, pushedFlag.changedAt) > CLOCK_TOLERANCE_MS) {
    const wasSwitchedOff = !storedFlag.isOn && storedFlag.changedAt !== null;
    return wasSwitchedOff ? storedFlag : { ...pushedFlag, changedAt: now };
  }
  const [storedMs, pushedMs] = [storedFlag, pushedFlag].map(({ changedAt }) =>
    changedAt ? Date.parse(changedAt) : 0,
  );
  if (storedMs === pushedMs) return { ...storedFlag, isOn: storedFlag.isOn && pushedFlag.isOn };
  return pushedMs > storedMs ? pushedFlag : storedFlag;
}

/**
 * Returns the preferences entry that results from a push. The later entry wins, except that each AI
 * flag follows its own timestamp. A result that differs from that entry is stamped later than both.
 */
export function mergePreferences({ storedEntry, pushedEntry, now }) {
  const isPushLater = !storedEntry || pushedEntry.updatedAt > storedEntry.updatedAt;
  const laterEntry = isPushLater ? pushedEntry : storedEntry;

  const corrections = {};
  for (const name of AI_FLAG_NAMES) {
    const pushedFlag = readFlag(pushedEntry.record, name);
    const storedFlag = storedEntry
      ? readFlag(storedEntry.record, name)
      : { ...pushedFlag, changedAt: null };
    const flag = selectFlag({ storedFlag, pushedFlag, now });
    const laterFlag = readFlag(laterEntry.record, name);
    if (flag.isOn !== laterFlag.isOn) corrections[name] = flag.isOn;
    if (flag.changedAt !== laterFlag.changedAt) corrections[`${name}ChangedAt`] = flag.changedAt;
  }

  if (Object.keys(corrections).length === 0) return laterEntry;
  return {
    id: laterEntry.id,
    record: { ...laterEntry.record, ...corrections },
    updatedAt: addMilliseconds(laterEntry.updatedAt, 1),
  };
}
