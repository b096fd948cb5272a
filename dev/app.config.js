const { expo } = require('../app.json');

// Native projects and route types are generated from the production project root, to which the
// paths of the icons are relative.
module.exports = {
  ...expo,
  scheme: expo.scheme[0],
  icon: undefined,
  android: { package: expo.android.package },
  experiments: { typedRoutes: false },
};
