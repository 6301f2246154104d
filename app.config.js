const withoutPush = require('./plugins/withoutPush');
const withUploadKey = require('./plugins/withUploadKey');

/** Each upload to a store needs a higher number. Version 1.2.3 is 1020300, and its next upload, with REBUILD=1, is 1020301. */
function buildNumberOf(version, rebuild) {
  const parts = [...version.split('.'), rebuild];
  if (parts.length !== 4 || !parts.every((part) => /^\d\d?$/.test(part)))
    throw new Error("REBUILD, and each of the version's three parts, must be a number from 0 to 99.");
  return parts.reduce((number, part) => number * 100 + Number(part), 0);
}

// The rest is in app.json.
module.exports = ({ config }) => {
  const buildNumber = buildNumberOf(config.version, process.env.REBUILD || '0');
  const ios = { ...config.ios, buildNumber: String(buildNumber) };
  const android = { ...config.android, versionCode: buildNumber };
  return withUploadKey(withoutPush({ ...config, ios, android }));
};
