/* global jest */

// The automatic cleanup yields to the event loop before it unmounts, which lets pending replies
// update components outside act(). `setUpTestApp` unmounts at once instead.
require('@testing-library/react-native/dont-cleanup-after-each');

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

// expo-router/testing-library installs a partial Reanimated mock under which sheets never open.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// The test renderer creates no native views, so a sheet would warn that it cannot find its own.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: require('node:crypto').randomUUID,
}));

jest.mock('zustand', () => {
  const zustand = jest.requireActual('zustand');
  return { ...zustand, create: require('./storeRegistry').trackStores(zustand.create) };
});
