const { withAppBuildGradle } = require('expo/config-plugins');

const DEBUG_SIGNED_RELEASE = /(buildTypes \{[^]*?\brelease \{\n)(?: *\/\/.*\n)*( *signingConfig signingConfigs\.)debug/;

const UPLOAD_KEY = `
        upload {
            if (findProperty('RINGWOOD_UPLOAD_STORE_FILE')) {
                storeFile file(findProperty('RINGWOOD_UPLOAD_STORE_FILE'))
                storePassword findProperty('RINGWOOD_UPLOAD_STORE_PASSWORD')
                keyAlias findProperty('RINGWOOD_UPLOAD_KEY_ALIAS')
                keyPassword findProperty('RINGWOOD_UPLOAD_KEY_PASSWORD')
            }
        }`;

const REQUIRE_UPLOAD_KEY = `
gradle.taskGraph.whenReady { graph ->
    def isRelease = graph.hasTask(':app:bundleRelease') || graph.hasTask(':app:assembleRelease')
    if (isRelease && !findProperty('RINGWOOD_UPLOAD_STORE_FILE')) {
        throw new GradleException('A release needs your upload key. See "Phone builds" in docs/operator/operations.md.')
    }
}
`;

/** Expo's template signs a release with the debug key, which everyone has and Google Play rejects. */
function signWithUploadKey(gradle) {
  if (gradle.includes('signingConfigs.upload')) return gradle;
  if (!DEBUG_SIGNED_RELEASE.test(gradle)) throw new Error("The release's signing was not found in app/build.gradle.");
  return (
    gradle.replace(DEBUG_SIGNED_RELEASE, '$1$2upload').replace('signingConfigs {', `$&${UPLOAD_KEY}`) +
    REQUIRE_UPLOAD_KEY
  );
}

module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    gradle.modResults.contents = signWithUploadKey(gradle.modResults.contents);
    return gradle;
  });
