const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/** expo-image-picker requires the storage permission for the camera up to Android 9. */
const MAX_STORAGE_PERMISSION_SDK = '28';

/**
 * A pedal with arrow keys changes the `navigation` configuration each time it connects or sleeps.
 * Unless the activity declares that change, Android recreates it, which closes Play Mode.
 */
function declareNavigationChange(manifest) {
  const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(manifest).$;
  const changes = new Set([...attributes['android:configChanges'].split('|'), 'navigation']);
  attributes['android:configChanges'] = [...changes].join('|');
}

function limitStoragePermission({ manifest }) {
  const permission = manifest['uses-permission'].find(
    ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
  );
  permission.$['android:maxSdkVersion'] = MAX_STORAGE_PERMISSION_SDK;
}

/** Sets the attributes of the Android manifest that the Expo config has no field for. */
module.exports = function withManifestOverrides(config) {
  return withAndroidManifest(config, (modConfig) => {
    declareNavigationChange(modConfig.modResults);
    limitStoragePermission(modConfig.modResults);
    return modConfig;
  });
};
