const resolveForReanimated = require('react-native-reanimated/jest/resolver');

/** Skips WatermelonDB's `.native` files, so that it runs on its own Node driver. */
module.exports = function resolveModule(request, options) {
  if (!options.basedir.includes('@nozbe/watermelondb')) {
    return resolveForReanimated(request, options);
  }
  const extensions = options.extensions?.filter(extension => !extension.includes('native'));
  return options.defaultResolver(request, { ...options, extensions });
};
