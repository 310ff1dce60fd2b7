import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the remote push entitlement that expo-notifications adds; a local notification does not need it.
 * Mods run in the reverse order of `plugins`, so this plugin must precede expo-notifications in app.json.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
