/** Returns the key in the "stats" namespace of the text that sums up how `session` ended. */
export function getFlowResultKey({ source, steps, state, outcome }) {
  if (source === 'watch') {
    return steps.includes('breathe') ? 'entry.results.breathing' : 'entry.results.grounding';
  }
  return state === 'completed' ? `entry.results.${outcome ?? state}` : 'entry.results.abandoned';
}

/** Returns the key in the "stats" namespace of the name of a history entry. */
export function getEntryTitleKey({ collection, record }) {
  if (collection === 'dailySignals') return 'entry.titles.checkIn';
  return record.source === 'watch' ? 'entry.titles.watch' : 'entry.titles.flow';
}
