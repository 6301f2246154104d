const { withEntitlementsPlist } = require('expo/config-plugins');

// The rest is in app.json. Notifications are only local, yet their library asks for the push entitlement.
module.exports = ({ config }) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
