const { version } = require('../package.json');

const BACKGROUND_COLOR = '#121619';

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Sevenline',
  slug: 'sevenline-dev',
  version,
  platforms: ['web'],
  experiments: { reactCompiler: true },
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  web: { bundler: 'metro', themeColor: BACKGROUND_COLOR },
};
