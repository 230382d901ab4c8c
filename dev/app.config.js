// Lets Node load the TypeScript files that this config requires.
require('tsx/cjs');

const { createAppConfig } = require('../plugins/appConfig');

module.exports = { ...createAppConfig('..'), name: 'Tickpane Dev' };
