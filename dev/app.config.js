const path = require("node:path");
const { expo: appConfig } = require("@tenace/mobile/app.json");

const APP_DIRECTORY = "../apps/mobile";
const BILLING_PLUGIN = "./modules/store-billing/app.plugin.js";

/** Converts a path relative to the app into a path relative to this directory. */
function resolveAssetPath(assetPath) {
  return path.posix.join(APP_DIRECTORY, assetPath);
}

function resolvePluginAssets(plugin) {
  const [name, options] = Array.isArray(plugin) ? plugin : [plugin];
  if (name !== "expo-splash-screen") {
    return plugin;
  }
  return [name, { ...options, image: resolveAssetPath(options.image) }];
}

const { adaptiveIcon } = appConfig.android;

// The separate scheme and identifiers let this build be installed beside the store build.
module.exports = {
  ...appConfig,
  name: `${appConfig.name} Dev`,
  slug: `${appConfig.slug}-dev`,
  scheme: `${appConfig.scheme}-dev`,
  platforms: [...appConfig.platforms, "web"],
  icon: resolveAssetPath(appConfig.icon),
  ios: {
    ...appConfig.ios,
    bundleIdentifier: `${appConfig.ios.bundleIdentifier}.dev`,
  },
  android: {
    ...appConfig.android,
    package: `${appConfig.android.package}.dev`,
    adaptiveIcon: {
      foregroundImage: resolveAssetPath(adaptiveIcon.foregroundImage),
      backgroundImage: resolveAssetPath(adaptiveIcon.backgroundImage),
      monochromeImage: resolveAssetPath(adaptiveIcon.monochromeImage),
    },
  },
  web: {
    output: "single",
    favicon: resolveAssetPath("./assets/images/favicon.png"),
  },
  plugins: appConfig.plugins.filter((plugin) => plugin !== BILLING_PLUGIN).map(resolvePluginAssets),
};
