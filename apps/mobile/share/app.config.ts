import path from 'node:path';

import { type ExpoConfig, getConfig } from 'expo/config';

const { exp: appConfig } = getConfig(path.join(__dirname, '..'), { isPublicConfig: true });

/** The page behind a share link is exported by itself, so that a visitor never loads the app. */
const config: ExpoConfig = {
  name: appConfig.name,
  slug: appConfig.slug,
  platforms: ['web'],
  web: { ...appConfig.web, favicon: '../assets/favicon.png' },
  experiments: { baseUrl: '/s' },
};

export default config;
