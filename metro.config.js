const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

const SURROUNDINGS = path.join(__dirname, 'lib', 'surroundings.ts');

// A run can name another module for the app's surroundings. Nothing else differs between builds.
config.resolver.resolveRequest = (context, name, platform) => {
  const resolved = context.resolveRequest(context, name, platform);
  const replacement = resolved.filePath === SURROUNDINGS && process.env.RINGWOOD_SURROUNDINGS;
  return replacement ? { ...resolved, filePath: replacement } : resolved;
};

// Local runs keep copies of package.json and large feeds there.
const localFolder = path.join(__dirname, '.local', path.sep).replace(/\W/g, '\\$&');
config.resolver.blockList = [config.resolver.blockList, new RegExp(`^${localFolder}`)].flat();

// A module runs when it is first used, so that a cold start pays only for the first screen.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// A production build has the settings written into it, and Metro's cache would keep the old ones.
if (process.env.NODE_ENV === 'production') {
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env)
      .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
      .sort(),
  );
}

module.exports = config;
