const { expo } = require('../app.json');

// Route types are generated from the production project root.
module.exports = { ...expo, experiments: { typedRoutes: false } };
