module.exports = {
  name: 'Tickpane Dev',
  slug: 'tickpane',
  scheme: 'tickpane',
  userInterfaceStyle: 'automatic',
  web: { output: 'single' },
  experiments: { reactCompiler: true },
};
