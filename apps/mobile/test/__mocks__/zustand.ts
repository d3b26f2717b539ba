import { storeResets } from '../storeResets';

const zustand = jest.requireActual('zustand');

function createResettableStore(createState) {
  const store = zustand.create(createState);
  storeResets.add(() => store.setState(store.getInitialState(), true));
  return store;
}

export const { createStore, useStore } = zustand;

export function create(createState) {
  return createState ? createResettableStore(createState) : createResettableStore;
}
