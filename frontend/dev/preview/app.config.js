const { expo } = require('../../app.json');

module.exports = {
  name: expo.name,
  slug: 'nabz-preview',
  version: expo.version,
  platforms: ['web'],
  web: { output: 'single', favicon: '../../assets/icon.png' },
};
