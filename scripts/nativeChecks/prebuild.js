import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { XcodeProject } from '@bacons/xcode';
import { readTextFile, ROOT_DIRECTORY } from './files.js';

const PREBUILD_INPUTS = [
  'app.json',
  'package.json',
  'index.js',
  'assets',
  'modules',
  'plugins',
  'targets',
];

// Prebuild replaces ios/ and android/, and writes to package.json and targets/, so it runs on a copy.
function prebuildCopy(outputDirectory) {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
}

describe('expo prebuild', () => {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'leeward-prebuild-'));
  const readOutput = (file) => readTextFile(outputDirectory, file);

  function getXcodeTarget(name) {
    const project = XcodeProject.open(
      path.join(outputDirectory, 'ios/Leeward.xcodeproj/project.pbxproj'),
    );
    return project.rootObject.props.targets.find((target) => target.props.name === name);
  }

  before(() => prebuildCopy(outputDirectory));
  after(() => rmSync(outputDirectory, { recursive: true }));

  for (const { name, bundleId, sourceDirectory, embedPhaseName } of [
    {
      name: 'LeewardWidget',
      bundleId: 'app.leeward.widget',
      sourceDirectory: 'widget',
      embedPhaseName: 'Embed Foundation Extensions',
    },
    {
      name: 'LeewardWatch',
      bundleId: 'app.leeward.watchkitapp',
      sourceDirectory: 'watch',
      embedPhaseName: 'Embed Watch Content',
    },
  ]) {
    it(`creates the Xcode target ${name}`, () => {
      assert.equal(
        getXcodeTarget(name).getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER'),
        bundleId,
      );
    });

    it(`compiles targets/${sourceDirectory} and targets/_shared into ${name}`, () => {
      const groups = getXcodeTarget(name).props.fileSystemSynchronizedGroups;

      assert.deepEqual(
        groups.map((group) => group.props.path),
        [sourceDirectory, '_shared'],
      );
    });

    it(`embeds ${name} in the iOS app`, () => {
      const { buildPhases } = getXcodeTarget('Leeward').props;
      const embedPhase = buildPhases.find((phase) => phase.props.name === embedPhaseName);
      const embeddedNames = embedPhase.props.files.map(
        (file) => path.parse(file.props.fileRef.props.path).name,
      );

      assert.deepEqual(embeddedNames, [name]);
    });
  }

  it('gives the watch app the mindfulness background mode', () => {
    const infoPlist = getXcodeTarget('LeewardWatch').getDefaultConfiguration().getInfoPlist();

    assert.deepEqual(infoPlist.WKBackgroundModes, ['mindfulness']);
  });

  it('gives the iOS app only the purpose strings of app.json', () => {
    const listPurposeStrings = (plist) =>
      Object.entries(plist)
        .filter(([key]) => key.endsWith('UsageDescription'))
        .sort();
    const infoPlist = getXcodeTarget('Leeward').getDefaultConfiguration().getInfoPlist();
    const { ios } = JSON.parse(readTextFile('app.json')).expo;

    assert.deepEqual(listPurposeStrings(infoPlist), listPurposeStrings(ios.infoPlist));
  });

  const manifestFile = 'android/app/src/main/AndroidManifest.xml';
  for (const [title, file, expectedPattern] of [
    ['registers the leeward scheme on iOS', 'ios/Leeward/Info.plist', /<string>leeward<\/string>/],
    ['registers the leeward scheme on Android', manifestFile, /android:scheme="leeward"/],
    ['removes the exact alarm permission', manifestFile, /EXACT_ALARM" tools:node="remove"/],
    ['disables Android backup', manifestFile, /android:allowBackup="false"/],
    ['makes the camera optional', manifestFile, /hardware\.camera" android:required="false"/],
    [
      'clears a stale link before onCreate reads it',
      'android/app/src/main/java/app/leeward/MainActivity.kt',
      /intent\.data = null.*super\.onCreate/s,
    ],
    ['includes the Wear OS project', 'android/settings.gradle', /include ':wear'/],
    ['raises the AsyncStorage limit', 'android/gradle.properties', /db_size_in_MB=200/],
    ["adds notifee's Maven repository", 'android/gradle.properties', /extraMavenRepos=.*@notifee/],
  ]) {
    it(title, () => {
      assert.match(readOutput(file), expectedPattern);
    });
  }

  it('installs the Android notification icon', () => {
    const iconFile = 'android/app/src/main/res/drawable-xxxhdpi/notification_icon.png';

    assert.ok(existsSync(path.join(outputDirectory, iconFile)));
  });
});
