// Signs an Android release with the owner's key, as in React Native's guide to signing. Expo's
// template uses its public debug key, and changing keys later takes a reinstall, which deletes the
// journal.
const { withAppBuildGradle } = require('expo/config-plugins');

const DEBUG_KEY_IN_RELEASE =
  /(buildTypes \{[^]*?release \{)[^{}]*?(\n +signingConfig signingConfigs)\.debug/;

const OWN_KEY = `
        release {
            if (project.hasProperty('JOURNAL_STORE_FILE')) {
                storeFile file(JOURNAL_STORE_FILE)
                storePassword JOURNAL_STORE_PASSWORD
                keyAlias JOURNAL_KEY_ALIAS
                keyPassword JOURNAL_KEY_PASSWORD
            }
        }`;

const STOP_WITHOUT_KEY = `
gradle.taskGraph.whenReady { graph ->
    if (graph.hasTask(':app:preReleaseBuild') && !project.hasProperty('JOURNAL_STORE_FILE')) {
        throw new GradleException('A release build needs your own signing key. See "Your own build" in docs/release.md.')
    }
}
`;

module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(OWN_KEY)) return mod;
    if (!DEBUG_KEY_IN_RELEASE.test(contents)) {
      throw new Error('android/app/build.gradle has no release signing to replace.');
    }
    mod.modResults.contents =
      contents
        .replace(DEBUG_KEY_IN_RELEASE, '$1$2.release')
        .replace('signingConfigs {', `$&${OWN_KEY}`) + STOP_WITHOUT_KEY;
    return mod;
  });
