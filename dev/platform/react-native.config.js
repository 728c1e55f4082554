const noNativeProject = () => null;

/** Registers the browser as an out-of-tree platform, as Windows and macOS are. */
module.exports = {
  platforms: {
    web: {
      npmPackageName: '@odowatt/web-platform',
      projectConfig: noNativeProject,
      dependencyConfig: noNativeProject,
    },
  },
};
