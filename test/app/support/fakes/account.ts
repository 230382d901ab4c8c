export function createAccountFakes() {
  const secrets = new Map();
  return {
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    billing: {
      store: 'apple',
      getProducts: jest.fn(async () => []),
      purchase: jest.fn(async () => ({ status: 'canceled' })),
      restore: jest.fn(async () => []),
      onEntitlementChange: jest.fn(() => () => {}),
      openSubscriptionSettings: jest.fn(async () => {}),
    },
  };
}
