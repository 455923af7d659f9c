const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

const RESET_STATEMENTS = `    val historyFlag = intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY
    if (savedInstanceState != null || historyFlag != 0) {
      intent.data = null
    }`;

/**
 * Android recreates an activity with the intent that first launched it. This removes the link from
 * that intent, so that returning to the app long after a widget tap does not start another flow.
 */
module.exports = function withStaleLinkReset(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: RESET_STATEMENTS,
      tag: 'stale-link-reset',
      anchor: /super\.onCreate\(/,
      offset: 0,
      comment: '    //',
    }).contents;
    return modConfig;
  });
};
