import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const PERMISSION_NAME = 'android.permission.WRITE_EXTERNAL_STORAGE';
const ANDROID_9_API_LEVEL = '28';

/** Limits the storage permission to the versions where the camera needs it. */
const withCameraStoragePermission: ConfigPlugin = config =>
  withAndroidManifest(config, modConfig => {
    const { manifest } = modConfig.modResults;
    const attributes = {
      'android:name': PERMISSION_NAME,
      'android:maxSdkVersion': ANDROID_9_API_LEVEL,
      'tools:replace': 'android:maxSdkVersion',
    };
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(
        permission => permission.$['android:name'] !== PERMISSION_NAME
      ),
      { $: attributes },
    ];
    return modConfig;
  });

export default withCameraStoragePermission;
