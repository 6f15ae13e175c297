// Keeps the user's data on the device: no cloud backup, no push, and no network in an Android
// release.
const fs = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const EXCLUDE_ALL = ['root', 'file', 'database', 'sharedpref', 'external']
  .concat('device_root', 'device_file', 'device_database', 'device_sharedpref')
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const ANDROID_FILES = {
  // With no rule for it, the owner's own phone-to-phone transfer takes everything.
  'main/res/xml/data_extraction_rules.xml': `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
</data-extraction-rules>
`,
  // Merged into release builds only. Debug builds need the network to reach Metro.
  'release/AndroidManifest.xml': `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`,
};

// Documents holds the database and the photos, and Erase never removes the folder itself.
const EXCLUDE_DOCUMENTS = `
    if var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask).first {
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? documents.setResourceValues(values)
    }
`;

const withAndroidFiles = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      for (const [name, contents] of Object.entries(ANDROID_FILES)) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', name);
        fs.mkdirSync(path.dirname(file), { recursive: true });
        fs.writeFileSync(file, contents);
      }
      return mod;
    },
  ]);

const withNoAndroidBackup = (config) =>
  withAndroidManifest(config, (mod) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': 'false',
    });
    return mod;
  });

const withNoIosBackup = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_DOCUMENTS)) return mod;
    const launch = /didFinishLaunchingWithOptions[^{]*\{/;
    if (!launch.test(contents)) {
      throw new Error('The app delegate has no launch method in which to turn off backups.');
    }
    mod.modResults.contents = contents.replace(launch, (start) => start + EXCLUDE_DOCUMENTS);
    return mod;
  });

const withNoPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

module.exports = (config) =>
  withPlugins(config, [withAndroidFiles, withNoAndroidBackup, withNoIosBackup, withNoPush]);
