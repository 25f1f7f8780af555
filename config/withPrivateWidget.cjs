// react-native-android-widget serves the widget's picture, today's thumbnail included, to any app
// that asks. This limits it to the apps that the system lets host widgets: the phone's own launcher.
const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

/** Merged by name into the library's own declaration. */
const PROVIDER = {
  "android:name": "com.reactnativeandroidwidget.RNWidgetImageProvider",
  "android:authorities": "${applicationId}.rnwidget.imageprovider",
  "android:exported": "true",
  "android:readPermission": "android.permission.BIND_APPWIDGET",
};

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const others = (application.provider ?? []).filter(
      (provider) => provider.$["android:name"] !== PROVIDER["android:name"],
    );
    application.provider = [...others, { $: PROVIDER }];
    return mod;
  });
