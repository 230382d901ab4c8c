const stores = [];

/** Wraps zustand's `create` so that every store can be reset between tests. */
function trackStores(create) {
  return (initializer) => {
    const store = create(initializer);
    stores.push(store);
    return store;
  };
}

function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}

function getStoreStates() {
  return stores.map((store) => store.getState());
}

module.exports = { getStoreStates, resetStores, trackStores };
