const { cp, mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

// Only JavaScript names the drawable, so resource shrinking would remove it without this rule.
const KEEP_RULE_XML = `<?xml version="1.0" encoding="utf-8"?>
<resources xmlns:tools="http://schemas.android.com/tools" tools:keep="@drawable/notification_icon" />
`;

/** Installs `icon`, a white 96 × 96 PNG, as the Android drawable "notification_icon". */
module.exports = function withNotificationIcon(config, { icon }) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      await cp(
        path.join(projectRoot, icon),
        path.join(resourceDirectory, 'drawable-xxxhdpi/notification_icon.png'),
      );
      await mkdir(path.join(resourceDirectory, 'raw'), { recursive: true });
      await writeFile(
        path.join(resourceDirectory, 'raw/notification_icon_keep.xml'),
        KEEP_RULE_XML,
      );
      return modConfig;
    },
  ]);
};
