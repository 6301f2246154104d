const { withEntitlementsPlist } = require('expo/config-plugins');

// Notifications are only local, yet their library asks for the push entitlement.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
