const zustand = jest.requireActual('zustand');

const stores = new Set();

export const { createStore, useStore } = zustand;

/** `create` of zustand, which also records the store for `resetStores`. */
export function create(initializer) {
  if (!initializer) return create;
  const store = zustand.create(initializer);
  stores.add(store);
  return store;
}

/** Returns every store to its initial state, as the end of the process does. */
export function resetStores() {
  for (const store of stores) store.setState(store.getInitialState(), true);
}
