const { withEntitlementsPlist } = require('expo/config-plugins');

/** expo-notifications asks Apple for push, but the app's notifications all come from the phone itself. */
module.exports = (config) =>
  withEntitlementsPlist(config, (changed) => {
    delete changed.modResults['aps-environment'];
    return changed;
  });
