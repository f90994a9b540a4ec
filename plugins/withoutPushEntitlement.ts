import { withEntitlementsPlist, type ConfigPlugin } from 'expo/config-plugins';

/**
 * Removes the push entitlement that expo-notifications adds, since reminders are local.
 * List it before expo-notifications: Expo runs the mods of one file in reverse order.
 */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });

export default withoutPushEntitlement;
