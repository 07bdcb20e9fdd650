const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Android mirrors every layout when the phone's language is Arabic or Hebrew, but not Skia's or
 * the gestures' coordinates. iOS mirrors only an app that is translated into such a language.
 */
module.exports = function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
};
