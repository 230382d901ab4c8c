// Expected times in the tests are in UTC.
process.env.TZ = 'UTC';

function defineProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test/app'],
    testMatch: ['**/*.test.{ts,tsx}'],
    // Files named *.ios.test.* or *.android.test.* run on that platform only.
    testPathIgnorePatterns: [platform === 'ios' ? '\\.android\\.test\\.' : '\\.ios\\.test\\.'],
    transform: { '\\.m?[jt]sx?$': ['babel-jest', { presets: ['babel-preset-expo'], caller }] },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|lucide-react-native|@gorhom|d3-|internmap))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // The React Native build of axios needs XMLHttpRequest, which Jest does not provide.
      '^axios$': require.resolve('axios'),
      // The entry that Metro uses. The CommonJS build captures all of react-native in its worklets.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src/index.ts',
    },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/app/support/nativeMocks.js',
    ],
  };
}

module.exports = {
  projects: [defineProject('ios'), defineProject('android')],
  testTimeout: 120_000,
};
