const { getDefaultConfig } = require('expo/metro-config');
const { writeIconFont } = require('./icon-font');

module.exports = async () => {
  await writeIconFont();
  const config = getDefaultConfig(__dirname);
  config.resolver.assetExts.push('woff2');
  return config;
};
