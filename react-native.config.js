module.exports = {
  // The browser preview is an out-of-tree platform with its own entry point, dev/index.tsx.
  platforms: {
    web: {
      npmPackageName: 'react-native-web',
      projectConfig: () => null,
      dependencyConfig: () => null,
    },
  },
};
