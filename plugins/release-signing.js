// Signs Android's release with the keystore that the environment names. Gradle reads the
// variables as it builds, so no password is written to the project. Without them the release is
// left unsigned, since the template would sign it with a key that everybody has.
const { withAppBuildGradle } = require("expo/config-plugins");
const { insertCode } = require("./insert-code");

const code = `
if (System.getenv("ANDROID_KEYSTORE")) {
    android.buildTypes.release.signingConfig = android.signingConfigs.create("release") {
        storeFile = file(System.getenv("ANDROID_KEYSTORE"))
        storePassword = System.getenv("ANDROID_KEYSTORE_PASSWORD")
        keyAlias = System.getenv("ANDROID_KEY_ALIAS")
        keyPassword = System.getenv("ANDROID_KEY_PASSWORD")
    }
} else {
    android.buildTypes.release.signingConfig = null
}`;

module.exports = (config) =>
  withAppBuildGradle(config, (gradle) =>
    insertCode(gradle, { tag: "release-signing", anchor: /^dependencies \{/, offset: 0, code }),
  );
