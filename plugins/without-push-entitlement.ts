import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications adds. Mods run in
 * reverse order, so this must be listed before that plugin.
 */
const withoutPushEntitlement: ConfigPlugin = config =>
  withEntitlementsPlist(config, modConfig => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

export default withoutPushEntitlement;
