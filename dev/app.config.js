const { name, slug, version, scheme, orientation, userInterfaceStyle, backgroundColor } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  orientation,
  userInterfaceStyle,
  backgroundColor,
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
  plugins: [['expo-router', { sitemap: false }]],
};
