const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage's own 6 MB would not hold a long history beside weeks of unsynced workouts. */
const STORAGE_MB = 64;

const permission = (name, attributes) => ({
  $: { 'android:name': `android.permission.${name}`, ...attributes },
});

function replaceByName(existing = [], wanted) {
  const names = wanted.map((entry) => entry.$['android:name']);
  return [...existing.filter((entry) => !names.includes(entry.$['android:name'])), ...wanted];
}

function declareSensorUse(androidManifest) {
  const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(androidManifest);
  manifest['uses-permission'] = replaceByName(manifest['uses-permission'], [
    permission('BLUETOOTH', { 'android:maxSdkVersion': '30' }),
    permission('BLUETOOTH_ADMIN', { 'android:maxSdkVersion': '30' }),
    permission('BLUETOOTH_SCAN', { 'android:usesPermissionFlags': 'neverForLocation' }),
    permission('BLUETOOTH_CONNECT'),
    permission('FOREGROUND_SERVICE'),
    permission('FOREGROUND_SERVICE_CONNECTED_DEVICE'),
    permission('WAKE_LOCK'),
  ]);
  // The Bluetooth library declares these again, capped at Android 11. Google Play rejects the pair.
  manifest['uses-permission-sdk-23'] = ['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION'].map((name) =>
    permission(name, { 'tools:node': 'remove' }),
  );

  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  application.service = replaceByName(application.service, [
    {
      $: {
        'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
        'android:foregroundServiceType': 'connectedDevice',
      },
    },
  ]);
}

/** What Android needs for reading a strap with the screen locked, in place of react-native-ble-plx's plugin. */
module.exports = function withHeartRateSensors(config) {
  const withManifest = withAndroidManifest(config, (mod) => {
    declareSensorUse(mod.modResults);
    return mod;
  });
  return withGradleProperties(withManifest, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return mod;
  });
};
