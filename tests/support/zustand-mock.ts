import type * as Zustand from 'zustand';

const zustand = jest.requireActual<typeof Zustand>('zustand');
const storeResets: (() => void)[] = [];

function createResettableStore<State>(initializer: Zustand.StateCreator<State>) {
  const store = zustand.create(initializer);
  storeResets.push(() => store.setState(store.getInitialState(), true));
  return store;
}

export const { createStore, useStore } = zustand;

/** zustand's `create`, in its plain and curried forms, which also registers the store for `resetStores`. */
export function create<State>(initializer?: Zustand.StateCreator<State>) {
  return initializer ? createResettableStore(initializer) : createResettableStore;
}

/** Returns every store to its initial state. */
export function resetStores(): void {
  storeResets.forEach((resetStore) => resetStore());
}
