import path from 'node:path';

import { type ExpoConfig, getConfig } from 'expo/config';

const { exp: appConfig } = getConfig(path.join(__dirname, '..'), { isPublicConfig: true });

/** The app's configuration, with the paths that the dev server reads made relative to dev/. */
const config: ExpoConfig = {
  ...appConfig,
  icon: '../assets/icon.png',
  ios: { bundleIdentifier: appConfig.ios?.bundleIdentifier },
  android: { package: appConfig.android?.package },
  web: { ...appConfig.web, favicon: '../assets/favicon.png' },
  plugins: [],
  experiments: { ...appConfig.experiments, typedRoutes: false },
};

export default config;
