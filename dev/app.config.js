const { expo } = require('../app.json');

// The app's configuration, with asset paths made relative to this directory.
const config = JSON.parse(JSON.stringify(expo).replaceAll('"./assets/', '"../assets/'));

module.exports = { ...config, platforms: [...config.platforms, 'web'], web: { output: 'single' } };
