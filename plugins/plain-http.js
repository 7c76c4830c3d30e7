const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

// An Android release build refuses plain HTTP. This allows it in a build that is made for such a
// server, and in no other.
module.exports = (config) =>
  withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    const isPlain = /^http:/i.test(process.env.EXPO_PUBLIC_SERVER_URL ?? "");
    if (isPlain) application.$["android:usesCleartextTraffic"] = "true";
    else delete application.$["android:usesCleartextTraffic"];
    return manifest;
  });
