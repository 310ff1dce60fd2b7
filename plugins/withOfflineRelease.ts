import { join } from 'node:path';

import { withDangerousMod, XML, type ConfigPlugin } from 'expo/config-plugins';

const NETWORK_PERMISSIONS = ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'];

const releaseManifest = {
  manifest: {
    $: {
      'xmlns:android': 'http://schemas.android.com/apk/res/android',
      'xmlns:tools': 'http://schemas.android.com/tools',
    },
    'uses-permission': NETWORK_PERMISSIONS.map((name) => ({ $: { 'android:name': name, 'tools:node': 'remove' } })),
  },
};

/**
 * Removes the network permissions from the Android release build. `android.blockedPermissions` would also remove them
 * from the debug build, which loads its bundle from Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const path = join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path, xml: releaseManifest });
      return modConfig;
    },
  ]);

export default withOfflineRelease;
