// What Expo's configuration has no field for.
const {
  withEntitlementsPlist,
  withGradleProperties,
  withInfoPlist,
} = require("expo/config-plugins");

/** Android gives AsyncStorage 6 MB unless told otherwise. */
const STORAGE_LIMIT = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "64" };

module.exports = function withPhoneTweaks(config) {
  // The notification and widget plugins ask for push, but reminders are local.
  const withoutPush = withEntitlementsPlist(config, (mod) => {
    delete mod.modResults["aps-environment"];
    return mod;
  });
  const withoutLiveActivities = withInfoPlist(withoutPush, (mod) => {
    delete mod.modResults.NSSupportsLiveActivities;
    return mod;
  });
  return withGradleProperties(withoutLiveActivities, (mod) => {
    const others = mod.modResults.filter(({ key }) => key !== STORAGE_LIMIT.key);
    return { ...mod, modResults: [...others, STORAGE_LIMIT] };
  });
};
