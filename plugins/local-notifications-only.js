const { withEntitlementsPlist } = require("expo/config-plugins");

// expo-notifications and expo-widgets both claim the push capability, which this app doesn't use
// and a free Apple account can't sign. Listed first, this runs after them.
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults["aps-environment"];
    return entitlements;
  });
