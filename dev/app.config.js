const { expo } = require('../app.json');

// This project only serves JavaScript. Native builds and their plugins belong to the root project.
module.exports = {
  ...expo,
  platforms: [...expo.platforms, 'web'],
  icon: undefined,
  android: { package: expo.android.package },
  plugins: [],
  experiments: {},
};
